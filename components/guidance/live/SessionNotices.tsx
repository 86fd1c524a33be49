import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useGuidanceState } from '@/hooks/useGuidance';
import { useRuntime } from '@/hooks/useRuntime';
import type { ActiveSession } from '@/src/guidance/session/session';

export function SessionNotices({ active: { session, plan } }: { active: ActiveSession }) {
  const { t } = useTranslation();
  const { dispatchAction } = useRuntime().guidance;
  const hasSaveFailed = useGuidanceState((state) => state.hasSaveFailed);
  const failedChannels = useGuidanceState((state) => state.failedChannels);

  return (
    <>
      {hasSaveFailed && (
        <Notice
          tone="error"
          title={t('guidance.notice.saveFailed.title')}
          message={t('guidance.notice.saveFailed.message')}
        />
      )}
      {failedChannels.map((channel) => (
        <Notice
          key={channel}
          tone="warning"
          message={t(`guidance.notice.alertFailed.${channel}`)}
        />
      ))}
      {plan.revision !== session.acknowledgedRevision && (
        <Notice
          title={t('guidance.notice.planEdited.title')}
          message={t('guidance.notice.planEdited.message')}
        >
          <Button
            label={t('common.dismiss')}
            onPress={() => dispatchAction({ type: 'acknowledge_plan_edit' })}
          />
        </Notice>
      )}
      {session.isSilent && <Notice message={t('guidance.notice.silent')} />}
    </>
  );
}
