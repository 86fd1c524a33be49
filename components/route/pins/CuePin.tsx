import { StyleSheet, View } from 'react-native';

import { cueKindIcons } from '@/components/cue/cueKindIcons';
import { Icon } from '@/components/ui/Icon';
import type { CueKind } from '@/src/plan/cue';
import { colors, cueKindColors, radii } from '@/src/theme';

interface CuePinProps {
  kind: CueKind;
  size: number;
  isSelected?: boolean;
}

export function CuePin({ kind, size, isSelected = false }: CuePinProps) {
  return (
    <View
      style={[
        styles.pin,
        isSelected && styles.selected,
        { width: size, height: size, backgroundColor: cueKindColors[kind] },
      ]}
    >
      <Icon name={cueKindIcons[kind]} size={Math.round(size / 2)} color={colors.onAccent} />
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: colors.background,
    borderRadius: radii.pill,
    borderWidth: 2,
  },
  selected: { borderColor: colors.text },
});
