import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { FuelSummary } from '@/src/plan/fuel/fuelSummary';
import { colors } from '@/src/theme';

import { GapRow } from './GapRow';

interface GapsSectionProps {
  summary: FuelSummary;
  routeDistanceM: number;
}

export function GapsSection({ summary, routeDistanceM }: GapsSectionProps) {
  const { t } = useTranslation();
  return (
    <Section title={t('fuel.gaps.title')} icon="hourglass">
      <Card>
        <GapRow kind="nutrition" gap={summary.fuelGap} routeDistanceM={routeDistanceM} />
        <GapRow kind="drink" gap={summary.drinkGap} routeDistanceM={routeDistanceM} />
        <Text variant="caption" color={colors.muted}>
          {t('fuel.gaps.hint')}
        </Text>
      </Card>
    </Section>
  );
}
