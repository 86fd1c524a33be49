import type { Point } from '../plane';

import { getSeparation } from './path';

interface PinGroup<Item> {
  /** The position of the first item, so that a group stands on the line. */
  readonly point: Point;
  readonly items: Item[];
}

/** Puts each item in exactly one group. Groups are at least `spacing` apart. */
export function groupPins<Item>(
  items: readonly Item[],
  getItemPoint: (item: Item) => Point,
  spacing: number,
): PinGroup<Item>[] {
  const groups: PinGroup<Item>[] = [];
  for (const item of items) {
    const point = getItemPoint(item);
    const group = groups.find((candidate) => getSeparation(candidate.point, point) < spacing);
    if (group) group.items.push(item);
    else groups.push({ point, items: [item] });
  }
  return groups;
}
