import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { layout } from '@/components/ui/layout';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { FactKind } from '@/src/plan/cue';
import type { FactPreview } from '@/src/plan/delivery/preview';
import { colors, sizes } from '@/src/theme';

interface SelectedFactRowProps {
  fact: FactKind;
  index: number;
  preview?: FactPreview;
  onMoveUp: () => void;
}

export function SelectedFactRow({ fact, index, preview, onMoveUp }: SelectedFactRowProps) {
  const { t } = useTranslation();
  const name = t(`cueForm.facts.name.${fact}`);
  const isUnavailable = preview && 'requirement' in preview;

  return (
    <Row style={styles.row}>
      <Badge label={String(index + 1)} color={isUnavailable ? colors.warning : colors.accent} />
      <View accessible style={layout.fill}>
        <Text variant="label">{name}</Text>
        {preview && (
          <Text variant="caption" color={isUnavailable ? colors.warning : colors.muted}>
            {isUnavailable
              ? t(`cueForm.facts.requirement.${preview.requirement}`)
              : (preview.text ?? t('cueForm.facts.live'))}
          </Text>
        )}
      </View>
      {index > 0 && (
        <IconButton
          label={t('cueForm.facts.moveUp', { fact: name })}
          icon="arrow-up"
          color={colors.muted}
          onPress={onMoveUp}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.control, gap: 12 },
});
