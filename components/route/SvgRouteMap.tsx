import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLayoutSize } from '@/hooks/useLayoutSize';
import type { RouteMapProps } from '@/src/services/routeMap';
import { colors } from '@/src/theme';

import { InteractiveMap } from './map/InteractiveMap';
import { StaticMap } from './map/StaticMap';

/** The RouteMapView that needs no tiles, key or network. */
export function SvgRouteMap(props: RouteMapProps) {
  const { t } = useTranslation();
  const { size, onLayout } = useLayoutSize();
  const MapContent = props.onTap ? InteractiveMap : StaticMap;

  return (
    <View role="group" aria-label={t('route.map.label')} onLayout={onLayout} style={styles.map}>
      {/* The key frames the route at once after a resize, with no animation. */}
      {size && <MapContent key={`${size.width} ${size.height}`} {...props} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden', backgroundColor: colors.map },
});
