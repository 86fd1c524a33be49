import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { CUE_KINDS, type CueKind } from '@/src/plan/cue';
import { colors, cueKindColors, radii } from '@/src/theme';

const RING_WIDTH = 2.5;

/** The number of crowded cues, in a ring that has one arc for each of their kinds. */
export function GroupPin({ kinds, size }: { kinds: readonly CueKind[]; size: number }) {
  const distinctKinds = CUE_KINDS.filter((kind) => kinds.includes(kind));
  const radius = size / 2 - RING_WIDTH;
  const circumference = 2 * Math.PI * radius;
  const arcLength = circumference / distinctKinds.length;

  return (
    <View style={[styles.pin, { width: size, height: size }]}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        {distinctKinds.map((kind, index) => (
          <Circle
            key={kind}
            cx={size / 2}
            cy={size / 2}
            r={radius}
            fill="none"
            stroke={cueKindColors[kind]}
            strokeWidth={RING_WIDTH}
            strokeDasharray={[arcLength, circumference]}
            strokeDashoffset={-index * arcLength}
          />
        ))}
      </Svg>
      <Text variant="micro" allowFontScaling={false} style={styles.count}>
        {kinds.length}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
    borderRadius: radii.pill,
  },
  count: { fontSize: 11, fontWeight: '700' },
});
