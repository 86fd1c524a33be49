import { moveCue } from '@/src/plan/cue';
import { removeCue, upsertCues } from '@/src/plan/cueEdits';
import { summarizeRoute } from '@/src/plan/plan';
import { buildCue, buildPlan, buildRoute, buildStraightRoute } from '@/test/support/builders';
import { flushPromises } from '@/test/support/flushPromises';
import { buildRouteSource } from '@/test/support/gpx';
import { launchApp, startGuidance } from '@/test/support/guidanceApp';
import { buildOutAndBack } from '@/test/support/routeShapes';

const route = buildStraightRoute(3000);
const first = buildCue(route, 500, { title: 'First' });
const second = buildCue(route, 1500, { title: 'Second' });
const cues = [first, second];

describe('actions', () => {
  test('a second session is refused', async () => {
    const { app } = await startGuidance(route);
    await expect(app.startSession()).rejects.toThrow('already running');
  });

  test('a cue waits while paused and fires on resume', async () => {
    const { phone, app } = await startGuidance(route, { cues });
    await app.moveAlongRoute(0, 300);
    await app.guidance.dispatchAction({ type: 'pause' });
    await app.moveAlongRoute(300, 480);
    expect(phone.notifications).toEqual([]);

    await app.guidance.dispatchAction({ type: 'resume' });
    await app.moveAlongRoute(480, 500);
    expect(phone.getTitles()).toEqual(['Drink: First']);
  });

  test('relocating selects the other leg of an out-and-back', async () => {
    const { app } = await startGuidance(buildOutAndBack(2000));
    await app.moveAlongRoute(0, 500);
    await app.guidance.dispatchAction({ type: 'relocate', distanceM: 3500 });
    await app.moveAlongRoute(3500, 3600);
    expect(app.getActive().session.engine.progressM).toBeCloseTo(3600, -1);
  });

  test('checklist ticks survive a relaunch', async () => {
    const { phone, app } = await startGuidance(route, { cues });
    for (const itemIndex of [0, 2, 0]) {
      await app.guidance.dispatchAction({
        type: 'toggle_checklist_item',
        cueId: first.id,
        itemIndex,
      });
    }
    const relaunchedApp = launchApp(phone);
    await relaunchedApp.guidance.restore();
    expect(relaunchedApp.getActive().session.checkedIndexesByCueId).toEqual({ [first.id]: [2] });
  });

  test('discarding leaves neither a session nor a history entry', async () => {
    const { phone, app } = await startGuidance(route, { cues });
    await app.guidance.discardSession();
    await app.moveAlongRoute(0, 600);
    expect(await phone.services.keyValueStore.getAllKeys()).toEqual(['cueline:plan:plan-1']);
  });
});

describe('plan changes', () => {
  test('an added cue fires', async () => {
    const { phone, app } = await startGuidance(route);
    await app.planRepository.update(phone.plan.id, (plan) => upsertCues(plan, [first]));
    await app.moveAlongRoute(0, 600);
    expect(phone.getTitles()).toEqual(['Drink: First']);
  });

  test('a removed cue does not fire', async () => {
    const { phone, app } = await startGuidance(route, { cues });
    await app.planRepository.update(phone.plan.id, (plan) => removeCue(plan, first.id));
    await app.moveAlongRoute(0, 1600);
    expect(phone.getTitles()).toEqual(['Drink: Second']);
  });

  test('a fired cue that is moved ahead does not fire again', async () => {
    const { phone, app } = await startGuidance(route, { cues: [first] });
    await app.moveAlongRoute(0, 600);
    await app.planRepository.update(phone.plan.id, (plan) =>
      upsertCues(plan, [moveCue(first, route, 900)]),
    );
    await app.moveAlongRoute(600, 1000);
    expect(phone.getTitles()).toEqual(['Drink: First']);
  });

  test('guidance continues on a replaced route', async () => {
    const { phone, app } = await startGuidance(route, { cues });
    await app.moveAlongRoute(0, 1000);
    const longerRoute = buildRoute([
      [0, -1000],
      [0, 3000],
    ]);
    await app.planRepository.update(
      phone.plan.id,
      (plan) => ({
        ...plan,
        ...summarizeRoute(longerRoute),
        routeId: 'route-2',
        cues: cues.map((cue) => moveCue(cue, longerRoute, cue.distanceFromStartM + 1000)),
      }),
      buildRouteSource(longerRoute),
    );
    await app.moveAlongRoute(1000, 1600);
    expect(app.getActive().session.engine.progressM).toBeCloseTo(2600, -1);
    expect(phone.getTitles()).toEqual(['Drink: First', 'Drink: Second']);
  });

  test('deleting the plan ends the session into the history', async () => {
    const { phone, app } = await startGuidance(route, { cues });
    await app.planRepository.delete(phone.plan.id);
    await flushPromises();
    expect(app.getActive()).toBeNull();
    expect(await app.listHistory()).toMatchObject([{ endReason: 'plan_deleted' }]);
  });

  test('deleting another plan leaves the session running', async () => {
    const { app } = await startGuidance(route);
    await app.planRepository.add(buildPlan(route, { id: 'plan-2' }), buildRouteSource(route));
    await app.planRepository.delete('plan-2');
    await flushPromises();
    expect(app.getActive().plan.id).toBe('plan-1');
  });
});
