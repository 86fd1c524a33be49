import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';

const TOPICS = [
  { name: 'plans', icon: 'lock-closed' },
  { name: 'location', icon: 'navigate' },
  { name: 'map', icon: 'map' },
  { name: 'deletion', icon: 'trash' },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header title={t('privacy.title')} />
      <ScrollContent>
        <Notice tone="success" message={t('privacy.summary')} />
        {TOPICS.map(({ name, icon }) => (
          <Section key={name} title={t(`privacy.${name}.title`)} icon={icon}>
            <Card>
              <Text>{t(`privacy.${name}.body`)}</Text>
            </Card>
          </Section>
        ))}
      </ScrollContent>
    </Screen>
  );
}
