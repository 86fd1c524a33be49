import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ElevationProfile } from '@/components/route/ElevationProfile';
import { StatRow } from '@/components/ui/StatRow';
import { useFormatter } from '@/hooks/useSettings';
import type { Cue } from '@/src/plan/cue';
import { formatGrade } from '@/src/plan/units/format';
import type { Climb } from '@/src/route/climbs';
import type { Route } from '@/src/route/route';
import { spacing } from '@/src/theme';

interface ClimbsOverviewProps {
  route: Route;
  cues: readonly Cue[];
  /** Not empty. */
  climbs: readonly Climb[];
}

export function ClimbsOverview({ route, cues, climbs }: ClimbsOverviewProps) {
  const { t } = useTranslation();
  const { formatDistance, formatLength } = useFormatter();
  const getMax = (field: keyof Climb) => Math.max(...climbs.map((climb) => climb[field]));

  return (
    <View style={styles.overview}>
      <StatRow
        stats={[
          { label: t('climbs.count'), value: String(climbs.length) },
          { label: t('climbs.longest'), value: formatDistance(getMax('lengthM')) },
          { label: t('climbs.biggest'), value: formatLength(getMax('gainM')) },
          { label: t('climbs.steepest'), value: formatGrade(getMax('grade')) },
        ]}
      />
      <ElevationProfile route={route} cues={cues} tintedRanges={climbs} height={160} />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.sm, paddingTop: spacing.sm },
});
