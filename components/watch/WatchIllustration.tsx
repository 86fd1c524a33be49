import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, RadialGradient, Rect, Stop } from 'react-native-svg';

import type { IconName } from '@/components/ui/Icon';
import { colors } from '@/src/theme';

import { StatusRing } from './StatusRing';

const SIZE = 176;
const CASE_COLOR = '#55565c';

interface WatchIllustrationProps {
  icon: IconName;
  color: string;
  isBusy: boolean;
}

/** A decorative watch whose face shows `icon`. */
export function WatchIllustration({ icon, color, isBusy }: WatchIllustrationProps) {
  const glowId = useId();
  const strapId = useId();
  return (
    <View aria-hidden style={styles.container}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id={glowId}>
            <Stop offset={0.4} stopColor={color} stopOpacity={0.3} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
          <LinearGradient id={strapId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={CASE_COLOR} stopOpacity={0} />
            <Stop offset={0.25} stopColor={CASE_COLOR} />
            <Stop offset={0.75} stopColor={CASE_COLOR} />
            <Stop offset={1} stopColor={CASE_COLOR} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Circle cx={SIZE / 2} cy={SIZE / 2} r={SIZE / 2} fill={`url(#${glowId})`} />
        <Rect x={58} width={60} height={SIZE} fill={`url(#${strapId})`} />
        <Rect x={134} y={58} width={10} height={20} rx={4} fill={CASE_COLOR} />
        <Rect x={134} y={90} width={6.5} height={28} rx={2} fill={CASE_COLOR} />
        <Rect x={38} y={29} width={100} height={118} rx={30} fill={CASE_COLOR} />
        <Rect x={41} y={32} width={94} height={112} rx={27} fill={colors.watchFace} />
      </Svg>
      <StatusRing icon={icon} color={color} isSpinning={isBusy} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
});
