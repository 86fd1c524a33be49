import { Directory, File, Paths } from 'expo-file-system';

import { createDeviceFileStore } from '@/src/device/fileStore';

const FILE_NAME = 'plan-1.route-1.points';
const BYTES = Uint8Array.of(0, 255, 128, 10);

const fileStore = createDeviceFileStore();

afterEach(() => {
  const directory = new Directory(Paths.document, 'routes');
  if (directory.exists) directory.delete();
  jest.restoreAllMocks();
});

test('lists no files before its directory exists', async () => {
  expect(await fileStore.listFileNames()).toEqual([]);
});

test('lists file names without their directory', async () => {
  await fileStore.writeFile(FILE_NAME, BYTES);
  expect(await fileStore.listFileNames()).toEqual([FILE_NAME]);
});

test('writes under the document directory, which the system does not purge', async () => {
  await fileStore.writeFile(FILE_NAME, BYTES);
  expect(new File(Paths.document, 'routes', FILE_NAME).exists).toBe(true);
});

test('reads back bytes that are not valid UTF-8', async () => {
  await fileStore.writeFile(FILE_NAME, BYTES);
  expect(await fileStore.readFile(FILE_NAME)).toEqual(BYTES);
});

test('a shorter write replaces the whole file', async () => {
  await fileStore.writeFile(FILE_NAME, BYTES);
  await fileStore.writeFile(FILE_NAME, Uint8Array.of(7));
  expect(await fileStore.readFile(FILE_NAME)).toEqual(Uint8Array.of(7));
});

test('a synchronous write error becomes a rejection', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('No space left on device');
  });
  await expect(fileStore.writeFile(FILE_NAME, BYTES)).rejects.toThrow('No space left on device');
});

test('reads a missing file as null', async () => {
  expect(await fileStore.readFile(FILE_NAME)).toBeNull();
});

test('deletes only the named file', async () => {
  await fileStore.writeFile(FILE_NAME, BYTES);
  await fileStore.writeFile('plan-2.route-2.gpx', BYTES);
  await fileStore.deleteFile(FILE_NAME);
  expect(await fileStore.listFileNames()).toEqual(['plan-2.route-2.gpx']);
});

test('deleting a missing file succeeds, although the library would throw', async () => {
  await expect(fileStore.deleteFile(FILE_NAME)).resolves.toBeUndefined();
});
