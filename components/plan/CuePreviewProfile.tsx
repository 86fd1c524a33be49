import { ElevationProfile } from '@/components/route/ElevationProfile';
import type { Cue, CueContent } from '@/src/plan/cue';
import type { Route } from '@/src/route/route';

const PROFILE_HEIGHT = 124;

interface CuePreviewProfileProps {
  route: Route;
  existingCues: readonly Cue[];
  newCues: readonly { content: CueContent; distanceFromStartM: number }[];
}

/** The cues that a bulk add would create, among the plan's other cues, which are dimmed. */
export function CuePreviewProfile({ route, existingCues, newCues }: CuePreviewProfileProps) {
  const pins = [
    ...existingCues.map((cue) => ({ ...cue, isDimmed: true })),
    ...newCues.map(({ content, distanceFromStartM }, index) => ({
      ...content,
      id: String(index),
      distanceFromStartM,
    })),
  ].sort((a, b) => a.distanceFromStartM - b.distanceFromStartM);

  return <ElevationProfile route={route} cues={pins} height={PROFILE_HEIGHT} />;
}
