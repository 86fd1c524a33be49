import { buildConnection } from '@/test/fakes/scriptedWatchLink';
import { flushPromises } from '@/test/support/flushPromises';
import { FIRST_REVISION, INSTALLED_PLAN, launchAppWithPlan } from '@/test/support/watchSync';

const RECORD_KEY = 'cueline:watchSync';

let app;
beforeEach(async () => {
  app = await launchAppWithPlan();
});

test('deleting a plan that was never sent requests nothing', async () => {
  await app.deletePlan();

  expect(app.watchLink.removals).toEqual([]);
});

test('deleting an installed plan requests its removal', async () => {
  await app.installPlan();
  await app.deletePlan();

  expect(app.watchLink.removals).toEqual([FIRST_REVISION]);
});

test('the removal names the revision in transit, not the older installed one', async () => {
  app.watchLink.setConnection(buildConnection({ plans: [INSTALLED_PLAN] }));
  await app.renamePlan();
  await app.sendPlan();
  await app.deletePlan();

  expect(app.watchLink.removals).toEqual([{ planId: 'plan-1', revision: 2 }]);
});

test('a removal waits until its own watch is connected', async () => {
  await app.installPlan();
  app.watchLink.setConnection(buildConnection({ watchId: 'watch-2' }));
  await app.deletePlan();
  expect(app.watchLink.removals).toEqual([]);

  app.watchLink.setConnection(buildConnection({ watchId: 'watch-1' }));

  expect(app.watchLink.removals).toEqual([FIRST_REVISION]);
});

test('an unacknowledged removal is repeated after a relaunch', async () => {
  await app.installPlan();
  await app.deletePlan();
  app = await app.relaunch();

  expect(app.watchLink.removals).toEqual([FIRST_REVISION]);
});

test('an acknowledged removal leaves no record', async () => {
  await app.installPlan();
  await app.deletePlan();
  app.watchLink.emitAck({ type: 'removed', ...FIRST_REVISION });
  await flushPromises();

  expect(app.keyValueStore.items.has(RECORD_KEY)).toBe(false);
});

test('a kill right after the deletion still removes the copy', async () => {
  await app.installPlan();
  await app.planStore.delete('plan-1');
  app = await app.relaunch();

  expect(app.watchLink.removals).toEqual([FIRST_REVISION]);
});

test('the copy of a plan whose record is damaged stays on the watch', async () => {
  await app.installPlan();
  app.keyValueStore.items.set('cueline:plan:plan-1', '{"version":1,"da');
  app = await app.relaunch();

  expect(app.watchLink.removals).toEqual([]);
});

describe('removeAllPlans', () => {
  test('includes a plan that only the watch knows about', async () => {
    app.watchLink.setConnection(buildConnection({ plans: [{ ...INSTALLED_PLAN, planId: 'old' }] }));
    await app.watchSync.removeAllPlans();

    expect(app.watchLink.removals).toEqual([{ planId: 'old', revision: 1 }]);
  });

  test('retains nothing but the ids of pending removals', async () => {
    await app.installPlan();
    await app.watchSync.removeAllPlans();

    expect(JSON.parse(app.keyValueStore.items.get(RECORD_KEY)).data).toEqual({
      transfers: [],
      removals: [{ watchId: 'watch-1', ...FIRST_REVISION }],
    });
  });

  test('deletes a damaged record', async () => {
    app.keyValueStore.items.set(RECORD_KEY, '{"version":1,"da');
    app = await app.relaunch();
    await app.watchSync.removeAllPlans();

    expect(app.keyValueStore.items.has(RECORD_KEY)).toBe(false);
  });
});
