import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useDisplayUnits } from '@/hooks/useDisplayUnits';
import { formatNumber } from '@/src/plan/units/format';
import { getProfileY } from '@/src/route/display/profile';
import { listTicks } from '@/src/route/display/ticks';
import { applyOpacity, colors, spacing } from '@/src/theme';

import { AXIS_HEIGHT, PIN_LANE_HEIGHT, type Plot } from './plot';
import { ProfileAnchor } from './ProfileAnchor';

const MIN_TICK_WIDTH = 52;
const MIN_TICK_HEIGHT = 16;
const MAX_ELEVATION_INTERVAL_COUNT = 5;
const LABEL_WIDTH = 60;
const LABEL_HEIGHT = 14;

export function ProfileAxes({ plot }: { plot: Plot }) {
  const { t } = useTranslation();
  const { distanceUnitM, distanceSymbol, lengthUnitM } = useDisplayUnits();
  const { viewport, elevationRange, width, height } = plot;
  const { fromM, toM } = viewport.drawn;
  const distances = listTicks(fromM / distanceUnitM, toM / distanceUnitM, width / MIN_TICK_WIDTH);
  const intervalCount = Math.min(MAX_ELEVATION_INTERVAL_COUNT, height / MIN_TICK_HEIGHT);
  const elevations = elevationRange
    ? listTicks(elevationRange.minM / lengthUnitM, elevationRange.maxM / lengthUnitM, intervalCount)
    : [];

  return (
    <View aria-hidden style={[styles.axes, { height }]}>
      {elevations.map((elevation) => (
        <View
          key={elevation}
          style={[
            styles.gridLine,
            { top: getProfileY(elevationRange, height, elevation * lengthUnitM) },
          ]}
        >
          <Text allowFontScaling={false} style={[styles.label, styles.elevationLabel]}>
            {formatNumber(elevation)}
          </Text>
        </View>
      ))}
      {distances.map((distance, index) => (
        <ProfileAnchor
          key={distance}
          plot={plot}
          distanceM={distance * distanceUnitM}
          y={height + AXIS_HEIGHT / 2}
        >
          <Text allowFontScaling={false} isCentered style={[styles.label, styles.distanceLabel]}>
            {index === 0 ? `${distance} ${distanceSymbol}` : distance}
          </Text>
        </ProfileAnchor>
      ))}
      {!elevationRange && (
        <Text allowFontScaling={false} style={[styles.label, styles.notice]}>
          {t('route.profile.noElevation')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  axes: {
    position: 'absolute',
    top: PIN_LANE_HEIGHT,
    width: '100%',
    justifyContent: 'flex-end',
    pointerEvents: 'none',
  },
  gridLine: {
    position: 'absolute',
    width: '100%',
    height: 1,
    backgroundColor: applyOpacity(colors.text, 0.08),
  },
  label: {
    color: colors.muted,
    fontSize: 11,
    lineHeight: LABEL_HEIGHT,
    fontVariant: ['tabular-nums'],
  },
  elevationLabel: {
    position: 'absolute',
    top: -LABEL_HEIGHT / 2,
    left: -LABEL_WIDTH - 6,
    width: LABEL_WIDTH,
    textAlign: 'right',
  },
  distanceLabel: { width: LABEL_WIDTH },
  notice: { margin: spacing.xs },
});
