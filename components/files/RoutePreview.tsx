import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ElevationProfile } from '@/components/route/ElevationProfile';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { StatRow } from '@/components/ui/StatRow';
import { useRouteStats } from '@/hooks/useRouteStats';
import { useServices } from '@/hooks/useRuntime';
import { useFormatter } from '@/hooks/useSettings';
import { listImportWarnings } from '@/src/plan/import/warnings';
import { hasElevation } from '@/src/route/elevation';
import type { GpxDocument } from '@/src/route/gpx/parseGpx';
import type { PinnedCue } from '@/src/services/routeMap';
import { spacing } from '@/src/theme';

interface RoutePreviewProps {
  document: GpxDocument;
  cues: readonly PinnedCue[];
}

/** The line, figures and profile of a file that is not yet saved, followed by its warnings. */
export function RoutePreview({ document, cues }: RoutePreviewProps) {
  const { t } = useTranslation();
  const { RouteMapView } = useServices();
  const formatter = useFormatter();
  const { route } = document;
  const stats = [...useRouteStats(route), { label: t('common.cues'), value: String(cues.length) }];

  return (
    <>
      <Card style={styles.card}>
        <View style={styles.map}>
          <RouteMapView route={route} cues={cues} />
        </View>
        <View style={styles.details}>
          <StatRow stats={stats} />
          <ElevationProfile route={route} cues={cues} height={hasElevation(route) ? 120 : 96} />
        </View>
      </Card>
      {listImportWarnings(document, formatter).map((warning) => (
        <Notice key={warning.title} tone="warning" {...warning} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  map: { aspectRatio: 16 / 9 },
  details: {
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingTop: 12,
    paddingBottom: spacing.sm,
  },
});
