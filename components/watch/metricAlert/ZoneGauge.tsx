import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { spacing } from '@/src/theme';

const RADIUS = 118;
const STROKE_WIDTH = 14;
const CENTER = RADIUS + STROKE_WIDTH / 2;
const WIDTH = 2 * CENTER;
const HEIGHT = RADIUS + STROKE_WIDTH;

/** Angles are in degrees, clockwise from the left end of the half circle. */
function createArcPath(fromDegrees: number, toDegrees: number): string {
  const [from, to] = [fromDegrees, toDegrees].map((degrees) => {
    const radians = (degrees * Math.PI) / 180;
    return `${CENTER - RADIUS * Math.cos(radians)} ${CENTER - RADIUS * Math.sin(radians)}`;
  });
  return `M${from}A${RADIUS} ${RADIUS} 0 0 1 ${to}`;
}

interface ZoneGaugeProps {
  lowColor: string;
  targetColor: string;
  highColor: string;
  /** Shown inside the arc. */
  children: ReactNode;
}

export function ZoneGauge({ lowColor, targetColor, highColor, children }: ZoneGaugeProps) {
  return (
    <View accessible style={styles.gauge}>
      <Svg
        width={WIDTH}
        height={HEIGHT}
        fill="none"
        strokeWidth={STROKE_WIDTH}
        strokeLinecap="round"
        style={StyleSheet.absoluteFill}
      >
        <Path d={createArcPath(0, 36)} stroke={lowColor} />
        <Path d={createArcPath(45, 135)} stroke={targetColor} />
        <Path d={createArcPath(144, 180)} stroke={highColor} />
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: {
    width: WIDTH,
    minHeight: HEIGHT,
    alignSelf: 'center',
    justifyContent: 'flex-end',
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.lg,
  },
});
