import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import type { UnavailableStatus } from '@/src/services/watchLink';

import { WatchHero } from './WatchHero';

const STATUS_ICONS: Record<UnavailableStatus, IconName> = {
  unsupported: 'unlink',
  activating: 'bluetooth',
  unpaired: 'unlink',
  app_not_installed: 'apps',
};

export function WatchUnavailable({ status }: { status: UnavailableStatus }) {
  const { t } = useTranslation();
  return (
    <WatchHero
      title={t(`watch.unavailable.${status}.title`)}
      message={t(`watch.unavailable.${status}.message`)}
      icon={STATUS_ICONS[status]}
      isBusy={status === 'activating'}
    />
  );
}
