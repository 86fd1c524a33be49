import { buildCue, buildStraightRoute } from '@/test/support/builders';
import { startGuidance } from '@/test/support/guidanceApp';

const route = buildStraightRoute(4000);
const cues = [1000, 2000, 3000].map((distanceM) => buildCue(route, distanceM));

async function stopAndReadEntry(app) {
  await app.guidance.stopSession();
  const [entry] = await app.listHistory();
  return entry;
}

test('reaching the end finishes the session by itself', async () => {
  const { app } = await startGuidance(route, { cues });
  await app.moveAlongRoute(0, 4000);
  expect(app.getActive()).toBeNull();
  expect(await app.listHistory()).toMatchObject([
    { endReason: 'finished', coveredM: route.distanceM },
  ]);
});

test('each cue is recorded as fired, passed or pending', async () => {
  const { app } = await startGuidance(route, { cues });
  await app.moveAlongRoute(0, 1500);
  await app.locationSource.emitBatch(app.recordFixes(1500, 2500));
  const entry = await stopAndReadEntry(app);
  expect(entry.cues.map(({ outcome }) => outcome)).toEqual(['fired', 'passed', 'pending']);
});

test('a split compares the race time with the schedule', async () => {
  const { app } = await startGuidance(route, { cues, goalTimeS: 2000 });
  await app.moveAlongRoute(0, 1000, { speedMps: 4 });
  const entry = await stopAndReadEntry(app);
  // The cue fires at 960 m, after 240 s. The schedule reaches 1,000 m after 500 s.
  expect(entry.cues[0].split).toMatchObject({ raceTimeS: 240, planDeltaS: -260 });
});

test('after a mid-course join, earlier cues have no split and their distance is not counted', async () => {
  const { app } = await startGuidance(route, { cues });
  await app.moveAlongRoute(1500, 2500);
  const entry = await stopAndReadEntry(app);
  expect(entry.cues[0]).toMatchObject({ outcome: 'passed', split: null });
  expect(entry.coveredM).toBeCloseTo(1000, -1);
});

test('an ended session leaves no coordinate in storage', async () => {
  const { phone, app } = await startGuidance(route, { cues });
  await app.moveAlongRoute(0, 4000);
  await app.planRepository.delete(phone.plan.id);
  const storedText = [...phone.services.keyValueStore.items.values()].join();
  expect(storedText).toContain('Test Race');
  expect(storedText).not.toMatch(/"(lat|lon)"/);
});

test('entries are listed newest first', async () => {
  const { phone, app } = await startGuidance(route);
  await app.guidance.stopSession();
  phone.services.clock.advanceBy(1000);
  await app.startSession();
  await app.guidance.stopSession();
  expect((await app.listHistory()).map(({ id }) => id)).toEqual(['session-2', 'session-1']);
});

test('a damaged entry is reported beside the readable ones', async () => {
  const { phone, app } = await startGuidance(route);
  await app.guidance.stopSession();
  await phone.services.keyValueStore.setItem('cueline:history:damaged', '{');
  expect(await app.guidance.historyStore.list()).toMatchObject({
    entries: [{ id: 'session-1' }],
    unreadableIds: ['damaged'],
  });
});
