import type { WaypointCandidate } from './candidates';

type CandidateIds = ReadonlySet<string>;

function isSuggested({ isFarOff, isAdded }: WaypointCandidate): boolean {
  return !isFarOff && !isAdded;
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
 * Deselects `group` if any of it is selected, and otherwise selects as much of it as fits.
 * A candidate that is already a cue is selected only on its own, so a bulk toggle adds no duplicate.
 */
export function toggleSelection(
  selectedIds: CandidateIds,
  group: readonly WaypointCandidate[],
  capacity: number,
): CandidateIds {
  const groupIds = new Set(group.map(({ id }) => id));
  const otherIds = new Set([...selectedIds].filter((id) => !groupIds.has(id)));
  if (otherIds.size < selectedIds.size) return otherIds;
  const additions = group.length === 1 ? group : group.filter(({ isAdded }) => !isAdded);
  return extendSelection(selectedIds, additions, capacity);
}
