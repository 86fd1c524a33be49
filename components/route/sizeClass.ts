import type { Size } from '@/src/route/display/path';

const MIN_REGULAR_HEIGHT = 580;
const MIN_WIDE_WIDTH = 740;

export type SizeClass = 'compact' | 'regular' | 'wide';

/** A small phone, a phone or a tablet, by the space that a screen has been given. */
export function getSizeClass({ width, height }: Size): SizeClass {
  if (height < MIN_REGULAR_HEIGHT) return 'compact';
  return width < MIN_WIDE_WIDTH ? 'regular' : 'wide';
}
