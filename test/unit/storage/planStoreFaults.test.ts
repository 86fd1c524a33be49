import { createPlanStore } from '@/src/storage/planStore';
import { injectStorageFault } from '@/test/fakes/faultyStorage';
import { createMemoryFileStore, createMemoryKeyValueStore } from '@/test/fakes/memoryStorage';
import { buildCue, buildPlan, buildStraightRoute } from '@/test/support/builders';
import { buildRouteSource } from '@/test/support/gpx';

const sources = {
  'route-1': buildRouteSource(buildStraightRoute(1000, { spacingM: 500 })),
  'route-2': buildRouteSource(buildStraightRoute(2000, { spacingM: 500 })),
};
const storedPlan = buildPlan(sources['route-1'].route);
const editedPlan = { ...storedPlan, cues: [buildCue(sources['route-1'].route, 500)] };
const replacedPlan = buildPlan(sources['route-2'].route, { routeId: 'route-2' });
const importedPlan = { ...replacedPlan, id: 'plan-2' };

const OPERATIONS = [
  {
    name: 'import',
    run: (store) => store.save(importedPlan, sources['route-2']),
    plansAfter: [storedPlan, importedPlan],
  },
  { name: 'save', run: (store) => store.save(editedPlan), plansAfter: [editedPlan] },
  {
    name: 'replace',
    run: (store) => store.save(replacedPlan, sources['route-2']),
    plansAfter: [replacedPlan],
  },
  { name: 'delete', run: (store) => store.delete(storedPlan.id), plansAfter: [] },
];

const openStore = ({ keyValueStore, fileStore }) => createPlanStore(keyValueStore, fileStore);

async function readSource(store, plan) {
  return { ...(await store.readRoute(plan)), gpxBytes: await store.readGpx(plan) };
}

async function runWithFault(run, mode, faultIndex) {
  const storage = {
    keyValueStore: createMemoryKeyValueStore(),
    fileStore: createMemoryFileStore(),
  };
  await openStore(storage).save(storedPlan, sources['route-1']);

  const faultyStorage = injectStorageFault(storage, mode, faultIndex);
  const [{ status }] = await Promise.allSettled([run(openStore(faultyStorage))]);

  const restartedStore = openStore(storage);
  await restartedStore.deleteOrphanedFiles();
  const plans = (await restartedStore.list()).map((entry) => entry.plan);
  return { status, plans, restartedStore, storage, callCount: faultyStorage.getCallCount() };
}

async function runWithFaultAtEachStep(run, mode) {
  const { callCount } = await runWithFault(run, mode, Infinity);
  return Promise.all(
    Array.from({ length: callCount + 1 }, (_, faultIndex) => runWithFault(run, mode, faultIndex)),
  );
}

describe.each(['error', 'disk full', 'kill'])('%s at each storage step', (mode) => {
  describe.each(OPERATIONS)('of $name', ({ run, plansAfter }) => {
    test('rejects if and only if the old plans remain', async () => {
      for (const { status, plans } of await runWithFaultAtEachStep(run, mode)) {
        expect(plans).toEqual(status === 'fulfilled' ? plansAfter : [storedPlan]);
      }
    });

    test('leaves each plan with its own complete route and GPX', async () => {
      for (const { plans, restartedStore } of await runWithFaultAtEachStep(run, mode)) {
        const storedSources = await Promise.all(
          plans.map((plan) => readSource(restartedStore, plan)),
        );
        expect(storedSources).toEqual(plans.map((plan) => sources[plan.routeId]));
      }
    });

    test('leaves no orphaned file after the next launch', async () => {
      for (const { plans, storage } of await runWithFaultAtEachStep(run, mode)) {
        expect(storage.fileStore.files.size).toBe(plans.length * 2);
      }
    });
  });
});
