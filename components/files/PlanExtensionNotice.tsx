import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { PlanExtension } from '@/src/export/gpx/planExtension';

export function PlanExtensionNotice({ status }: Pick<PlanExtension, 'status'>) {
  const { t } = useTranslation();
  if (status === 'absent') return null;
  return (
    <Notice
      tone={status === 'readable' ? 'success' : 'warning'}
      title={t(`import.extension.${status}.title`)}
      message={t(`import.extension.${status}.message`)}
    />
  );
}
