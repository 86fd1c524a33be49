import { buildCue, buildStraightRoute } from '@/test/support/builders';
import { buildScriptedFix } from '@/test/support/fixes';
import { createPhone, launchApp, startGuidance } from '@/test/support/guidanceApp';

const route = buildStraightRoute(5000);
const gel = buildCue(route, 1000, { kind: 'nutrition', title: 'Gel 2' });
const bottle = buildCue(route, 1200, { title: 'Bottle' });
const hazard = buildCue(route, 1100, { kind: 'hazard', title: 'Scree' });

/** Emits one fix at `toM`, after the time that the athlete needs to get there without a signal. */
async function exitTunnel(app, fromM, toM) {
  await app.locationSource.playFixes([
    buildScriptedFix(route, toM, { delayMs: (toM - fromM) * 250 }),
  ]);
}

function buildDetour(distanceM, offsetsM) {
  return offsetsM.map((eastM) => buildScriptedFix(route, distanceM, { eastM, delayMs: 20_000 }));
}

describe('cues', () => {
  test('a cue sends one notification and one haptic', async () => {
    const { phone, app } = await startGuidance(route, { cues: [gel] });
    await app.moveAlongRoute(0, 1500);
    expect(phone.getTitles()).toEqual(['Nutrition: Gel 2']);
    expect(phone.hapticPatterns).toEqual(['standard']);
  });

  test('a reminder states the true distance', async () => {
    const { phone, app } = await startGuidance(route, { cues: [hazard] });
    await app.moveAlongRoute(10, 910);
    expect(phone.notifications).toMatchObject([{ title: 'In 190 m: Scree', pattern: 'reminder' }]);
  });

  test('a reminder and its cue have different notification ids', async () => {
    const { phone, app } = await startGuidance(route, { cues: [hazard] });
    await app.moveAlongRoute(0, 1500);
    expect(new Set(phone.notifications.map(({ id }) => id)).size).toBe(2);
  });

  test('a cue fires again in the next session', async () => {
    const { phone, app } = await startGuidance(route, { cues: [gel] });
    await app.moveAlongRoute(0, 1000);
    await app.guidance.stopSession();
    await app.startSession();
    await app.moveAlongRoute(0, 1000);
    expect(phone.getTitles()).toEqual(['Nutrition: Gel 2', 'Nutrition: Gel 2']);
  });

  test('a silent session queues the card and sends no alert', async () => {
    const { phone, app } = await startGuidance(route, { cues: [gel] }, { isSilent: true });
    await app.moveAlongRoute(0, 1000);
    expect(app.getActive().session.cardCueIds).toEqual([gel.id]);
    expect([...phone.notifications, ...phone.hapticPatterns]).toEqual([]);
  });

  test('a card is dropped once its cue is over 200 m behind', async () => {
    const { app } = await startGuidance(route, { cues: [gel, bottle] });
    await app.moveAlongRoute(0, 1220);
    expect(app.getActive().session.cardCueIds).toEqual([bottle.id]);
  });
});

describe('passed cues', () => {
  test('a cue in a tunnel gives one quiet notice', async () => {
    const { phone, app } = await startGuidance(route, { cues: [gel] });
    await app.moveAlongRoute(0, 800);
    await exitTunnel(app, 800, 1180);
    await app.moveAlongRoute(1180, 1500);
    expect(phone.notifications).toMatchObject([
      { title: 'Passed 180 m back: Gel 2', pattern: 'notice' },
    ]);
  });

  test('several cues give one notice, which omits hazards', async () => {
    const { phone, app } = await startGuidance(route, { cues: [gel, hazard, bottle] });
    await app.moveAlongRoute(0, 800);
    await exitTunnel(app, 800, 1400);
    expect(phone.notifications).toMatchObject([{ title: 'Passed 2 cues', body: 'Gel 2, Bottle' }]);
  });

  test('a hazard alone gives no notice', async () => {
    const { phone, app } = await startGuidance(route, { cues: [hazard] });
    await app.moveAlongRoute(0, 800);
    await exitTunnel(app, 800, 1400);
    expect(phone.notifications).toEqual([]);
  });

  test('cues before the distance of joining give no notice', async () => {
    const { phone, app } = await startGuidance(route, { cues: [gel, bottle] });
    await app.moveAlongRoute(2000, 2500);
    expect(phone.notifications).toEqual([]);
  });
});

describe('batches', () => {
  test('an unsorted batch that ends within 200 m of a cue fires it', async () => {
    const { phone, app } = await startGuidance(route, { cues: [gel] });
    await app.locationSource.emitBatch(app.recordFixes(0, 1180).reverse());
    expect(phone.getTitles()).toEqual(['Nutrition: Gel 2']);
  });

  test('a cue over 200 m behind the end of a batch is announced as passed', async () => {
    const { phone, app } = await startGuidance(route, { cues: [gel, bottle] });
    await app.locationSource.emitBatch(app.recordFixes(0, 1220));
    expect(phone.getTitles()).toEqual(['Passed 220 m back: Gel 2', 'Drink: Bottle']);
  });

  test('a reminder is dropped when its cue fires in the same batch', async () => {
    const { phone, app } = await startGuidance(route, { cues: [hazard] });
    await app.locationSource.emitBatch(app.recordFixes(0, 1060));
    expect(phone.getTitles()).toEqual(['Hazard: Scree']);
  });

  test('concurrent overlapping batches in reverse order fire a cue once', async () => {
    const { phone, app } = await startGuidance(route, { cues: [gel] });
    const fixes = app.recordFixes(0, 1180);
    const batches = [fixes.slice(-3), fixes.slice(30), fixes.slice(0, -3)];
    await Promise.all(batches.map(app.locationSource.emitBatch));
    expect(phone.getTitles()).toEqual(['Nutrition: Gel 2']);
  });

  test('fixes from before Start fire nothing', async () => {
    const phone = await createPhone(route, { cues: [gel] });
    const app = launchApp(phone);
    const earlyFixes = app.recordFixes(900, 1000);
    phone.services.clock.advanceBy(1000);
    await app.startSession();
    await app.locationSource.emitBatch(earlyFixes);
    expect(phone.notifications).toEqual([]);
  });
});

describe('off course', () => {
  test('leaving the course alerts once, with the way back', async () => {
    const { phone, app } = await startGuidance(route);
    await app.moveAlongRoute(0, 500);
    await app.locationSource.playFixes(buildDetour(500, [70, 140, ...Array(10).fill(200)]));
    expect(phone.notifications).toMatchObject([
      { title: 'Off course', body: 'The course is 200 m to the west.' },
    ]);
  });

  test('a detour that ends within its batch does not alert', async () => {
    const { phone, app } = await startGuidance(route);
    await app.moveAlongRoute(0, 500);
    const detour = buildDetour(500, [70, 140, ...Array(10).fill(200), 140, 70, 0, 0]);
    await app.locationSource.emitBatch(app.locationSource.addTimestamps(detour));
    expect(phone.notifications).toEqual([]);
  });
});

test("a hazard's card precedes the cards that are due with it", async () => {
  const cues = [
    buildCue(route, 300, { id: 'bottle' }),
    buildCue(route, 300, { id: 'ford', kind: 'hazard' }),
  ];
  const { app } = await startGuidance(route, { cues });
  await app.moveAlongRoute(0, 300);
  expect(app.getActive().session.cardCueIds).toEqual(['ford', 'bottle']);
});
