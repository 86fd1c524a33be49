import { createSettingsStore } from '@/src/storage/settingsStore';
import { createMemoryKeyValueStore } from '@/test/fakes/memoryStorage';

test('defaults to metric units and a 50 m radius', async () => {
  expect(await createSettingsStore(createMemoryKeyValueStore()).load()).toMatchObject({
    units: 'metric',
    defaultRadiusM: 50,
  });
});

test('persists both of two overlapping updates', async () => {
  const keyValueStore = createMemoryKeyValueStore();
  const store = createSettingsStore(keyValueStore);
  await Promise.all([store.update({ units: 'imperial' }), store.update({ defaultRadiusM: 80 })]);
  expect(await createSettingsStore(keyValueStore).load()).toMatchObject({
    units: 'imperial',
    defaultRadiusM: 80,
  });
});

test('keeps the previous state when a write fails', async () => {
  const keyValueStore = createMemoryKeyValueStore();
  jest.spyOn(keyValueStore, 'setItem').mockRejectedValue(new Error('ENOSPC'));
  const store = createSettingsStore(keyValueStore);
  await expect(store.update({ units: 'imperial' })).rejects.toThrow('ENOSPC');
  expect(store.state.getState().units).toBe('metric');
});
