import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';

import { createFileInbox } from '@/src/device/fileInbox';

jest.mock('expo-document-picker');
jest.mock('expo-linking');

// jest-expo's in-memory file system has its document directory at file:///mock/document.
const OPENED_COPY_URI = 'file:///mock/document/Inbox/Ridge%20Race.GPX';
const PICKED_COPY_URI = 'file:///mock/tmp/app.cueline-Inbox/picked.gpx';
const ORIGINAL_URI = 'content://downloads/Inbox/42';

function writeFile(uri) {
  const file = new File(uri);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  file.write('<gpx/>');
  return file;
}

function pickFile(uri) {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: 'Race.gpx' }] });
  return createFileInbox().pickFile();
}

function subscribeToInbox() {
  const files = [];
  const unsubscribe = createFileInbox().subscribe((file) => files.push(file));
  const [, onUrl] = addEventListener.mock.lastCall;
  return { files, unsubscribe, openUrl: (url) => onUrl({ url }) };
}

beforeEach(() => {
  new Directory('file:///mock/tmp').create({ intermediates: true, idempotent: true });
  getLinkingURL.mockReturnValue(null);
  clearInitialURL.mockImplementation(() => getLinkingURL.mockReturnValue(null));
  addEventListener.mockReturnValue({ remove: jest.fn() });
});

describe('pickFile', () => {
  test('admits generic types and requests no cache copy', async () => {
    await pickFile(writeFile(PICKED_COPY_URI).uri);
    expect(getDocumentAsync).toHaveBeenLastCalledWith({
      type: expect.arrayContaining(['application/gpx+xml', 'text/xml', 'application/octet-stream']),
      copyToCacheDirectory: false,
    });
  });

  test('resolves to null when the user cancels', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await createFileInbox().pickFile()).toBeNull();
  });

  test("has the picker's name, and the file's own size and bytes", async () => {
    const file = await pickFile(writeFile(ORIGINAL_URI).uri);
    expect(file).toMatchObject({ name: 'Race.gpx', sizeBytes: 6 });
    expect(Buffer.from(await file.readBytes()).toString()).toBe('<gpx/>');
  });

  test("deleteCopy deletes the iOS picker's copy", async () => {
    const copy = writeFile(PICKED_COPY_URI);
    await (await pickFile(copy.uri)).deleteCopy();
    expect(copy.exists).toBe(false);
  });

  test.each([ORIGINAL_URI, 'file:///shared/Inbox/race.gpx'])(
    'deleteCopy keeps the original at %s',
    async (uri) => {
      const original = writeFile(uri);
      await (await pickFile(uri)).deleteCopy();
      expect(original.exists).toBe(true);
    },
  );
});

describe('subscribe', () => {
  test('reports the launch file to the first subscriber only', () => {
    getLinkingURL.mockReturnValue(writeFile(OPENED_COPY_URI).uri);
    expect(subscribeToInbox().files).toMatchObject([{ name: 'Ridge Race.GPX' }]);
    expect(subscribeToInbox().files).toEqual([]);
  });

  test('deletes orphaned copies, but not the launch file', () => {
    const orphanedCopy = writeFile(PICKED_COPY_URI);
    const launchFile = writeFile(OPENED_COPY_URI);
    getLinkingURL.mockReturnValue(OPENED_COPY_URI.replace('/mock', '/private/mock'));
    subscribeToInbox();
    expect([orphanedCopy.exists, launchFile.exists]).toEqual([false, true]);
  });

  test('reports a file opened while the app runs', () => {
    const { files, openUrl } = subscribeToInbox();
    openUrl(writeFile(ORIGINAL_URI).uri);
    expect(files).toMatchObject([{ sizeBytes: 6 }]);
  });

  test('ignores a URL that is not a file', () => {
    const { files, openUrl } = subscribeToInbox();
    openUrl('cueline://plans');
    expect(files).toEqual([]);
  });

  test('deleteCopy deletes the copy in the iOS inbox', async () => {
    const { files, openUrl } = subscribeToInbox();
    const copy = writeFile(OPENED_COPY_URI);
    openUrl(copy.uri);
    await files[0].deleteCopy();
    expect(copy.exists).toBe(false);
  });

  test('unsubscribing removes the URL listener', () => {
    const remove = jest.fn();
    addEventListener.mockReturnValue({ remove });
    subscribeToInbox().unsubscribe();
    expect(remove).toHaveBeenCalledTimes(1);
  });
});

test('deleteAllCopies empties both inboxes', async () => {
  const copies = [OPENED_COPY_URI, PICKED_COPY_URI].map(writeFile);
  await createFileInbox().deleteAllCopies();
  expect(copies.map((copy) => copy.exists)).toEqual([false, false]);
});
