import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OwnPresetList } from '@/components/presets/OwnPresetList';
import { PresetCard } from '@/components/presets/PresetCard';
import { type PresetDraft, PresetSheet } from '@/components/presets/PresetSheet';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useSettings } from '@/hooks/useSettings';
import { createDefaultContent } from '@/src/plan/cueDefaults';
import { listBuiltInPresets } from '@/src/plan/presets/presets';
import { colors } from '@/src/theme';

export function PresetsScreen() {
  const { t } = useTranslation();
  const { defaultRadiusM } = useSettings();
  const [draft, setDraft] = useState<PresetDraft | null>(null);

  return (
    <Screen>
      <Header title={t('presets.title')} subtitle={t('presets.subtitle')} />
      <ScrollContent>
        <Section title={t('presets.own')} icon="bookmark">
          <OwnPresetList
            onEdit={(savedPreset) => setDraft({ initialContent: savedPreset.content, savedPreset })}
          />
        </Section>
        <Section title={t('presets.builtInTitle')} icon="albums">
          <Text variant="caption" color={colors.muted}>
            {t('presets.builtInHint')}
          </Text>
          {listBuiltInPresets(defaultRadiusM).map(({ id, content }) => (
            <Touchable
              key={id}
              label={t('presets.copy', { title: content.title })}
              onPress={() => setDraft({ initialContent: content })}
            >
              <PresetCard content={content} actionIcon="copy-outline" />
            </Touchable>
          ))}
        </Section>
      </ScrollContent>
      <Footer>
        <Button
          label={t('presets.create')}
          icon="add"
          variant="filled"
          onPress={() =>
            setDraft({ initialContent: createDefaultContent('nutrition', defaultRadiusM) })
          }
        />
      </Footer>
      {draft && <PresetSheet {...draft} onClose={() => setDraft(null)} />}
    </Screen>
  );
}
