import fc from 'fast-check';

import { toastStore } from '@/src/store/toastStore';
import { buildCue, buildStraightRoute } from '@/test/support/builders';
import { launchApp, startGuidance } from '@/test/support/guidanceApp';

const route = buildStraightRoute(1000);
const cues = [
  buildCue(route, 300, { title: 'Bottle', repeatReminder: true }),
  buildCue(route, 301, {
    kind: 'nutrition',
    title: 'Gel',
    alert: { strength: 'urgent', isSpoken: true },
  }),
  buildCue(route, 700, { kind: 'note', title: 'Relax' }),
];
const EXPECTED_TITLES = [
  expect.stringMatching(/^In \d+ m: Bottle$/),
  'Drink: Bottle',
  'Nutrition: Gel',
  'Note: Relax',
  expect.stringMatching(/^Finished in /),
];

const rejectCall = () => Promise.reject(new Error('Injected failure'));

/** Launches a process in which storage and alert call number `killIndex`, and all later ones, have no effect. */
function launchKillableApp(phone, killIndex) {
  let callCount = 0;
  const wrapService = (service) =>
    new Proxy(service, {
      get:
        (_, methodName) =>
        (...args) =>
          callCount++ < killIndex ? service[methodName](...args) : rejectCall(),
    });
  const serviceOverrides = Object.fromEntries(
    ['keyValueStore', 'notifier', 'haptics', 'speaker'].map((name) => [
      name,
      wrapService(phone.services[name]),
    ]),
  );
  return { ...launchApp(phone, { serviceOverrides }), isKilled: () => callCount > killIndex };
}

/** Runs the whole course, relaunching after the kill. */
async function runWithKill(killIndex) {
  const { phone } = await startGuidance(route, { cues });
  const firstApp = launchKillableApp(phone, killIndex);
  const secondApp = launchApp(phone);
  for (let distanceM = 0; distanceM < 1000; distanceM += 20) {
    if (firstApp.isKilled()) await secondApp.moveAlongRoute(distanceM, distanceM + 20);
    else await Promise.allSettled([firstApp.moveAlongRoute(distanceM, distanceM + 20)]);
  }
  await secondApp.moveAlongRoute(1000, 1000);
  return { phone, app: secondApp, wasKilled: firstApp.isKilled() };
}

describe('kills', () => {
  test('a kill between any two steps repeats no alert and loses none', async () => {
    let killIndex = 0;
    for (let wasKilled = true; wasKilled; killIndex++) {
      const result = await runWithKill(killIndex);
      wasKilled = result.wasKilled;
      expect({
        killIndex,
        titles: result.phone.getTitles(),
        historyLength: (await result.app.listHistory()).length,
        active: result.app.getActive(),
      }).toEqual({ killIndex, titles: EXPECTED_TITLES, historyLength: 1, active: null });
    }
    expect(killIndex).toBeGreaterThan(30);
  });

  test('a relaunch does not repeat a cue whose notification was dismissed', async () => {
    const { phone, app } = await startGuidance(route, { cues });
    await app.moveAlongRoute(0, 260);
    phone.notifications.length = 0;
    await launchApp(phone).moveAlongRoute(260, 400);
    expect(phone.notifications).toEqual([]);
  });

  test('a relaunch continues from within ten seconds of the last position', async () => {
    const { phone, app } = await startGuidance(route);
    await app.moveAlongRoute(0, 500, { spacingM: 4, speedMps: 4 });
    const relaunchedApp = launchApp(phone);
    await relaunchedApp.guidance.restore();
    expect(relaunchedApp.getActive().session.engine.progressM).toBeGreaterThan(459);
  });

  test('a background launch loads the stored units', async () => {
    const { phone, app } = await startGuidance(route, { cues });
    await app.settingsStore.update({ units: 'imperial' });
    await launchApp(phone).moveAlongRoute(10, 110);
    expect(phone.getTitles()).toEqual(['In 620 ft: Bottle']);
  });

  test('each alert is sent at most once under any order of batches and relaunches', async () => {
    const stepArbitrary = fc.record({
      indexes: fc.array(fc.nat(12), { maxLength: 8 }),
      advance: fc.nat(6),
      relaunches: fc.boolean(),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(stepArbitrary, { minLength: 10, maxLength: 30 }), async (steps) => {
        let { phone, app } = await startGuidance(route, { cues });
        // Only the stored state may prevent a repeat, as when the athlete clears each notification.
        phone.services.notifier.getPresentedIds = async () => [];
        const fixes = [
          ...app.recordFixes(0, 400),
          ...app.recordFixes(400, 200),
          ...app.recordFixes(200, 1000),
        ];
        let offset = 0;
        for (const { indexes, advance, relaunches } of steps) {
          if (relaunches) app = launchApp(phone);
          await app.locationSource.emitBatch(
            indexes.flatMap((index) => fixes[offset + index] ?? []),
          );
          offset += advance;
        }
        const ids = phone.notifications.map(({ id }) => id);
        expect(ids).toEqual([...new Set(ids)]);
      }),
    );
  });
});

