import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DistanceField } from '@/components/form/DistanceField';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useRuntime } from '@/hooks/useRuntime';
import { useFormatter } from '@/hooks/useSettings';
import type { ActiveSession } from '@/src/guidance/session/session';
import { parseRelocation } from '@/src/guidance/view/relocation';
import { createParsedSchema } from '@/src/plan/units/parseResult';
import { colors } from '@/src/theme';

import { NearbyPasses } from './NearbyPasses';

export function RelocateSheet({ active, onClose }: { active: ActiveSession; onClose: () => void }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { dispatchAction } = useRuntime().guidance;
  const { route, session } = active;
  // Captured on opening, so that the choices do not move under the athlete's finger.
  const [coordinate] = useState(session.engine.lastFix);
  const schema = z.object({
    distanceM: createParsedSchema((text) => parseRelocation(text, route, coordinate, formatter)),
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { distanceM: '' },
  });

  function relocateTo(distanceM: number) {
    void dispatchAction({ type: 'relocate', distanceM });
    onClose();
  }

  const submitForm = handleSubmit(({ distanceM }) => relocateTo(distanceM));

  return (
    <Sheet title={t('guidance.relocate.title')} onClose={onClose}>
      <ScrollContent>
        <Text color={colors.muted}>{t('guidance.relocate.message')}</Text>
        {coordinate && <NearbyPasses route={route} coordinate={coordinate} onSelect={relocateTo} />}
        <DistanceField
          control={control}
          name="distanceM"
          onSubmitEditing={submitForm}
          label={t('guidance.relocate.field')}
        />
      </ScrollContent>
      <Footer>
        <Button label={t('guidance.relocate.confirm')} variant="filled" onPress={submitForm} />
      </Footer>
    </Sheet>
  );
}
