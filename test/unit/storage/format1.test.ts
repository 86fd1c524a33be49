import { getCueOutcome } from '@/src/guidance/engine';
import { createHistoryStore } from '@/src/storage/historyStore';
import { createPlanStore } from '@/src/storage/planStore';
import { createPresetStore } from '@/src/storage/presetStore';
import { createSessionStore } from '@/src/storage/sessionStore';
import { createSettingsStore } from '@/src/storage/settingsStore';
import { createWatchSyncStore } from '@/src/storage/watchSyncStore';
import { createMemoryFileStore, createMemoryKeyValueStore } from '@/test/fakes/memoryStorage';
import fixture from '@/test/fixtures/format-1.json';

const records = Object.entries(fixture.records);
const keyValueStore = createMemoryKeyValueStore(
  new Map(records.map(([key, record]) => [key, JSON.stringify(record)])),
);
const fileStore = createMemoryFileStore(
  new Map(
    Object.entries(fixture.base64Files).map(([fileName, base64]) => [
      fileName,
      new Uint8Array(Buffer.from(base64, 'base64')),
    ]),
  ),
);
const planStore = createPlanStore(keyValueStore, fileStore);
const historyStore = createHistoryStore(keyValueStore);

function getStoredData(recordName) {
  const [, record] = records.find(([key]) => key.startsWith(`cueline:${recordName}`));
  return record.data;
}

describe('storage written in format 1', () => {
  test('opens the plan whole', async () => {
    expect(await planStore.list()).toMatchObject([{ plan: getStoredData('plan') }]);
  });

  test('opens the route and its waypoints', async () => {
    const { route, waypoints } = await planStore.readRoute(getStoredData('plan'));
    expect([...route.eleM]).toEqual([400, 900, NaN, 800, 400]);
    expect(route.distanceM).toBeCloseTo(21_000);
    expect(waypoints).toMatchObject([{ name: 'Départ' }]);
  });

  test('opens the settings', async () => {
    expect(await createSettingsStore(keyValueStore).load()).toMatchObject(
      getStoredData('settings'),
    );
  });

  test('opens the presets', async () => {
    expect(await createPresetStore(keyValueStore).list()).toMatchObject([
      { content: getStoredData('preset') },
    ]);
  });

  test('opens the history', async () => {
    expect((await historyStore.list()).entries).toMatchObject([getStoredData('history')]);
  });

  test('opens the watch sync log', async () => {
    expect(await createWatchSyncStore(keyValueStore).load()).toMatchObject(
      getStoredData('watchSync'),
    );
  });

  test('resumes the session with its fired cue', async () => {
    const { session, plan } = await createSessionStore(
      { keyValueStore, planStore },
      historyStore,
    ).load();
    expect(getCueOutcome(session.engine, plan.cues[0]).type).toBe('fired');
  });
});
