import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import type { Viewport } from '@/hooks/useViewport';
import type { RouteCursor } from '@/src/route/cursor';
import {
  type DistanceRange,
  getSpanM,
  isInRange,
  MIN_SPAN_M,
  shiftRange,
  zoomRange,
} from '@/src/route/range';
import type { Route } from '@/src/route/route';

import { ZoomButton } from './ZoomButton';

const ZOOM_FACTOR = 3;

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
  const isAtStart = isInRange(range, 0);
  const isAtEnd = isInRange(range, route.distanceM);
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
        isDisabled={Math.round(spanM) <= MIN_SPAN_M}
        onPress={() => zoomBy(ZOOM_FACTOR)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row' },
});
