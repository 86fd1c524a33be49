import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useFormatter } from '@/hooks/useSettings';
import type { Plan } from '@/src/plan/plan';
import { listSeriesCues } from '@/src/plan/series/seriesEdits';
import { describeRule, describeSpan } from '@/src/plan/series/seriesText';

interface SeriesListProps {
  plan: Plan;
  onEdit: (seriesId: string) => void;
}

export function SeriesList({ plan, onEdit }: SeriesListProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (plan.series.length === 0) return null;

  const listDistances = (seriesId: string) =>
    listSeriesCues(plan, seriesId).map((cue) => cue.distanceFromStartM);

  return (
    <Section title={t('timeline.series')}>
      {plan.series.map(({ id, template, interval }) => (
        <ListRow
          key={id}
          icon="repeat"
          label={describeRule(template.title, interval, formatter)}
          description={describeSpan(listDistances(id), formatter)}
          onPress={() => onEdit(id)}
        />
      ))}
    </Section>
  );
}
