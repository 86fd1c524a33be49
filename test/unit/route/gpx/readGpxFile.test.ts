import { describeImportError } from '@/src/route/gpx/describeError';
import { readGpxFile } from '@/src/route/gpx/readGpxFile';
import { THREE_POINTS, wrapInGpx, wrapInTrack } from '@/test/support/gpxSnippets';

const TWENTY_MB = 20 * 1024 * 1024;
const VALID_BYTES = new Uint8Array(Buffer.from(wrapInGpx(wrapInTrack(THREE_POINTS))));

function buildFile(overrides = {}) {
  return {
    name: 'RACE.GPX',
    sizeBytes: VALID_BYTES.length,
    readBytes: jest.fn().mockResolvedValue(VALID_BYTES),
    deleteCopy: jest.fn().mockResolvedValue(undefined),
    ...overrides,
  };
}

const getErrorTitle = (file) =>
  readGpxFile(file).catch((error) => describeImportError(error).title);

test('refuses a file over 20 MB without reading it', async () => {
  const file = buildFile({ sizeBytes: TWENTY_MB + 1 });
  expect(await getErrorTitle(file)).toBe('File larger than 20 MB');
  expect(file.readBytes).not.toHaveBeenCalled();
});

test('reads a file of exactly 20 MB', async () => {
  expect((await readGpxFile(buildFile({ sizeBytes: TWENTY_MB }))).gpxBytes).toBe(VALID_BYTES);
});

test('refuses an oversized file whose provider reported no size', async () => {
  const file = buildFile({ sizeBytes: 0, readBytes: async () => new Uint8Array(TWENTY_MB + 1) });
  expect(await getErrorTitle(file)).toBe('File larger than 20 MB');
});

test('reports a failed read as unreadable', async () => {
  const file = buildFile({ readBytes: jest.fn().mockRejectedValue(new Error('EACCES')) });
  expect(await getErrorTitle(file)).toBe("Couldn't read this file");
});

test.each([
  ['valid', {}],
  ['oversized', { sizeBytes: TWENTY_MB + 1 }],
  ['truncated', { readBytes: async () => VALID_BYTES.subarray(0, 150) }],
])('deletes the copy of a file that is %s', async (_description, overrides) => {
  const file = buildFile(overrides);
  await Promise.allSettled([readGpxFile(file)]);
  expect(file.deleteCopy).toHaveBeenCalledTimes(1);
});

test('succeeds when the copy cannot be deleted', async () => {
  const file = buildFile({ deleteCopy: jest.fn().mockRejectedValue(new Error('EBUSY')) });
  expect((await readGpxFile(file)).route.lat).toHaveLength(3);
});
