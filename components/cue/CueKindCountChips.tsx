import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { CUE_KINDS, type CueKind } from '@/src/plan/cue';
import { cueKindColors, spacing } from '@/src/theme';

import { cueKindIcons } from './cueKindIcons';

interface CueKindCountChipsProps {
  /** The kind of each counted item. */
  itemKinds: readonly CueKind[];
  role: 'radio' | 'checkbox';
  isSelected: (kind: CueKind) => boolean;
  onPress: (kind: CueKind) => void;
  /** Leading chips. */
  children?: ReactNode;
}

/** One chip for each kind that occurs, with its count. Scrolls past the screen's side padding. */
export function CueKindCountChips({
  itemKinds,
  role,
  isSelected,
  onPress,
  children,
}: CueKindCountChipsProps) {
  const { t } = useTranslation();
  const countItems = (kind: CueKind) => itemKinds.filter((itemKind) => itemKind === kind).length;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.chips}
    >
      {children}
      {CUE_KINDS.filter((kind) => itemKinds.includes(kind)).map((kind) => (
        <Chip
          key={kind}
          role={role}
          label={`${t(`common.cueKind.${kind}`)} (${countItems(kind)})`}
          icon={cueKindIcons[kind]}
          color={cueKindColors[kind]}
          isSelected={isSelected(kind)}
          onPress={() => onPress(kind)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, marginHorizontal: -spacing.md },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.md },
});
