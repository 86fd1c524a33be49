import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';

import { toScreenPoint } from '@/src/route/display/camera';
import { buildGridPath, buildRoutePath } from '@/src/route/display/mapLine';
import type { MapMarks } from '@/src/route/display/mapMarks';
import type { Size } from '@/src/route/display/path';
import { colors } from '@/src/theme';

import { ARROW_PATH, ROUTE_LINE_WIDTH } from './mapLayout';
import type { Scene } from './scene';

interface MapCanvasProps {
  scene: Scene;
  canvasSize: Size;
  arrows: MapMarks['arrows'];
}

/** The grid, the line and its arrows, drawn once and then moved and scaled as a whole. */
export function MapCanvas({ scene, canvasSize, arrows }: MapCanvasProps) {
  const { route, size } = scene;
  const { drawn, live } = scene.viewport;
  const routePath = buildRoutePath(route, drawn, canvasSize);

  const animatedStyle = useAnimatedStyle(() => {
    const center = toScreenPoint(live.get(), size, drawn);
    return {
      transform: [
        { translateX: center.x - canvasSize.width / 2 },
        { translateY: center.y - canvasSize.height / 2 },
        { scale: drawn.metersPerPixel / live.get().metersPerPixel },
      ],
    };
  });

  return (
    <Animated.View aria-hidden style={[styles.canvas, canvasSize, animatedStyle]}>
      <Svg {...canvasSize}>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={buildGridPath(drawn, canvasSize)} stroke={colors.text} strokeOpacity={0.045} />
          <Path d={routePath} stroke={colors.background} strokeWidth={ROUTE_LINE_WIDTH + 3} />
          <Path d={routePath} stroke={colors.accent} strokeWidth={ROUTE_LINE_WIDTH} />
          {arrows.map(({ distanceM, point, headingDegrees }) => {
            const { x, y } = toScreenPoint(drawn, canvasSize, point);
            return (
              <Path
                key={distanceM}
                d={ARROW_PATH}
                transform={`translate(${x} ${y}) rotate(${headingDegrees})`}
                fill={colors.text}
                stroke={colors.background}
              />
            );
          })}
        </G>
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
