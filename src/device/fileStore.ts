import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '@/src/services/storage';

export function createDeviceFileStore(): FileStore {
  const directory = new Directory(Paths.document, 'routes');

  return {
    listFileNames: async () =>
      directory.exists ? directory.list().map((entry) => entry.name) : [],
    async readFile(fileName) {
      const file = new File(directory, fileName);
      return file.exists ? file.bytes() : null;
    },
    async writeFile(fileName, bytes) {
      const file = new File(directory, fileName);
      file.create({ intermediates: true, overwrite: true });
      file.write(bytes);
    },
    async deleteFile(fileName) {
      const file = new File(directory, fileName);
      if (file.exists) file.delete();
    },
  };
}
