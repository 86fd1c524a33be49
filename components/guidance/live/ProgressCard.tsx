import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { StatRow } from '@/components/ui/StatRow';
import { useNowMs } from '@/hooks/useNowMs';
import { useFormatter } from '@/hooks/useSettings';
import { getRaceClock } from '@/src/guidance/session/raceClock';
import type { ActiveSession } from '@/src/guidance/session/session';
import { getCutoffMargin, listPendingCues } from '@/src/guidance/view/outlook';
import { formatHoursMinutesSeconds } from '@/src/plan/units/format';

import { CourseView } from './CourseView';
import { CutoffStrip } from './CutoffStrip';

export function ProgressCard({ active, showsMap }: { active: ActiveSession; showsMap: boolean }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const { session, plan, route } = active;
  const { progressM } = session.engine;
  const nowMs = useNowMs();
  const { raceTimeS } = getRaceClock(active, nowMs);
  const cutoffMargin = getCutoffMargin(active, nowMs);
  const cueCounts = {
    count: plan.cues.length - listPendingCues(active).length,
    total: plan.cues.length,
  };

  const stats = [
    { label: t('guidance.done'), value: formatDistance(progressM) },
    { label: t('guidance.toGo'), value: formatDistance(route.distanceM - progressM) },
    ...(raceTimeS === null
      ? []
      : [{ label: t('guidance.elapsed'), value: formatHoursMinutesSeconds(raceTimeS) }]),
    { label: t('common.cues'), value: t('guidance.countOfTotal', cueCounts) },
  ];

  return (
    <Card>
      <CourseView route={route} cues={plan.cues} positionM={progressM} showsMap={showsMap} />
      <ProgressBar label={t('guidance.progress')} fraction={progressM / route.distanceM} />
      <StatRow stats={stats} />
      {cutoffMargin && <CutoffStrip {...cutoffMargin} />}
    </Card>
  );
}
