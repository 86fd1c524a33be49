import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/form/FieldRow';
import { ParsedTextField } from '@/components/form/ParsedTextField';
import { layout } from '@/components/ui/layout';
import { useFormatter } from '@/hooks/useSettings';
import { formatMinuteOfDay, inferCutoffDayOffset, resolveCutoffS } from '@/src/plan/cutoffs';
import type { DraftPlacement } from '@/src/plan/delivery/preview';
import { createSchedule } from '@/src/plan/pacing/schedule';
import { getStartTimeMs } from '@/src/plan/pacing/startTime';
import { parseTimeOfDay } from '@/src/plan/units/parseTime';

import type { CueForm } from '../useCueForm';

import { DayStepper } from './DayStepper';

interface ClockCutoffFieldsProps {
  form: CueForm;
  placement: DraftPlacement;
}

/** A time of day and its race day. The day of a new cutoff is inferred until the athlete sets it. */
export function ClockCutoffFields({ form, placement }: ClockCutoffFieldsProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const { control, setField } = form;
  const { plan, route, distanceM } = placement;
  const { time, dayOffset } = useWatch({ control, name: 'aid_station.cutoff' });
  const [isDayInferred, setIsDayInferred] = useState(time === '');
  const startTimeMs = getStartTimeMs(plan);

  function inferDay(text: string) {
    const result = parseTimeOfDay(text);
    if (!isDayInferred || !result.isValid) return;
    const schedule = createSchedule(plan, route);
    const inferredOffset = inferCutoffDayOffset(result.value, plan, schedule, distanceM);
    setField('aid_station.cutoff.dayOffset', inferredOffset);
  }

  function selectDay(selectedOffset: number) {
    setIsDayInferred(false);
    setField('aid_station.cutoff.dayOffset', selectedOffset);
  }

  function formatReading(minuteOfDay: number): string {
    const timeText = formatMinuteOfDay(minuteOfDay);
    if (startTimeMs === null) return timeText;
    const cutoffS = resolveCutoffS({ type: 'clock', dayOffset, minuteOfDay }, plan);
    if (cutoffS === null) return t('cueForm.cutoff.beforeStart', { time: timeText });
    return t('cueForm.cutoff.reading', { time: timeText, duration: formatDuration(cutoffS) });
  }

  return (
    <FieldRow>
      <ParsedTextField
        control={control}
        name="aid_station.cutoff.time"
        label={t('cueForm.cutoff.time')}
        placeholder={t('cueForm.cutoff.timePlaceholder')}
        keyboardType="numbers-and-punctuation"
        parse={parseTimeOfDay}
        formatValue={formatReading}
        onChange={({ nativeEvent }) => inferDay(nativeEvent.text)}
        style={layout.fill}
      />
      <DayStepper dayOffset={dayOffset} startTimeMs={startTimeMs} onChange={selectDay} />
    </FieldRow>
  );
}
