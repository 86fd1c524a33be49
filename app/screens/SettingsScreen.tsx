import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import type { RootNavigation } from '@/app/navigation/routes';
import { DataSection } from '@/components/settings/DataSection';
import { MirroringSection } from '@/components/settings/MirroringSection';
import { PreferencesSection } from '@/components/settings/PreferencesSection';
import { LargeHeader } from '@/components/ui/LargeHeader';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { colors } from '@/src/theme';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  return (
    <Screen>
      <LargeHeader title={t('settings.title')} subtitle={t('settings.subtitle')} />
      <ScrollContent>
        <PreferencesSection onOpenPresets={() => navigation.navigate('Presets')} />
        <MirroringSection />
        <DataSection onOpenPrivacy={() => navigation.navigate('Privacy')} />
        <Text variant="caption" color={colors.muted} isCentered>
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
