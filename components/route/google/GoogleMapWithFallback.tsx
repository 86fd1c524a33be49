import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/components/ui/layout';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import type { RouteMapProps } from '@/src/services/routeMap';

import { SvgRouteMap } from '../SvgRouteMap';

import { GoogleMap } from './GoogleMap';

/**
 * The SVG map covers Google's until its tiles have loaded. Google reports neither a failed tile nor
 * a refused key, and can hide the line in both cases, so the absence of success is the only signal.
 */
export function GoogleMapWithFallback(props: RouteMapProps) {
  const { size, onLayout } = useLayoutSize();
  const [hasTiles, setHasTiles] = useState(false);
  const isInteractive = hasTiles && props.onTap !== undefined;

  return (
    <View onLayout={onLayout} style={layout.fill}>
      <View
        aria-hidden={!hasTiles}
        style={[StyleSheet.absoluteFill, !isInteractive && styles.inert]}
      >
        {size && <GoogleMap {...props} size={size} onTilesLoaded={() => setHasTiles(true)} />}
      </View>
      {!hasTiles && <SvgRouteMap {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
});
