import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useSettings';
import type { Plan } from '@/src/plan/plan';
import { describePlannedTime, describeTerrain } from '@/src/plan/positionText';
import type { Route } from '@/src/route/route';
import { colors } from '@/src/theme';

interface PositionDetailsProps {
  plan: Plan;
  route: Route;
  distanceM: number;
}

export function PositionDetails({ plan, route, distanceM }: PositionDetailsProps) {
  const formatter = useFormatter();
  const plannedTime = describePlannedTime(plan, route, distanceM);
  return (
    <Row accessible style={styles.details}>
      <Text variant="caption" color={colors.muted}>
        {describeTerrain(route, distanceM, formatter)}
      </Text>
      {plannedTime !== null && <Text variant="caption">{plannedTime}</Text>}
    </Row>
  );
}

const styles = StyleSheet.create({
  details: { flexWrap: 'wrap', justifyContent: 'center', rowGap: 0, columnGap: 12 },
});
