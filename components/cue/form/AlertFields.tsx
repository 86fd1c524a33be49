import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { ALERT_STRENGTHS } from '@/src/plan/cue';
import { colors, spacing } from '@/src/theme';

import type { CueForm } from './useCueForm';

export function AlertFields({ form: { content, setField } }: { form: CueForm }) {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.strength}>
        <ChipGroup label={t('cueForm.alert.label')}>
          {ALERT_STRENGTHS.map((strength) => (
            <Chip
              key={strength}
              label={t(`cueForm.alert.strength.${strength}`)}
              isSelected={strength === content.alert.strength}
              onPress={() => setField('strength', strength)}
            />
          ))}
        </ChipGroup>
        <Text variant="caption" color={colors.muted}>
          {t(Platform.OS === 'ios' ? 'cueForm.alert.hintIos' : 'cueForm.alert.hint')}
        </Text>
      </View>
      <SwitchRow
        label={t('cueForm.alert.speak')}
        description={t('cueForm.alert.speakHint')}
        value={content.alert.isSpoken}
        onValueChange={(isSpoken) => setField('isSpoken', isSpoken)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  strength: { gap: spacing.sm },
});
