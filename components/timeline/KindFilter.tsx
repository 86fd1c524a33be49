import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CueKindCountChips } from '@/components/cue/CueKindCountChips';
import { Chip } from '@/components/ui/Chip';
import type { Cue, CueKind } from '@/src/plan/cue';
import { spacing } from '@/src/theme';

interface KindFilterProps {
  cues: readonly Cue[];
  /** Null shows every kind. */
  value: CueKind | null;
  onChange: (value: CueKind | null) => void;
}

export function KindFilter({ cues, value, onChange }: KindFilterProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('timeline.filter')} style={styles.filter}>
      <CueKindCountChips
        role="radio"
        itemKinds={cues.map(({ kind }) => kind)}
        isSelected={(kind) => kind === value}
        onPress={onChange}
      >
        <Chip
          label={t('timeline.all', { count: cues.length })}
          isSelected={value === null}
          onPress={() => onChange(null)}
        />
      </CueKindCountChips>
    </View>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
