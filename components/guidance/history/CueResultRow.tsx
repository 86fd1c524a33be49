import { useTranslation } from 'react-i18next';

import { CueKindAvatar } from '@/components/cue/CueKindAvatar';
import { cueKindIcons } from '@/components/cue/cueKindIcons';
import { IconAvatar } from '@/components/ui/IconAvatar';
import { useFormatter } from '@/hooks/useSettings';
import type { CueResult } from '@/src/guidance/history/historyEntry';
import { formatTimeOfDay } from '@/src/plan/pacing/startTime';
import { formatHoursMinutesSeconds } from '@/src/plan/units/format';
import { colors } from '@/src/theme';

import { FigureRow } from '../FigureRow';

import { usePlanDelta } from './usePlanDelta';

export function CueResultRow({ result, startedAtMs }: { result: CueResult; startedAtMs: number }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const { kind, outcome, split } = result;
  const planDelta = usePlanDelta(split?.planDeltaS ?? null);
  const raceTimeS = split?.raceTimeS ?? null;

  function describeOutcome(): string {
    if (outcome === 'pending') return t('history.notReached');
    if (!split) return t('history.beforeJoining');
    return t(`history.outcomeAt.${outcome}`, { time: formatTimeOfDay(split.timeMs, startedAtMs) });
  }

  return (
    <FigureRow
      avatar={
        outcome === 'fired' ? (
          <CueKindAvatar kind={kind} />
        ) : (
          <IconAvatar icon={cueKindIcons[kind]} color={colors.muted} />
        )
      }
      title={result.title}
      description={`${formatDistance(result.distanceFromStartM)} · ${describeOutcome()}`}
      figure={raceTimeS === null ? '' : formatHoursMinutesSeconds(raceTimeS)}
      caption={planDelta?.text}
      captionColor={planDelta?.color}
    />
  );
}
