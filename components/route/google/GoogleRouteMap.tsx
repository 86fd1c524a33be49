import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { layout } from '@/components/ui/layout';
import { useSettings, useUpdateSettings } from '@/hooks/useSettings';
import type { RouteMapProps } from '@/src/services/routeMap';
import { spacing } from '@/src/theme';

import { SvgRouteMap } from '../SvgRouteMap';

import { GoogleMapWithFallback } from './GoogleMapWithFallback';

/** The RouteMapView on Google's tiles. With the plain map chosen, Google's view is never mounted. */
export function GoogleRouteMap(props: RouteMapProps) {
  const { t } = useTranslation();
  const { showsMapTiles } = useSettings();
  const { mutate: updateSettings } = useUpdateSettings();

  return (
    <View style={layout.fill}>
      {showsMapTiles ? <GoogleMapWithFallback {...props} /> : <SvgRouteMap {...props} />}
      {props.onTap && (
        <IconButton
          label={t(showsMapTiles ? 'route.map.hideTiles' : 'route.map.showTiles')}
          icon={showsMapTiles ? 'layers' : 'layers-outline'}
          variant="overlay"
          onPress={() => updateSettings({ showsMapTiles: !showsMapTiles })}
          style={styles.toggle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: { position: 'absolute', top: spacing.sm, left: spacing.sm },
});
