import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useFormatter } from '@/hooks/useSettings';
import { formatNumber } from '@/src/plan/units/format';
import { MIN_CLIMB_GAIN_M, MIN_CLIMB_GRADE } from '@/src/route/climbs';
import { hasElevation } from '@/src/route/elevation';
import type { Route } from '@/src/route/route';

export function NoClimbs({ route }: { route: Route }) {
  const { t } = useTranslation();
  const { formatLength } = useFormatter();
  const reason = hasElevation(route) ? 'none' : 'noElevation';
  const thresholds = {
    gain: formatLength(MIN_CLIMB_GAIN_M),
    grade: formatNumber(MIN_CLIMB_GRADE * 100),
  };

  return (
    <ScrollContent>
      <EmptyState
        icon="trending-up"
        title={t(`climbs.${reason}.title`)}
        message={t(`climbs.${reason}.message`, thresholds)}
      />
    </ScrollContent>
  );
}
