import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import type { WatchStatus } from '@/src/watch/watchStatus';

interface TransferButtonProps {
  status: WatchStatus;
  onSend: () => void;
  onDone: () => void;
}

/** The next action for a plan whose watch status is `status`. */
export function TransferButton({ status, onSend, onDone }: TransferButtonProps) {
  const { t } = useTranslation();
  switch (status.type) {
    case 'not_sent':
    case 'other_watch':
      return <Button label={t('watch.title')} icon="watch" variant="filled" onPress={onSend} />;
    case 'outdated':
      return <Button label={t('watch.sendUpdate')} icon="sync" variant="filled" onPress={onSend} />;
    case 'failed':
      return <Button label={t('common.retry')} icon="refresh" variant="filled" onPress={onSend} />;
    case 'sending':
      return <Button label={t('watch.continueInBackground')} onPress={onDone} />;
    case 'on_watch':
      return <Button label={t('common.done')} variant="filled" onPress={onDone} />;
  }
}
