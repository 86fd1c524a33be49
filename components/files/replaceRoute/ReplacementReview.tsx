import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Footer } from '@/components/ui/Footer';
import { ScrollContent } from '@/components/ui/ScrollContent';
import type { Plan } from '@/src/plan/plan';
import {
  type CueTransfer,
  toggleKept,
  TRANSFER_STATUSES,
  transferCues,
} from '@/src/plan/replaceRoute/cueTransfer';
import { listKeptCues } from '@/src/plan/replaceRoute/replaceRoute';
import type { GpxDocument } from '@/src/route/gpx/parseGpx';
import type { Route } from '@/src/route/route';

import { RoutePreview } from '../RoutePreview';

import { DistanceChangeNotice } from './DistanceChangeNotice';
import { TransferGroup } from './TransferGroup';

interface ReplacementReviewProps {
  plan: Plan;
  oldRoute: Route;
  document: GpxDocument;
  isSaving: boolean;
  onConfirm: (transfers: readonly CueTransfer[]) => void;
}

export function ReplacementReview({
  plan,
  oldRoute,
  document,
  isSaving,
  onConfirm,
}: ReplacementReviewProps) {
  const { t } = useTranslation();
  const [transfers, setTransfers] = useState(() =>
    transferCues(plan.cues, { oldRoute, newRoute: document.route }),
  );
  const [isConfirming, setIsConfirming] = useState(false);
  const keptCues = listKeptCues(transfers);
  const removedCount = transfers.length - keptCues.length;

  function confirmReplacement() {
    setIsConfirming(false);
    onConfirm(transfers);
  }

  return (
    <>
      <ScrollContent>
        <RoutePreview document={document} cues={keptCues} />
        <DistanceChangeNotice plan={plan} newDistanceM={document.route.distanceM} />
        {TRANSFER_STATUSES.map((status) => (
          <TransferGroup
            key={status}
            status={status}
            transfers={transfers.filter((transfer) => transfer.status === status)}
            onToggleKept={(cueId) => setTransfers((current) => toggleKept(current, cueId))}
          />
        ))}
      </ScrollContent>
      <Footer>
        <Button
          label={t('replaceRoute.confirm')}
          variant="filled"
          isBusy={isSaving}
          onPress={removedCount > 0 ? () => setIsConfirming(true) : confirmReplacement}
        />
      </Footer>
      {isConfirming && (
        <ConfirmDialog
          title={t('replaceRoute.removal.title', { count: removedCount })}
          message={t('replaceRoute.removal.message')}
          confirmLabel={t('replaceRoute.removal.confirm')}
          onConfirm={confirmReplacement}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
