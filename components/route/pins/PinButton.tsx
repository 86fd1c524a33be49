import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/useSettings';
import type { PinnedCue } from '@/src/services/routeMap';
import { applyOpacity, colors, sizes } from '@/src/theme';

import { describePin } from './describePin';
import { Pin } from './Pin';

interface PinButtonProps {
  cues: readonly PinnedCue[];
  size: number;
  /** Without it the pin is decorative. */
  onPress?: (cues: readonly PinnedCue[]) => void;
}

/** A pin at the center of a touch target. */
export function PinButton({ cues, size, onPress }: PinButtonProps) {
  const formatter = useFormatter();
  const pin = <Pin cues={cues} size={size} />;

  return onPress ? (
    <Touchable
      label={describePin(cues, formatter)}
      onPress={() => onPress(cues)}
      style={styles.target}
    >
      {pin}
    </Touchable>
  ) : (
    <View aria-hidden>{pin}</View>
  );
}

const styles = StyleSheet.create({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    // On Android a view without a background passes touches to the gesture below it.
    backgroundColor: applyOpacity(colors.background, 0.01),
  },
});
