import { useCueForm } from '@/components/cue/form/useCueForm';
import { useSingleFlightEditPlan } from '@/hooks/usePlans';
import { useServices } from '@/hooks/useRuntime';
import type { Cue } from '@/src/plan/cue';
import { removeCue, upsertCues } from '@/src/plan/cueEdits';
import { createPlacedCues, type DraftSource, findCrowdedCue } from '@/src/plan/placing';
import { MAX_CUE_COUNT, type Plan } from '@/src/plan/plan';
import type { Route } from '@/src/route/route';

import { useDistanceInput } from './useDistanceInput';
import { usePlacements } from './usePlacements';

export type CueDraft = ReturnType<typeof useCueDraft>;

/** The unsaved state of the cue editor: the content, its placements, and whether they can be saved. */
export function useCueDraft(
  plan: Plan,
  route: Route,
  { storedCue, content, distancesM }: DraftSource,
) {
  const { createId } = useServices();
  const { mutate, isPending } = useSingleFlightEditPlan(plan.id);
  const form = useCueForm(content);
  const { hasMoved, ...positions } = usePlacements(() =>
    distancesM.map((distanceM) => ({ id: storedCue?.id ?? createId(), distanceM })),
  );
  const { cursor, placements } = positions;
  const distanceInput = useDistanceInput(route, cursor);

  const otherCues = plan.cues.filter((cue) => placements.every(({ id }) => id !== cue.id));
  const capacity = MAX_CUE_COUNT - otherCues.length;
  const isOverLimit = placements.length > capacity;

  function saveCues(onSaved: (cues: readonly Cue[]) => void) {
    void form.submit((savedContent) => {
      const cues = createPlacedCues(route, placements, savedContent, storedCue?.seriesId ?? null);
      mutate((current) => form.applyBulkEdit(upsertCues(current, cues), savedContent), {
        onSuccess: () => onSaved(cues),
      });
    });
  }

  function deleteCue(cueId: string, onDeleted: () => void) {
    mutate((current) => removeCue(current, cueId), { onSuccess: onDeleted });
  }

  return {
    ...positions,
    form,
    distanceInput,
    otherCues,
    crowdedCue: findCrowdedCue(otherCues, placements),
    capacity,
    isOverLimit,
    isDirty: form.isDirty || hasMoved || distanceInput.error !== null,
    canSave: form.canSave && distanceInput.error === null && !isOverLimit,
    isPending,
    saveCues,
    deleteCue,
  };
}
