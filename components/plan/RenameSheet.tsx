import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Sheet } from '@/components/ui/Sheet';
import { useEditPlan } from '@/hooks/usePlans';
import { type Plan, planNameSchema } from '@/src/plan/plan';

import { PlanNameField } from './PlanNameField';

export function RenameSheet({ plan, onClose }: { plan: Plan; onClose: () => void }) {
  const { t } = useTranslation();
  const editPlan = useEditPlan(plan.id);
  const [text, setText] = useState(plan.name);
  const { success: isValid, data: name } = planNameSchema.safeParse(text);

  function saveName() {
    if (name === plan.name) onClose();
    else if (isValid) editPlan.mutate((current) => ({ ...current, name }), { onSuccess: onClose });
  }

  return (
    <Sheet title={t('planEditor.rename')} hasUnsavedChanges={text !== plan.name} onClose={onClose}>
      <ScrollContent>
        <PlanNameField
          value={text}
          onChangeText={setText}
          onSubmitEditing={saveName}

          autoFocus
          selectTextOnFocus
        />
      </ScrollContent>
      <Footer>
        <Button
          label={t('common.save')}
          variant="filled"
          isDisabled={!isValid}
          isBusy={editPlan.isPending}
          onPress={saveName}
        />
      </Footer>
    </Sheet>
  );
}
