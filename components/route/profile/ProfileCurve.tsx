import { useId } from 'react';
import { ClipPath, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import { buildProfilePaths } from '@/src/route/display/profile';
import { type DistanceRange, getRangeFraction, subtractRanges } from '@/src/route/range';
import { colors } from '@/src/theme';

import type { Plot } from './plot';

const DONE_OPACITY = 0.35;
const TONES = { plain: colors.accent, tinted: colors.warning } as const;

interface ProfileCurveProps {
  plot: Pick<Plot, 'route' | 'elevationRange' | 'height'>;
  /** The distances at the edges of the enclosing Svg, which is `width` wide. */
  range: DistanceRange;
  width: number;
  tintedRanges: readonly DistanceRange[];
  /** The curve is dimmed up to this distance. */
  doneM: number;
}

export function ProfileCurve({ plot, range, width, tintedRanges, doneM }: ProfileCurveProps) {
  const id = useId();
  const { route, elevationRange, height } = plot;
  const { linePath, areaPath } = buildProfilePaths(route, range, elevationRange, { width, height });
  const plainRanges = subtractRanges({ fromM: doneM, toM: route.distanceM }, tintedRanges);

  function buildBandPath({ fromM, toM }: DistanceRange): string {
    const [left, right] = [fromM, toM].map((edgeM) => getRangeFraction(range, edgeM) * width);
    return `M${left} 0H${right}V${height}H${left}Z`;
  }

  const renderCurve = (tone: keyof typeof TONES) => (
    <>
      <Path d={areaPath} fill={`url(#${id}${tone})`} />
      <Path
        d={linePath}
        fill="none"
        stroke={TONES[tone]}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );

  return (
    <>
      <Defs>
        {Object.entries(TONES).map(([tone, color]) => (
          <LinearGradient key={tone} id={id + tone} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={color} stopOpacity={0.42} />
            <Stop offset={1} stopColor={color} stopOpacity={0.03} />
          </LinearGradient>
        ))}
        <ClipPath id={`${id}plainClip`}>
          <Path d={plainRanges.map(buildBandPath).join('')} />
        </ClipPath>
        <ClipPath id={`${id}tintedClip`}>
          <Path d={tintedRanges.map(buildBandPath).join('')} />
        </ClipPath>
      </Defs>
      {doneM > 0 && <G opacity={DONE_OPACITY}>{renderCurve('plain')}</G>}
      <G clipPath={`url(#${id}plainClip)`}>{renderCurve('plain')}</G>
      {tintedRanges.length > 0 && <G clipPath={`url(#${id}tintedClip)`}>{renderCurve('tinted')}</G>}
    </>
  );
}
