import { useState } from 'react';

import { createCue, type Cue } from '@/src/plan/cue';
import { MAX_CUE_COUNT } from '@/src/plan/plan';
import { listWaypointCandidates, type WaypointCandidate } from '@/src/plan/waypoints/candidates';
import { suggestSelection, toggleSelection } from '@/src/plan/waypoints/selection';
import type { Route, Waypoint } from '@/src/route/route';

import { useServices } from './useRuntime';
import { useSettings } from './useSettings';

export type WaypointSelection = ReturnType<typeof useWaypointSelection>;

/** The arguments are read on mount. The selection never exceeds the plan's remaining capacity. */
export function useWaypointSelection(
  route: Route,
  waypoints: readonly Waypoint[],
  existingCues: readonly Cue[] = [],
) {
  const { createId } = useServices();
  const { defaultRadiusM } = useSettings();
  const [capacity] = useState(MAX_CUE_COUNT - existingCues.length);
  const [candidates] = useState(() =>
    listWaypointCandidates(route, waypoints, existingCues, defaultRadiusM),
  );
  const [initialIds] = useState(() => suggestSelection(candidates, capacity));
  const [selectedIds, setSelectedIds] = useState(initialIds);

  const isSelected = ({ id }: WaypointCandidate) => selectedIds.has(id);
  const selectedCandidates = candidates.filter(isSelected);

  return {
    candidates,
    capacity,
    pins: selectedCandidates.map(({ id, content, distanceFromStartM }) => ({
      ...content,
      id,
      distanceFromStartM,
    })),
    selectedCount: selectedIds.size,
    isFull: selectedIds.size === capacity,
    isDirty: candidates.some(({ id }) => selectedIds.has(id) !== initialIds.has(id)),
    isSelected,
    toggleGroup: (group: readonly WaypointCandidate[]) =>
      setSelectedIds((ids) => toggleSelection(ids, group, capacity)),
    createCues: () =>
      selectedCandidates.map(({ content, distanceFromStartM }) =>
        createCue(createId(), content, route, distanceFromStartM),
      ),
  };
}
