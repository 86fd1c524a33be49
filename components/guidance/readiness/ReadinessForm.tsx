import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { TestAlertButton } from '@/components/cue/TestAlertButton';
import { DistanceField } from '@/components/form/DistanceField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Footer } from '@/components/ui/Footer';
import { LabelStack } from '@/components/ui/LabelStack';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useLocationPreview, usePermissionState, useStartSession } from '@/hooks/useGuidance';
import { useFormatter } from '@/hooks/useSettings';
import { useWatchSession } from '@/hooks/useWatch';
import { canTrackLocation } from '@/src/guidance/view/readiness';
import type { Plan } from '@/src/plan/plan';
import { parsePosition } from '@/src/plan/positionText';
import { createOptionalParsedSchema } from '@/src/plan/units/parseResult';
import type { Route } from '@/src/route/route';

import { KeepScreenOnSwitch, SilentSwitch } from '../SessionSwitches';

import { ReadinessChecklist } from './ReadinessChecklist';

interface ReadinessFormProps {
  plan: Plan;
  route: Route;
  onStarted: () => void;
}

export function ReadinessForm({ plan, route, onStarted }: ReadinessFormProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const permissionState = usePermissionState();
  const watchSession = useWatchSession();
  const { mutate: startSession, isPending } = useStartSession(plan, route);
  useLocationPreview();

  const schema = z.object({
    startM: createOptionalParsedSchema((text) => parsePosition(text, route, formatter)).transform(
      (startM) => startM ?? 0,
    ),
    keepsScreenOn: z.boolean(),
    isSilent: z.boolean(),
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { startM: '', keepsScreenOn: false, isSilent: false },
  });
  const { field: screenField } = useController({ control, name: 'keepsScreenOn' });
  const { field: silentField } = useController({ control, name: 'isSilent' });

  return (
    <>
      <ScrollContent>
        {(watchSession || silentField.value) && (
          <Notice
            tone="warning"
            title={t('readiness.watchRunning.title')}
            message={t('readiness.watchRunning.message')}
          >
            <SilentSwitch value={silentField.value} onValueChange={silentField.onChange} />
          </Notice>
        )}
        {permissionState && <ReadinessChecklist permissionState={permissionState} />}
        <Card>
          <Row>
            <LabelStack
              title={t('readiness.alerts.title')}
              description={t('readiness.alerts.message')}
            />
          </Row>
          <TestAlertButton />
        </Card>
        <Card>
          <DistanceField
            control={control}
            name="startM"
            label={t('readiness.startFrom')}
            placeholder="0"
            hint={t('readiness.startFromHint')}
          />
          <KeepScreenOnSwitch value={screenField.value} onValueChange={screenField.onChange} />
        </Card>
      </ScrollContent>
      <Footer>
        <Button
          label={t('readiness.start')}
          icon="play"
          variant="filled"
          isDisabled={!permissionState || !canTrackLocation(permissionState)}
          isBusy={isPending}
          onPress={handleSubmit((options) => startSession(options, { onSuccess: onStarted }))}
        />
      </Footer>
    </>
  );
}
