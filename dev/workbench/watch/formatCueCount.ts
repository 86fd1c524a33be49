export function formatCueCount(count: number): string {
  return count === 1 ? '1 cue' : `${count} cues`;
}
