import type { IconName } from '@/components/ui/Icon';
import type { EndReason } from '@/src/guidance/history/historyEntry';
import { colors } from '@/src/theme';

export const endReasonAppearances: Record<EndReason, { icon: IconName; color: string }> = {
  finished: { icon: 'flag', color: colors.success },
  stopped: { icon: 'stop', color: colors.muted },
  plan_deleted: { icon: 'trash', color: colors.warning },
};
