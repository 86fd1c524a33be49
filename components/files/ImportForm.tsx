import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivityPicker } from '@/components/plan/ActivityPicker';
import { PlanNameField } from '@/components/plan/PlanNameField';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import { WaypointChecklist } from '@/components/waypoints/WaypointChecklist';
import { useImportPlan } from '@/hooks/useImportPlan';
import { useWaypointSelection } from '@/hooks/useWaypointSelection';
import { decodePlanExtension } from '@/src/export/gpx/planExtension';
import { suggestActivity, suggestPlanName } from '@/src/plan/import/suggestions';
import { planNameSchema } from '@/src/plan/plan';
import type { GpxFile } from '@/src/route/gpx/readGpxFile';

import { PlanExtensionNotice } from './PlanExtensionNotice';
import { RoutePreview } from './RoutePreview';

interface ImportFormProps {
  file: GpxFile;
  onSaved: (planId: string) => void;
}

export function ImportForm({ file, onSaved }: ImportFormProps) {
  const { t } = useTranslation();
  const [extension] = useState(() => decodePlanExtension(file.planExtension, file.route));
  const portablePlan = extension.status === 'readable' ? extension.value : null;
  const defaults = portablePlan ?? { name: suggestPlanName(file), activity: suggestActivity(file) };

  const [nameText, setNameText] = useState(defaults.name);
  const [activity, setActivity] = useState(defaults.activity);
  // The waypoints of a Cueline export are its cues, which the extension already restores.
  const selection = useWaypointSelection(file.route, portablePlan ? [] : file.waypoints);
  const {
    mutate: savePlan,
    isPending: isSaving,
    data: savedPlan,
  } = useImportPlan(file, portablePlan);
  const { success: isNameValid, data: name } = planNameSchema.safeParse(nameText);
  const isDirty = nameText !== defaults.name || activity !== defaults.activity || selection.isDirty;

  function submitForm() {
    if (isNameValid) savePlan({ name, activity, waypointCues: selection.createCues() });
  }

  return (
    <>
      <WaypointChecklist
        selection={selection}
        header={
          <>
            <PlanExtensionNotice status={extension.status} />
            <RoutePreview document={file} cues={portablePlan?.cues ?? selection.pins} />
            <PlanNameField value={nameText} onChangeText={setNameText} />
            <ActivityPicker value={activity} onChange={setActivity} />
          </>
        }
      />
      <Footer>
        <Button
          label={t('common.save')}
          variant="filled"
          isDisabled={!isNameValid}
          isBusy={isSaving}
          onPress={submitForm}
        />
      </Footer>
      <UnsavedChangesGuard
        hasUnsavedChanges={isDirty}
        isSaved={savedPlan !== undefined}
        onLeave={() => savedPlan && onSaved(savedPlan.id)}
      />
    </>
  );
}
