import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Header } from '@/components/ui/Header';
import { findClimbs } from '@/src/route/climbs';
import type { Size } from '@/src/route/display/path';
import { createCenteredRange } from '@/src/route/range';
import type { Route } from '@/src/route/route';
import { radii, spacing } from '@/src/theme';

import { InteractiveProfile } from '../InteractiveProfile';
import { CuePin } from '../pins/CuePin';
import { ProfileControls } from '../profile/ProfileControls';
import { useProfileViewport } from '../profile/useProfileViewport';
import { getSizeClass } from '../sizeClass';

import { listBackgroundPins } from './backgroundPins';
import { EditorMap } from './EditorMap';
import { type StripMode, StripSwitch } from './StripSwitch';
import type { CueDraft } from './useCueDraft';

const HEIGHTS = {
  profile: { compact: 104, regular: 132, wide: 240 },
  map: { compact: 156, regular: 220, wide: 360 },
};
/** The header and a usable sheet. With less, as above a keyboard, the strip is hidden. */
const MIN_REMAINING_HEIGHT = 390;
/** On a longer course the profile starts zoomed in, so that a drag is precise to about 100 m. */
const MAX_INITIAL_SPAN_M = 30_000;
const PIN_SIZE = 30;

interface EditorStripProps {
  title: string;
  route: Route;
  draft: CueDraft;
  screenSize: Size;
}

/** The header and the profile or map above the sheet, on which the pin is dragged. */
export function EditorStrip({ title, route, draft, screenSize }: EditorStripProps) {
  const { cursor, placements, activeIndex, otherCues } = draft;
  const { kind, radiusM } = draft.form.content;
  const [mode, setMode] = useState<StripMode>('profile');
  const [initialRange] = useState(() =>
    createCenteredRange(placements[activeIndex].distanceM, MAX_INITIAL_SPAN_M, route.distanceM),
  );
  const viewport = useProfileViewport(route, cursor, initialRange);

  const sizeClass = getSizeClass(screenSize);
  const availableHeight = screenSize.height - MIN_REMAINING_HEIGHT;
  if (availableHeight < HEIGHTS.profile[sizeClass]) return null;
  const height = Math.min(HEIGHTS[mode][sizeClass], availableHeight);
  const cues = listBackgroundPins(otherCues, placements, activeIndex, kind);

  return (
    <>
      <Header title={title} isModal>
        {mode === 'profile' && (
          <ProfileControls route={route} viewport={viewport} cursor={cursor} />
        )}
        <StripSwitch value={mode} onChange={setMode} />
      </Header>
      <View style={[styles[mode], { height }]}>
        {mode === 'map' ? (
          <EditorMap route={route} cues={cues} cursor={cursor} kind={kind} radiusM={radiusM} />
        ) : (
          <InteractiveProfile
            route={route}
            cues={cues}
            viewport={viewport}
            cursor={cursor}
            cursorPin={<CuePin kind={kind} size={PIN_SIZE} isSelected />}
            height={height}
            tintedRanges={findClimbs(route)}
            onTap={cursor.moveTo}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  profile: { paddingHorizontal: spacing.md },
  map: {
    overflow: 'hidden',
    marginHorizontal: spacing.sm,
    marginBottom: spacing.sm,
    borderRadius: radii.lg,
  },
});
