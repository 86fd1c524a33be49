import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { applyOpacity, colors, radii, sizes } from '@/src/theme';

const MODES = [
  { mode: 'profile', icon: 'analytics' },
  { mode: 'map', icon: 'map' },
] as const;

export type StripMode = (typeof MODES)[number]['mode'];

interface StripSwitchProps {
  value: StripMode;
  onChange: (mode: StripMode) => void;
}

export function StripSwitch({ value, onChange }: StripSwitchProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('cueEditor.strip.label')} style={styles.group}>
      {MODES.map(({ mode, icon }) => (
        <Touchable
          key={mode}
          role="radio"
          label={t(`cueEditor.strip.${mode}`)}
          aria-checked={mode === value}
          onPress={() => onChange(mode)}
          style={[styles.option, mode === value && styles.selected]}
        >
          <Icon name={icon} color={mode === value ? colors.accent : colors.muted} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', backgroundColor: colors.card, borderRadius: radii.md },
  option: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
  selected: { backgroundColor: applyOpacity(colors.accent, 0.16) },
});
