import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { ListRow } from '@/components/ui/ListRow';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useSettings';
import { getRemainingCueCapacity } from '@/src/plan/cueEdits';
import type { Plan } from '@/src/plan/plan';
import { describeHeading, describePasses, describePlannedTime } from '@/src/plan/positionText';
import type { Route } from '@/src/route/route';
import { colors } from '@/src/theme';

interface PassSheetProps {
  plan: Plan;
  route: Route;
  distancesM: number[];
  onSelect: (distancesM: number[]) => void;
  onClose: () => void;
}

/** Asks which of the course's passes over one coordinate gets the cue. */
export function PassSheet({ plan, route, distancesM, onSelect, onClose }: PassSheetProps) {
  const { t } = useTranslation();
  const labels = describePasses(route, distancesM, useFormatter());
  const capacity = getRemainingCueCapacity(plan);
  const fitsEveryPass = distancesM.length <= capacity;

  return (
    <Sheet title={t('route.pass.title')} onClose={onClose}>
      <ScrollContent>
        {distancesM.map((distanceM, index) => (
          <ListRow
            key={labels[index]}
            label={labels[index]}
            description={[
              describeHeading(route, distanceM),
              describePlannedTime(plan, route, distanceM),
            ]
              .filter(Boolean)
              .join(' · ')}
            icon="location"
            onPress={() => onSelect([distanceM])}
          />
        ))}
      </ScrollContent>
      <Footer>
        <Button
          label={t('route.pass.every')}
          icon="repeat"
          isDisabled={!fitsEveryPass}
          onPress={() => onSelect(distancesM)}
        />
        <Text variant="caption" color={fitsEveryPass ? colors.muted : colors.warning} isCentered>
          {fitsEveryPass
            ? t('route.pass.everyDescription', { count: distancesM.length })
            : t('route.pass.noRoom', { count: capacity })}
        </Text>
      </Footer>
    </Sheet>
  );
}