describe('failures', () => {
  test.each([
    ['keyValueStore', 'setItem'],
    ['notifier', 'getPresentedIds'],
    ['haptics', 'play'],
    ['speaker', 'speak'],
  ])('a failing %s.%s stops no notification', async (serviceName, methodName) => {
    const { phone, app } = await startGuidance(route, { cues });
    phone.services[serviceName][methodName] = rejectCall;
    await app.moveAlongRoute(0, 1000);
    expect(phone.getTitles()).toEqual(EXPECTED_TITLES);
  });

  test('a failing notification stops no haptic', async () => {
    const { phone, app } = await startGuidance(route, { cues });
    phone.services.notifier.post = rejectCall;
    await app.moveAlongRoute(0, 800);
    expect(phone.hapticPatterns).toEqual(['reminder', 'standard', 'urgent', 'gentle']);
  });

  test('a history entry that could not be written can be saved again', async () => {
    const { phone, app } = await startGuidance(route, { cues });
    jest.spyOn(phone.services.keyValueStore, 'setItem').mockImplementationOnce(rejectCall);
    await app.guidance.stopSession();
    const { lastEntry, hasSaveFailed } = app.guidance.state.getState();
    expect(hasSaveFailed).toBe(true);

    await app.guidance.saveEntry(lastEntry);
    expect(await app.listHistory()).toEqual([lastEntry]);
  });

  test('fixes that arrive while the session cannot be read are processed once it can', async () => {
    const { phone } = await startGuidance(route, { cues: [cues[2]] });
    jest.spyOn(phone.services.planStore, 'readRoute').mockImplementationOnce(rejectCall);
    const app = launchApp(phone);
    await expect(app.locationSource.emitBatch(app.recordFixes(0, 800))).rejects.toThrow();
    await app.moveAlongRoute(800, 820);
    expect(phone.getTitles()).toEqual(['Note: Relax']);
  });

  test.each([
    ['an unreadable route', ({ planStore }) => (planStore.readRoute = rejectCall)],
    ['a damaged session', ({ keyValueStore }) => keyValueStore.setItem('cueline:session', '{')],
  ])('restore reports %s and resolves', async (_, injectFault) => {
    const { phone } = await startGuidance(route);
    toastStore.setState({ toast: null });
    injectFault(phone.services);
    await launchApp(phone).guidance.restore();
    expect(toastStore.getState().toast.message).toMatch(/^Guidance couldn't carry on/);
  });
});

test('a finish whose history entry cannot be written is recorded at the next launch', async () => {
  const { phone, app } = await startGuidance(route);
  const { keyValueStore } = phone.services;
  const { setItem } = keyValueStore;
  keyValueStore.setItem = (key, value) =>
    key.includes('history') ? Promise.reject(new Error('ENOSPC')) : setItem(key, value);
  await app.moveAlongRoute(0, route.distanceM);

  keyValueStore.setItem = setItem;
  const relaunchedApp = launchApp(phone);
  await relaunchedApp.guidance.restore();
  expect(await relaunchedApp.listHistory()).toHaveLength(1);
});
