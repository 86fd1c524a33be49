import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';

import { Card } from '@/components/ui/Card';
import { applyOpacity, spacing } from '@/src/theme';

interface HeroCardProps {
  color: string;
  children: ReactNode;
}

/** The tinted card at the top of a race screen. */
export function HeroCard({ color, children }: HeroCardProps) {
  const gradientId = useId();
  return (
    <Card style={[styles.card, { borderColor: applyOpacity(color, 0.5) }]}>
      <View style={StyleSheet.absoluteFill} aria-hidden>
        <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={color} stopOpacity={0.18} />
              <Stop offset="1" stopColor={color} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Rect width={1} height={1} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    // The same height in every status, so that the content below stays in position.
    minHeight: 216,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    overflow: 'hidden',
  },
});
