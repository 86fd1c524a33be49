import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { LabelStack } from '@/components/ui/LabelStack';
import { Row } from '@/components/ui/Row';
import { StatRow } from '@/components/ui/StatRow';
import { useFormatter } from '@/hooks/useSettings';
import type { Schedule } from '@/src/plan/pacing/schedule';
import { formatGrade } from '@/src/plan/units/format';
import type { Climb } from '@/src/route/climbs';
import type { Route } from '@/src/route/route';

import { ClimbThumbnail } from './ClimbThumbnail';

interface ClimbCardProps {
  name: string;
  climb: Climb;
  route: Route;
  schedule: Schedule | null;
  /** Actions, shown below the figures. */
  children: ReactNode;
}

export function ClimbCard({ name, climb, route, schedule, children }: ClimbCardProps) {
  const { t } = useTranslation();
  const { formatDistance, formatDuration, formatLength } = useFormatter();
  const top = t('climbs.top', { elevation: formatLength(climb.topElevationM) });
  const duration =
    schedule &&
    t('climbs.duration', {
      duration: formatDuration(schedule.getMovingTimeBetween(climb.fromM, climb.toM)),
    });

  return (
    <Card role="group" aria-label={name} style={styles.card}>
      <Row>
        <LabelStack title={name} description={duration ? `${top} · ${duration}` : top} />
        <ClimbThumbnail route={route} climb={climb} />
      </Row>
      <StatRow
        stats={[
          { label: t('climbs.start'), value: formatDistance(climb.fromM) },
          { label: t('climbs.length'), value: formatDistance(climb.lengthM) },
          { label: t('climbs.gain'), value: formatLength(climb.gainM) },
          { label: t('climbs.grade'), value: formatGrade(climb.grade) },
        ]}
      />
      <Row style={styles.actions}>{children}</Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: 12 },
  actions: { flexWrap: 'wrap' },
});
