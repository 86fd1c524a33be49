/** Shared by all rows, so that their avatars sit on one rail and their figures in one column. */
export const timelineMetrics = { avatarSize: 36, gap: 12, actionsWidth: 32 } as const;
