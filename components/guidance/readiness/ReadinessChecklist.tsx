import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import {
  canTrackLocation,
  isRequiredCheck,
  listReadinessChecks,
  type ReadinessCheck,
} from '@/src/guidance/view/readiness';
import type { PermissionState } from '@/src/services/permissions';

import { CheckActionButton } from '../CheckActionButton';

import { CheckRow, type CheckTone } from './CheckRow';
import { GpsCheckRow } from './GpsCheckRow';

function getFailureTone(check: ReadinessCheck): CheckTone {
  if (check.status === 'undetermined') return 'pending';
  return isRequiredCheck(check) ? 'error' : 'warning';
}

function PermissionCheckRow({ check }: { check: ReadinessCheck }) {
  const { t } = useTranslation();
  const title = t(`readiness.checks.${check.name}.${check.status}`);
  if (check.status === 'granted') return <CheckRow tone="success" title={title} />;
  return (
    <CheckRow
      tone={getFailureTone(check)}
      title={title}
      explanation={t(`readiness.checks.${check.name}.explanation`)}
    >
      <CheckActionButton check={check} />
    </CheckRow>
  );
}

export function ReadinessChecklist({ permissionState }: { permissionState: PermissionState }) {
  return (
    <Card>
      {listReadinessChecks(permissionState).map((check) => (
        <PermissionCheckRow key={check.name} check={check} />
      ))}
      {canTrackLocation(permissionState) && <GpsCheckRow />}
    </Card>
  );
}
