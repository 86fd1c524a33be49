import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useDisplayUnits } from '@/hooks/useDisplayUnits';
import { useFormatter } from '@/hooks/useSettings';
import type { Plan } from '@/src/plan/plan';
import type { RouteCursor } from '@/src/route/cursor';
import type { Route } from '@/src/route/route';
import { stepDistance } from '@/src/route/snapping';
import { colors, radii, sizes, spacing } from '@/src/theme';

import { PositionDetails } from './PositionDetails';
import type { DistanceInput } from './useDistanceInput';

/** In kilometers or miles. */
const NUDGE_STEP = 0.05;

interface PositionControlProps {
  plan: Plan;
  route: Route;
  cursor: RouteCursor;
  input: DistanceInput;
}

/** The cue's distance, to read, type or nudge, over its altitude, grade and planned time. */
export function PositionControl({ plan, route, cursor, input }: PositionControlProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const stepM = NUDGE_STEP * useDisplayUnits().distanceUnitM;
  const distanceM = useStore(cursor.state, (state) => state.distanceM);
  const nudgeBy = (deltaM: number) => cursor.moveTo(stepDistance(route, distanceM, deltaM));

  return (
    <View style={styles.control}>
      <Row style={styles.row}>
        <IconButton
          label={t('cueEditor.position.earlier')}
          icon="remove"
          variant="round"
          isDisabled={distanceM <= 0}
          onPress={() => nudgeBy(-stepM)}
        />
        <TextInput
          aria-label={t('cueEditor.position.label')}
          value={input.text ?? formatter.formatDistance(distanceM, 2)}
          onChangeText={input.changeText}
          onBlur={input.finishTyping}
          // Unlike a decimal pad, this keyboard also reaches the letters of "km" and "mi".
          keyboardType="numbers-and-punctuation"
          keyboardAppearance="dark"

          autoCapitalize="none"
          autoCorrect={false}
          selectTextOnFocus
          selectionColor={colors.accent}
          maxFontSizeMultiplier={1.3}
          style={[styles.input, input.error !== null && styles.invalid]}
        />
        <IconButton
          label={t('cueEditor.position.later')}
          icon="add"
          variant="round"
          isDisabled={distanceM >= route.distanceM}
          onPress={() => nudgeBy(stepM)}
        />
      </Row>
      {input.error === null ? (
        <PositionDetails plan={plan} route={route} distanceM={distanceM} />
      ) : (
        <Text variant="caption" color={colors.danger} role="alert" isCentered>
          {input.error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
  row: { justifyContent: 'center' },
  input: {
    width: 184,
    minHeight: sizes.touchTarget,
    paddingVertical: 0,
    color: colors.text,
    backgroundColor: colors.background,
    borderColor: colors.border,
    borderRadius: radii.md,
    borderWidth: 1,
    fontSize: 22,
    fontWeight: '700',
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
  },
  invalid: { borderColor: colors.danger },
});
