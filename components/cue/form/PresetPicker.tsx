import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { CueKindAvatar } from '@/components/cue/CueKindAvatar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useOwnPresets } from '@/hooks/usePresets';
import { useSettings } from '@/hooks/useSettings';
import { listOfferedPresets, mergePreset } from '@/src/plan/presets/presets';
import { colors, radii, sizes, spacing } from '@/src/theme';

import type { CueForm } from './useCueForm';

export function PresetPicker({ form }: { form: CueForm }) {
  const { t } = useTranslation();
  const { data: ownPresets } = useOwnPresets();
  const presets = listOfferedPresets(ownPresets ?? [], useSettings().defaultRadiusM);

  return (
    <View role="group" aria-label={t('presets.title')} style={styles.group}>
      <Text variant="label" color={colors.muted}>
        {t('presets.title')}
      </Text>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.tiles}
      >
        {presets.map((preset) => (
          <Touchable
            key={preset.id}
            label={t('presets.use', { title: preset.content.title })}
            onPress={() => form.replaceContent(mergePreset(preset, form.content, presets))}
            style={styles.tile}
          >
            <CueKindAvatar kind={preset.content.kind} size={28} />
            <Text variant="label">{preset.content.title}</Text>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  // The tiles scroll to the edge of the screen, through the parent's padding.
  group: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginRight: -spacing.md,
    marginVertical: -spacing.xs,
  },
  tiles: { gap: spacing.sm, paddingRight: spacing.md },
  tile: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: 12,
    backgroundColor: colors.raised,
    borderRadius: radii.md,
  },
});
