import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useSettings';
import type { CutoffMargin } from '@/src/guidance/view/outlook';
import { colors } from '@/src/theme';

const WARNING_MARGIN_S = 15 * 60;

function getMarginColor(marginS: number): string {
  if (marginS < 0) return colors.danger;
  return marginS < WARNING_MARGIN_S ? colors.warning : colors.success;
}

export function CutoffStrip({ cue, marginS, isProjected }: CutoffMargin) {
  const { t } = useTranslation();
  const { formatDistance, formatDuration } = useFormatter();
  const color = getMarginColor(marginS);
  const basis = isProjected ? 'projected' : 'countdown';
  const timing = marginS < 0 ? 'late' : 'early';

  return (
    <Row accessible style={styles.strip}>
      <Icon name="stopwatch" size={18} color={color} />
      <Text variant="caption" color={colors.muted} style={styles.label}>
        {t('guidance.cutoff.title', { distance: formatDistance(cue.distanceFromStartM) })}
      </Text>
      <Text variant="figure" color={color}>
        {t(`guidance.cutoff.${basis}.${timing}`, { duration: formatDuration(Math.abs(marginS)) })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexWrap: 'wrap',
    gap: 6,
    paddingTop: 12,
    borderColor: colors.border,
    borderTopWidth: 1,
  },
  label: { flexGrow: 1 },
});
