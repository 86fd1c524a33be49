import { buildConnection } from '@/test/fakes/scriptedWatchLink';
import { flushPromises } from '@/test/support/flushPromises';
import { FIRST_REVISION, INSTALLED_PLAN, launchAppWithPlan } from '@/test/support/watchSync';

const ON_WATCH = { type: 'on_watch', syncedAtMs: INSTALLED_PLAN.installedAtMs };
const TIMED_OUT = { type: 'failed', reason: 'timeout' };
const SENDING = { type: 'sending', isDelivered: false };

let app;
beforeEach(async () => {
  app = await launchAppWithPlan();
});

test('a new plan is not sent', async () => {
  expect(await app.getStatus()).toEqual({ type: 'not_sent' });
});

test('nothing is sent without a paired watch', async () => {
  app.watchLink.setConnection({ status: 'unpaired' });
  await app.sendPlan();

  expect(app.watchLink.transfers).toEqual([]);
});

test('a double tap starts one transfer', async () => {
  await Promise.all([app.sendPlan(), app.sendPlan()]);

  expect(app.watchLink.transfers).toHaveLength(1);
});

test('a plan is installed although the phone cannot write its record', async () => {
  app.keyValueStore.setItem = () => Promise.reject(new Error('Disk full'));
  await app.installPlan();

  expect(await app.getStatus()).toEqual(ON_WATCH);
});

describe('while sending', () => {
  beforeEach(() => app.sendPlan());

  test('delivery of the file alone does not mean installed', async () => {
    app.watchLink.transfers[0].resolve();
    await flushPromises();

    expect(await app.getStatus()).toEqual({ type: 'sending', isDelivered: true });
  });

  test.each([
    [59_999, SENDING],
    [60_000, TIMED_OUT],
  ])('after %d ms of silence the status is %j', async (durationMs, expectedStatus) => {
    app.clock.advanceBy(durationMs);

    expect(await app.getStatus()).toEqual(expectedStatus);
  });

  test('a rejection fails the transfer with its reason', async () => {
    app.watchLink.emitAck({ type: 'rejected', ...FIRST_REVISION, reason: 'storage_failed' });

    expect(await app.getStatus()).toEqual({ type: 'failed', reason: 'storage_failed' });
  });

  test('an error from the link fails the transfer', async () => {
    app.watchLink.transfers[0].reject(new Error('Transfer failed'));
    await flushPromises();

    expect(await app.getStatus()).toEqual({ type: 'failed', reason: 'transfer_failed' });
  });

  test('a report that lists the plan replaces a lost acknowledgement', async () => {
    app.watchLink.setConnection(buildConnection({ plans: [INSTALLED_PLAN] }));

    expect(await app.getStatus()).toEqual(ON_WATCH);
  });

  test('an edit makes the acknowledged copy outdated', async () => {
    await app.renamePlan();
    app.watchLink.emitAck({ type: 'installed', ...INSTALLED_PLAN });

    expect(await app.getStatus()).toMatchObject({ type: 'outdated' });
  });

  test.each([
    { delayMs: 20_000, elapsedMs: 39_999, expectedStatus: SENDING },
    { delayMs: 20_000, elapsedMs: 40_000, expectedStatus: TIMED_OUT },
    { delayMs: 3_600_000, elapsedMs: 0, expectedStatus: TIMED_OUT },
    { delayMs: -3_600_000, elapsedMs: 60_000, expectedStatus: TIMED_OUT },
  ])(
    '$elapsedMs ms after a relaunch with the clock moved by $delayMs ms it is $expectedStatus.type',
    async ({ delayMs, elapsedMs, expectedStatus }) => {
      app = await app.relaunch({ delayMs });
      app.clock.advanceBy(elapsedMs);

      expect(await app.getStatus()).toEqual(expectedStatus);
    },
  );
});

describe('after a timeout', () => {
  beforeEach(async () => {
    await app.sendPlan();
    app.clock.advanceBy(60_000);
  });

  test('a late acknowledgement puts the plan on the watch', async () => {
    app.watchLink.emitAck({ type: 'installed', ...INSTALLED_PLAN });

    expect(await app.getStatus()).toEqual(ON_WATCH);
  });

  test.each([
    ['revision', () => app.renamePlan()],
    ['unit system', () => app.settingsStore.update({ units: 'imperial' })],
  ])('an acknowledgement of an earlier %s leaves it failed', async (_name, changePayload) => {
    await changePayload();
    await app.sendPlan();
    app.clock.advanceBy(60_000);
    app.watchLink.emitAck({ type: 'installed', ...INSTALLED_PLAN });
    app.watchLink.setConnection(buildConnection({ plans: [INSTALLED_PLAN] }));

    expect(await app.getStatus()).toEqual(TIMED_OUT);
  });

  test('cancellation of the first file does not fail the retry', async () => {
    await app.sendPlan();
    app.watchLink.transfers[0].reject(new Error('Canceled'));
    await flushPromises();

    expect(await app.getStatus()).toEqual(SENDING);
  });
});

describe('once installed', () => {
  beforeEach(() => app.installPlan());

  test('the timeout has no effect', async () => {
    app.clock.advanceBy(60_000);

    expect(await app.getStatus()).toEqual(ON_WATCH);
  });

  test('a late rejection of an earlier attempt has no effect', async () => {
    app.watchLink.emitAck({ type: 'rejected', ...FIRST_REVISION, reason: 'storage_failed' });

    expect(await app.getStatus()).toEqual(ON_WATCH);
  });

  test('the status survives a relaunch', async () => {
    app = await app.relaunch();

    expect(await app.getStatus()).toEqual(ON_WATCH);
  });

  test('an edit outdates the copy', async () => {
    await app.renamePlan();

    expect(await app.getStatus()).toEqual({ type: 'outdated', cause: 'edit', syncedAtMs: 5000 });
  });

  test('a change of units outdates the copy', async () => {
    await app.settingsStore.update({ units: 'imperial' });

    expect(await app.getStatus()).toEqual({ type: 'outdated', cause: 'units', syncedAtMs: 5000 });
  });

  test('a different watch does not have the plan', async () => {
    app.watchLink.setConnection(buildConnection({ watchId: 'watch-2' }));

    expect(await app.getStatus()).toEqual({ type: 'other_watch' });
  });

  test.each([
    ['before', 4999, ON_WATCH],
    ['after', 5001, { type: 'not_sent' }],
  ])(
    'a report without the plan, written %s the install',
    async (_order, reportedAtMs, expectedStatus) => {
      app.watchLink.setConnection(buildConnection({ reportedAtMs, plans: [] }));

      expect(await app.getStatus()).toEqual(expectedStatus);
    },
  );

  test('the report replaces a damaged record', async () => {
    app.keyValueStore.items.set('cueline:watchSync', '{"version":1,"da');
    app = await app.relaunch({ connection: buildConnection({ plans: [INSTALLED_PLAN] }) });

    expect(await app.getStatus()).toEqual(ON_WATCH);
  });
});
