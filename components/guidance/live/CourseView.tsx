import { useShallow } from 'zustand/react/shallow';

import { ElevationProfile } from '@/components/route/ElevationProfile';
import { useGuidanceState } from '@/hooks/useGuidance';
import { listPendingCues } from '@/src/guidance/view/outlook';
import type { Cue } from '@/src/plan/cue';
import type { Route } from '@/src/route/route';

import { CourseMap } from './CourseMap';

const PROFILE_HEIGHT = 124;

interface CourseViewProps {
  route: Route;
  cues: readonly Cue[];
  positionM: number;
  showsMap: boolean;
}

export function CourseView({ route, cues, positionM, showsMap }: CourseViewProps) {
  // Compared shallowly, so that the pins are laid out again only when a cue's outcome changes.
  const pendingCues = useGuidanceState(
    useShallow(({ active }) => new Set(active ? listPendingCues(active) : [])),
  );
  const pins = cues.map((cue) => ({ ...cue, isDimmed: !pendingCues.has(cue) }));

  if (showsMap) return <CourseMap route={route} cues={pins} positionM={positionM} />;
  return (
    <ElevationProfile route={route} cues={pins} positionM={positionM} height={PROFILE_HEIGHT} />
  );
}
