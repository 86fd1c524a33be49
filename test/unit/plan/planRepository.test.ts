import fc from 'fast-check';

import { removeCue, upsertCues } from '@/src/plan/cueEdits';
import { createCueHistory } from '@/src/plan/cueHistory';
import { createPlanRepository } from '@/src/plan/planRepository';
import { createFakeClock } from '@/test/fakes/fakeClock';
import { createMemoryPlanStore } from '@/test/fakes/memoryPlanStore';
import { buildCue, buildPlan, buildStraightRoute } from '@/test/support/builders';
import { buildRouteSource } from '@/test/support/gpx';

const route = buildStraightRoute(1000, { spacingM: 500 });
const plan = buildPlan(route);

async function createEditor() {
  const store = createMemoryPlanStore();
  const repository = createPlanRepository(store, createFakeClock());
  const history = createCueHistory(repository);
  await repository.add(plan, buildRouteSource(route));
  const editPlan = (edit, source?) => repository.update(plan.id, edit, source);
  return {
    store,
    editPlan,
    addCues: (...distancesM) =>
      editPlan((current) =>
        upsertCues(
          current,
          distancesM.map((distanceM) => buildCue(route, distanceM)),
        ),
      ),
    undoEdit: () => history.restoreSnapshot(plan.id, 'undo'),
    redoEdit: () => history.restoreSnapshot(plan.id, 'redo'),
    readDistances: async () => (await store.get(plan.id)).cues.map((cue) => cue.distanceFromStartM),
  };
}

describe('update', () => {
  test('applies all of several overlapping edits', async () => {
    const { addCues, readDistances } = await createEditor();
    await Promise.all([addCues(300), addCues(100), addCues(200)]);
    expect(await readDistances()).toEqual([100, 200, 300]);
  });

  test('increments the revision and sets updatedAt', async () => {
    const { addCues } = await createEditor();
    expect(await addCues(100)).toMatchObject({
      revision: 2,
      updatedAt: '2027-06-05T06:00:00.000Z',
    });
  });

  test('rejects the 101st cue', async () => {
    const { addCues } = await createEditor();
    await addCues(...Array(100).keys());
    await expect(addCues(500)).rejects.toThrow('MAX_CUE_COUNT');
  });
});

describe('cue history', () => {
  test('undoes any sequence of edits in reverse order', async () => {
    const distances = fc.uniqueArray(fc.integer({ min: 0, max: 999 }), {
      minLength: 1,
      maxLength: 8,
    });
    await fc.assert(
      fc.asyncProperty(distances, fc.nat(8), async (distancesM, undoCount) => {
        const { addCues, undoEdit, readDistances } = await createEditor();
        for (const distanceM of distancesM) await addCues(distanceM);
        await Promise.all(Array.from({ length: undoCount }, undoEdit));
        const expectedM = distancesM.slice(0, Math.max(0, distancesM.length - undoCount));
        expect(await readDistances()).toEqual(expectedM.sort((a, b) => a - b));
      }),
      { numRuns: 30 },
    );
  });

  test('redoes an undone deletion', async () => {
    const { addCues, editPlan, undoEdit, redoEdit, readDistances } = await createEditor();
    await addCues(100, 200);
    await editPlan((current) => removeCue(current, 'cue-100'));
    await undoEdit();
    await redoEdit();
    expect(await readDistances()).toEqual([200]);
  });

  test('clears the redo stack on a new edit', async () => {
    const { addCues, undoEdit, redoEdit, readDistances } = await createEditor();
    await addCues(100);
    await undoEdit();
    await addCues(200);
    await redoEdit();
    expect(await readDistances()).toEqual([200]);
  });

  test('leaves a later rename in effect', async () => {
    const { store, addCues, editPlan, undoEdit } = await createEditor();
    await addCues(100);
    await editPlan((current) => ({ ...current, name: 'Renamed' }));
    await undoEdit();
    expect(await store.get(plan.id)).toMatchObject({ name: 'Renamed', cues: [] });
  });

  test('keeps the snapshot when the undo cannot be saved', async () => {
    const { store, addCues, undoEdit, readDistances } = await createEditor();
    await addCues(100);
    jest.spyOn(store, 'save').mockRejectedValueOnce(new Error('ENOSPC'));
    await expect(undoEdit()).rejects.toThrow('ENOSPC');
    await undoEdit();
    expect(await readDistances()).toEqual([]);
  });

  test('is cleared when the route is replaced', async () => {
    const { addCues, editPlan, undoEdit, readDistances } = await createEditor();
    await addCues(100);
    await editPlan((current) => ({ ...current, routeId: 'route-2' }), buildRouteSource(route));
    await undoEdit();
    expect(await readDistances()).toEqual([100]);
  });
});
