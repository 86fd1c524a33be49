import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { LabelStack } from '@/components/ui/LabelStack';
import { Row } from '@/components/ui/Row';
import type { CueTransfer, TransferStatus } from '@/src/plan/replaceRoute/cueTransfer';
import { colors } from '@/src/theme';

import { TransferRow } from './TransferRow';

const STATUS_ICONS: Record<TransferStatus, { name: IconName; color: string }> = {
  unmatched: { name: 'alert-circle', color: colors.danger },
  moved: { name: 'navigate-circle', color: colors.warning },
  shifted: { name: 'arrow-forward-circle', color: colors.accent },
  unchanged: { name: 'checkmark-circle', color: colors.success },
};

interface TransferGroupProps {
  status: TransferStatus;
  transfers: readonly CueTransfer[];
  onToggleKept: (cueId: string) => void;
}

/** The cues with one status. Unchanged cues are only counted. */
export function TransferGroup({ status, transfers, onToggleKept }: TransferGroupProps) {
  const { t } = useTranslation();
  if (transfers.length === 0) return null;

  return (
    <Card>
      <Row>
        <Icon {...STATUS_ICONS[status]} size={32} />
        <LabelStack
          title={t(`replaceRoute.status.${status}.title`, { count: transfers.length })}
          description={t(`replaceRoute.status.${status}.description`)}
        />
      </Row>
      {status !== 'unchanged' &&
        transfers.map((transfer) => (
          <TransferRow key={transfer.oldCue.id} transfer={transfer} onToggleKept={onToggleKept} />
        ))}
    </Card>
  );
}
