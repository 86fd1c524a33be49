import { File, Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { createExporter } from '@/src/device/exporter';

jest.mock('expo-localization');
jest.mock('expo-print');
jest.mock('expo-sharing');

const exporter = createExporter();

function getLastShare() {
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  const file = new File(uri);
  return { name: file.name, content: file.textSync(), mimeType };
}

beforeEach(() => {
  getLocales.mockReturnValue([{ regionCode: 'GB' }]);
  printToFileAsync.mockImplementation(async ({ html }) => {
    const file = new File(Paths.cache, 'Print', 'random.pdf');
    file.parentDirectory.create({ idempotent: true });
    file.write(`PDF of ${html}`);
    return { uri: file.uri, numberOfPages: 1 };
  });
});

test('shareGpx shares a file with the given name and content', async () => {
  await exporter.shareGpx('Ridge #1.gpx', '<gpx/>');
  expect(getLastShare()).toEqual({
    name: 'Ridge #1.gpx',
    content: '<gpx/>',
    mimeType: 'application/gpx+xml',
  });
});

test('sharePdf shares the rendered file under the given name', async () => {
  await exporter.sharePdf('Ridge.pdf', 'sheet');
  expect(getLastShare()).toEqual({
    name: 'Ridge.pdf',
    content: 'PDF of sheet',
    mimeType: 'application/pdf',
  });
});

test.each(['shareGpx', 'sharePdf'])(
  '%s replaces an earlier export of that name',
  async (method) => {
    await exporter[method]('Ridge', 'first');
    await exporter[method]('Ridge', 'second');
    expect(getLastShare().content).toContain('second');
  },
);

test.each([
  ['GB', { width: 595, height: 842 }],
  [null, { width: 595, height: 842 }],
  ['US', { width: 612, height: 792 }],
])('the page size in region %s is %j', async (regionCode, expectedSize) => {
  getLocales.mockReturnValue([{ regionCode }]);
  await exporter.sharePdf('Ridge.pdf', 'sheet');
  expect(printToFileAsync).toHaveBeenLastCalledWith(expect.objectContaining(expectedSize));
});

test('deleteAllExports deletes shared files and interrupted renders', async () => {
  await exporter.shareGpx('Ridge.gpx', '<gpx/>');
  await printToFileAsync({ html: 'sheet' });
  await exporter.deleteAllExports();
  expect(Paths.cache.list()).toEqual([]);
});

test('deleteAllExports succeeds when there are none', async () => {
  await exporter.deleteAllExports();
  await expect(exporter.deleteAllExports()).resolves.toBeUndefined();
});
