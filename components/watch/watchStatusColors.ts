import { colors } from '@/src/theme';
import type { WatchStatus } from '@/src/watch/watchStatus';

export const watchStatusColors: Record<WatchStatus['type'], string> = {
  not_sent: colors.muted,
  other_watch: colors.warning,
  outdated: colors.warning,
  sending: colors.accent,
  on_watch: colors.success,
  failed: colors.danger,
};
