import { Pressable, StyleSheet, Switch } from 'react-native';

import { colors, sizes } from '@/src/theme';

import { LabelStack } from './LabelStack';
import { Row } from './Row';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  isDisabled?: boolean;
}

// react-native-web reads the thumb color of the on state from `activeThumbColor`.
const THUMB_PROPS = { thumbColor: colors.text, activeThumbColor: colors.text };
const TRACK_COLORS = { false: colors.placeholder, true: colors.accent };

export function SwitchRow({
  label,
  description,
  value,
  onValueChange,
  isDisabled = false,
}: SwitchRowProps) {
  return (
    <Row style={styles.row}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={isDisabled}
        onPress={() => onValueChange(!value)}
        style={styles.label}
      >
        <LabelStack title={label} description={description} />
      </Pressable>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onValueChange}
        disabled={isDisabled}
        trackColor={TRACK_COLORS}
        {...THUMB_PROPS}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 12 },
  label: { flex: 1, minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
});
