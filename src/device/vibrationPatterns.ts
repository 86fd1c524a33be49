import type { AlertPattern } from '@/src/services/alerts';

/**
 * Android vibration timings in milliseconds, alternating off and on. A notification channel is
 * immutable once created, so a change here requires a new CHANNEL_VERSION in notifier.ts.
 */
export const VIBRATION_PATTERNS: Record<AlertPattern, number[]> = {
  gentle: [0, 250],
  standard: [0, 350, 150, 350],
  urgent: [0, 700, 150, 700, 150, 700],
  reminder: [0, 80, 90, 80, 90, 80],
  notice: [0, 80],
};
