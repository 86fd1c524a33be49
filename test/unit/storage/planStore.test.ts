import { createPlanStore } from '@/src/storage/planStore';
import { createMemoryFileStore, createMemoryKeyValueStore } from '@/test/fakes/memoryStorage';
import { buildCue, buildPlan, buildRoute, ORIGIN } from '@/test/support/builders';
import { buildRouteSource } from '@/test/support/gpx';

const RECORD_KEY = 'cueline:plan:plan-1';
const POINTS_FILE_NAME = 'plan-1.route-1.points';

const route = buildRoute([
  [0, 0, 100],
  [0, 400, null],
  [300, 400, 130],
]);
const source = buildRouteSource(route, [{ ...ORIGIN, name: 'Départ 水' }]);
const plan = buildPlan(route, { cues: [buildCue(route, 200)] });

async function createPopulatedStore() {
  const keyValueStore = createMemoryKeyValueStore();
  const fileStore = createMemoryFileStore();
  const store = createPlanStore(keyValueStore, fileStore);
  await store.save(plan, source);
  return { store, keyValueStore, fileStore };
}

test('reads back the route and waypoints that were saved', async () => {
  const { store } = await createPopulatedStore();
  expect(await store.readRoute(plan)).toEqual({ route, waypoints: source.waypoints });
});

test('lists the newest plan first', async () => {
  const { store } = await createPopulatedStore();
  await store.save({ ...plan, id: 'newer', createdAt: '2027-02-01T00:00:00.000Z' }, source);
  expect((await store.list()).map((entry) => entry.id)).toEqual(['newer', 'plan-1']);
});

test('lists plans without reading a file', async () => {
  const { store, fileStore } = await createPopulatedStore();
  const readFile = jest.spyOn(fileStore, 'readFile');
  await store.list();
  expect(readFile).not.toHaveBeenCalled();
});

test('saves a cue without writing a file', async () => {
  const { store, fileStore } = await createPopulatedStore();
  const writeFile = jest.spyOn(fileStore, 'writeFile');
  await store.save({ ...plan, cues: [buildCue(route, 300)] });
  expect(writeFile).not.toHaveBeenCalled();
});

test('rejects a plan that could not be read back', async () => {
  const { store } = await createPopulatedStore();
  await expect(store.save({ ...plan, name: '' })).rejects.toThrow('name');
  expect(await store.get(plan.id)).toEqual(plan);
});

test('deletes the files of a deleted plan', async () => {
  const { store, fileStore } = await createPopulatedStore();
  await store.delete(plan.id);
  expect(await fileStore.listFileNames()).toEqual([]);
});

test('deletes the files of a failed import immediately', async () => {
  const { store, keyValueStore, fileStore } = await createPopulatedStore();
  jest.spyOn(keyValueStore, 'setItem').mockRejectedValue(new Error('ENOSPC'));
  await expect(store.save({ ...plan, id: 'plan-2' }, source)).rejects.toThrow('ENOSPC');
  expect(await fileStore.listFileNames()).toEqual(['plan-1.route-1.gpx', POINTS_FILE_NAME]);
});

describe.each([
  ['truncated JSON', '{"version":1,"da', 'damaged'],
  ['a schema violation', '{"version":1,"data":{"name":7}}', 'damaged'],
  ['a newer version', '{"version":2,"data":{}}', 'newer_version'],
])('a record with %s', (_, json, expectedStatus) => {
  test(`is listed as ${expectedStatus} after the readable plans`, async () => {
    const { store, keyValueStore } = await createPopulatedStore();
    await store.save({ ...plan, id: 'plan-2' }, source);
    await keyValueStore.setItem(RECORD_KEY, json);
    expect((await store.list()).map((entry) => entry.status)).toEqual(['readable', expectedStatus]);
  });

  test('keeps its files through the launch cleanup', async () => {
    const { store, keyValueStore, fileStore } = await createPopulatedStore();
    await keyValueStore.setItem(RECORD_KEY, json);
    await store.deleteOrphanedFiles();
    expect(await fileStore.listFileNames()).toHaveLength(2);
  });
});

describe('readRoute rebuilds the points from the GPX', () => {
  test.each([
    ['missing', () => undefined],
    ['empty', () => new Uint8Array()],
    ['truncated', (bytes) => bytes.slice(0, 50)],
    ['partly zeroed', (bytes) => bytes.slice().fill(0, 16, 32)],
  ])('when the points file is %s', async (_, corruptFile) => {
    const { store, fileStore } = await createPopulatedStore();
    const originalBytes = fileStore.files.get(POINTS_FILE_NAME);
    fileStore.files.set(POINTS_FILE_NAME, corruptFile(originalBytes));

    expect(await store.readRoute(plan)).toEqual({ route, waypoints: source.waypoints });
    expect(fileStore.files.get(POINTS_FILE_NAME)).toHaveLength(originalBytes.length);
  });

  test('when the disk is too full to store them again', async () => {
    const { store, fileStore } = await createPopulatedStore();
    fileStore.files.delete(POINTS_FILE_NAME);
    jest.spyOn(fileStore, 'writeFile').mockRejectedValue(new Error('ENOSPC'));
    expect((await store.readRoute(plan)).route).toEqual(route);
  });
});
