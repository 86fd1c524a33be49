import { i18n } from '@/src/i18n';

import { summarizeAction } from '../delivery/actionText';
import { getPlannedStopS } from '../pacing/schedule';
import type { Formatter } from '../units/format';
import { formatExactDuration } from '../units/formatInput';

import type { TimelineEntry } from './timeline';

interface EntryText {
  /** "Aid station · Water, food". */
  readonly summary: string;
  readonly stop: string | null;
  readonly cutoff: { readonly text: string; readonly isMissed: boolean } | null;
  /** Everything that the row shows besides its title and distance, for a screen reader. */
  readonly spokenDescription: string;
}

function describeCutoffMargin(marginS: number, { formatDuration }: Formatter) {
  const isMissed = marginS < 0;
  const duration = formatDuration(Math.abs(marginS));
  return {
    text: i18n.t(isMissed ? 'timeline.cutoffMissed' : 'timeline.cutoffMade', { duration }),
    isMissed,
  };
}

export function describeEntry(entry: TimelineEntry, formatter: Formatter): EntryText {
  const { cue, elapsedS, timeOfDay, cutoffMarginS } = entry;
  const stopS = getPlannedStopS(cue);
  const kind = i18n.t(`common.cueKind.${cue.kind}`);
  const action = summarizeAction(cue, formatter);
  // "Drink 250 ml" already names its kind.
  const summaryParts = action.startsWith(kind) ? [action] : [kind, action];
  const stop =
    stopS > 0 ? i18n.t('timeline.stop', { duration: formatExactDuration(stopS, formatter) }) : null;
  const cutoff = cutoffMarginS === null ? null : describeCutoffMargin(cutoffMarginS, formatter);
  const elapsed =
    elapsedS !== null &&
    i18n.t('timeline.elapsed', { duration: formatter.formatDuration(elapsedS) });

  return {
    summary: summaryParts.filter(Boolean).join(' · '),
    stop,
    cutoff,
    spokenDescription: [...summaryParts, stop, elapsed, timeOfDay, cutoff?.text]
      .filter(Boolean)
      .join(', '),
  };
}
