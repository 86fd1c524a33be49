import { useTranslation } from 'react-i18next';

import { TestAlertButton } from '@/components/cue/TestAlertButton';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { layout } from '@/components/ui/layout';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { colors } from '@/src/theme';

const STEP_NAMES = ['companion', 'activity', 'carry'] as const;

export function MirroringSection() {
  const { t } = useTranslation();
  return (
    <Section title={t('settings.mirroring.title')} icon="watch">
      <Card>
        <Text>{t('settings.mirroring.explanation')}</Text>
        {STEP_NAMES.map((stepName, index) => (
          <Row key={stepName}>
            <Badge label={String(index + 1)} color={colors.accent} />
            <Text variant="caption" color={colors.muted} style={layout.fill}>
              {t(`settings.mirroring.steps.${stepName}`)}
            </Text>
          </Row>
        ))}
        <TestAlertButton />
      </Card>
    </Section>
  );
}
