import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useSettings } from '@/hooks/useSettings';
import type { Schedule } from '@/src/plan/pacing/schedule';
import { listSplits } from '@/src/plan/pacing/splits';
import type { Plan } from '@/src/plan/plan';
import { hasElevation } from '@/src/route/elevation';
import type { Route } from '@/src/route/route';
import { colors } from '@/src/theme';

import { SplitRow } from './SplitRow';

interface SplitsTableProps {
  plan: Plan;
  route: Route;
  schedule: Schedule;
}

export function SplitsTable({ plan, route, schedule }: SplitsTableProps) {
  const { t } = useTranslation();
  const splits = listSplits(schedule, route, useSettings().units);
  const maxSpeedMps = Math.max(...splits.map(({ speedMps }) => speedMps));

  return (
    <Section title={t('goal.splits.title')}>
      <Text variant="caption" color={colors.muted}>
        {t(hasElevation(route) ? 'goal.splits.description' : 'goal.splits.noElevation')}
      </Text>
      <Card>
        {splits.map((split) => (
          <SplitRow key={split.toM} plan={plan} split={split} maxSpeedMps={maxSpeedMps} />
        ))}
      </Card>
    </Section>
  );
}
