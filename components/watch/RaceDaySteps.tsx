import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconAvatar } from '@/components/ui/IconAvatar';
import { LabelStack } from '@/components/ui/LabelStack';
import { Row } from '@/components/ui/Row';

const STEPS = [
  { name: 'open', icon: 'play' },
  { name: 'record', icon: 'fitness' },
] as const;

/** How to start an installed plan on the watch. */
export function RaceDaySteps() {
  const { t } = useTranslation();
  return (
    <Card>
      {STEPS.map(({ name, icon }) => (
        <Row key={name} style={styles.step}>
          <IconAvatar icon={icon} />
          <LabelStack
            title={t(`watch.raceDay.${name}.title`)}
            description={t(`watch.raceDay.${name}.description`)}
          />
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { gap: 12 },
});
