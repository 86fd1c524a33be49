import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';

import { type FileInbox, type IncomingFile, PICKER_MIME_TYPES } from '@/src/services/documents';

const FILE_URL = /^(?:file|content):\/\//;

const listEntries = (directory: Directory) => (directory.exists ? directory.list() : []);

/**
 * iOS copies an opened file to Documents/Inbox and a picked file to tmp/<bundle id>-Inbox.
 * Android makes no copy: its content URI refers to the user's original.
 */
function listCopies(): (File | Directory)[] {
  const pickerInboxes = listEntries(new Directory(Paths.document.parentDirectory, 'tmp'))
    .filter((entry) => entry instanceof Directory)
    .filter(({ name }) => name.endsWith('-Inbox'));
  return [new Directory(Paths.document, 'Inbox'), ...pickerInboxes].flatMap(listEntries);
}

/** Compares names, because iOS spells the container's path both with and without /private. */
function isSameFile(copy: File | Directory, file: File): boolean {
  return copy.name === file.name && copy.parentDirectory.name === file.parentDirectory.name;
}

async function deleteCopies(predicate: (copy: File | Directory) => boolean): Promise<void> {
  for (const copy of listCopies().filter(predicate)) copy.delete();
}

function createIncomingFile(file: File, name = file.name): IncomingFile {
  return {
    name,
    // The native property is null for an unreadable file, despite its type.
    sizeBytes: file.size ?? 0,
    readBytes: () => file.bytes(),
    deleteCopy: () => deleteCopies((copy) => isSameFile(copy, file)),
  };
}

/** Returns the file at `url`, if it is one, and stops expo-linking from reporting it again. */
function consumeUrl(url: string | null): File | null {
  clearInitialURL();
  return url && FILE_URL.test(url) ? new File(url) : null;
}

export function createFileInbox(): FileInbox {
  return {
    async pickFile() {
      // The cache copy would be iOS's second, and is made before the size can be checked.
      const { assets } = await getDocumentAsync({
        type: PICKER_MIME_TYPES,
        copyToCacheDirectory: false,
      });
      return assets && createIncomingFile(new File(assets[0].uri), assets[0].name);
    },

    subscribe(listener) {
      const launchFile = consumeUrl(getLinkingURL());
      // Copies left by a killed import only take up space, so a failure here is ignored.
      void Promise.allSettled([
        deleteCopies((copy) => !launchFile || !isSameFile(copy, launchFile)),
      ]);
      if (launchFile) listener(createIncomingFile(launchFile));

      const subscription = addEventListener('url', ({ url }) => {
        const file = consumeUrl(url);
        if (file) listener(createIncomingFile(file));
      });
      return () => subscription.remove();
    },

    deleteAllCopies: () => deleteCopies(() => true),
  };
}
