import type { WaypointCandidate } from './candidates';

type CandidateIds = ReadonlySet<string>;

export function isSuggested({ isFarOff, isIncidental, isAdded }: WaypointCandidate): boolean {
  return !isFarOff && !isIncidental && !isAdded;
}

/** Adds `candidates` to `selectedIds` until it holds `capacity` ids. Notes yield to other kinds. */
function extendSelection(
  selectedIds: CandidateIds,
  candidates: readonly WaypointCandidate[],
  capacity: number,
): CandidateIds {
  const addedIds = [
    ...candidates.filter(({ content }) => content.kind !== 'note'),
    ...candidates.filter(({ content }) => content.kind === 'note'),
  ].map(({ id }) => id);
  return new Set([...selectedIds, ...addedIds].slice(0, capacity));
}

export function suggestSelection(
  candidates: readonly WaypointCandidate[],
  capacity: number,
): CandidateIds {
  return extendSelection(new Set(), candidates.filter(isSuggested), capacity);
}

/**
 * Deselects `group` if any of it is selected. Otherwise selects its suggested candidates, or all of
 * them if none is suggested, so that toggling a group twice restores its initial selection.
 */
export function toggleSelection(
  selectedIds: CandidateIds,
  group: readonly WaypointCandidate[],
  capacity: number,
): CandidateIds {
  const groupIds = new Set(group.map(({ id }) => id));
  const otherIds = new Set([...selectedIds].filter((id) => !groupIds.has(id)));
  if (otherIds.size < selectedIds.size) return otherIds;
  // Only its own row adds a waypoint for the second time.
  const eligible = group.length === 1 ? group : group.filter(({ isAdded }) => !isAdded);
  const additions = group.some(isSuggested) ? group.filter(isSuggested) : eligible;
  return extendSelection(selectedIds, additions, capacity);
}
