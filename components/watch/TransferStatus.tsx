import { format } from 'date-fns/format';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { colors } from '@/src/theme';
import type { WatchStatus } from '@/src/watch/watchStatus';

import { TransferProgress } from './TransferProgress';
import { WatchHero } from './WatchHero';
import { watchStatusColors } from './watchStatusColors';

const STATUS_ICONS: Record<WatchStatus['type'], IconName> = {
  not_sent: 'arrow-down',
  other_watch: 'swap-horizontal',
  outdated: 'sync',
  sending: 'arrow-down',
  on_watch: 'checkmark',
  failed: 'alert',
};

function getStatusMessage(status: WatchStatus, t: TFunction): string {
  switch (status.type) {
    case 'failed':
      return t(`watch.message.failed.${status.reason}`);
    case 'outdated':
      return t(`watch.message.outdated.${status.cause}`);
    default:
      return t(`watch.message.${status.type}`);
  }
}

export function TransferStatus({ status }: { status: WatchStatus }) {
  const { t } = useTranslation();
  return (
    <WatchHero
      title={t(`watch.status.${status.type}`)}
      message={getStatusMessage(status, t)}
      icon={STATUS_ICONS[status.type]}
      color={watchStatusColors[status.type]}
      isBusy={status.type === 'sending'}
    >
      {status.type === 'sending' && <TransferProgress isDelivered={status.isDelivered} />}
      {'syncedAtMs' in status && (
        <Text variant="caption" color={colors.muted}>
          {t('watch.syncedAt', { time: format(status.syncedAtMs, 'd MMM, HH:mm') })}
        </Text>
      )}
    </WatchHero>
  );
}
