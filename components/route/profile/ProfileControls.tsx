import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import type { Viewport } from '@/hooks/useViewport';
import type { RouteCursor } from '@/src/route/cursor';
import { type DistanceRange, getSpanM, MIN_SPAN_M, shiftRange, zoomRange } from '@/src/route/range';
import type { Route } from '@/src/route/route';

import { ZoomButton } from './ZoomButton';

const ZOOM_FACTOR = 3;
/** Absorbs rounding when a range is compared with its limits. */
const LIMIT_MARGIN_M = 1;

interface ProfileControlsProps {
  route: Route;
  viewport: Viewport<DistanceRange>;
  cursor: RouteCursor;
  canPan?: boolean;
}

/** Buttons for what two fingers do on the profile. */
export function ProfileControls({ route, viewport, cursor, canPan = false }: ProfileControlsProps) {
  const { t } = useTranslation();
  const { drawn: range, animateTo } = viewport;
  const spanM = getSpanM(range);
  const isAtStart = range.fromM < LIMIT_MARGIN_M;
  const isAtEnd = range.toM > route.distanceM - LIMIT_MARGIN_M;
  const isZoomedIn = !isAtStart || !isAtEnd;

  const panBy = (deltaM: number) => animateTo(shiftRange(range, deltaM, route.distanceM));
  const zoomBy = (factor: number) =>
    animateTo(zoomRange(range, factor, cursor.state.getState().distanceM, route.distanceM));

  return (
    <View style={styles.controls}>
      {canPan && isZoomedIn && (
        <>
          <IconButton
            label={t('route.profile.panBack')}
            icon="chevron-back"
            isDisabled={isAtStart}
            onPress={() => panBy(-spanM / 2)}
          />
          <IconButton
            label={t('route.profile.panForward')}
            icon="chevron-forward"
            isDisabled={isAtEnd}
            onPress={() => panBy(spanM / 2)}
          />
        </>
      )}
      <ZoomButton
        direction="zoomOut"
        isDisabled={!isZoomedIn}
        onPress={() => zoomBy(1 / ZOOM_FACTOR)}
      />
      <ZoomButton
        direction="zoomIn"
        isDisabled={spanM < MIN_SPAN_M + LIMIT_MARGIN_M}
        onPress={() => zoomBy(ZOOM_FACTOR)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row' },
});
