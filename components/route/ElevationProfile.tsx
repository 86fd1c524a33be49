import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFollowingCursor } from '@/hooks/useFollowingCursor';
import { useViewport } from '@/hooks/useViewport';
import { getFullRange } from '@/src/route/range';

import { ProfileChart, type ProfileChartProps } from './profile/ProfileChart';
import { ProfileMarker } from './profile/ProfileMarker';

interface ElevationProfileProps extends Pick<ProfileChartProps, 'route' | 'cues' | 'tintedRanges'> {
  height?: number;
  /** The athlete's distance from the start. The curve is dimmed behind it. */
  positionM?: number;
}

/** A picture of the whole course's profile. */
export function ElevationProfile({
  height = 140,
  positionM,
  ...chartProps
}: ElevationProfileProps) {
  const { t } = useTranslation();
  const viewport = useViewport(getFullRange(chartProps.route));
  const cursor = useFollowingCursor(positionM ?? 0);

  return (
    <View accessible role="img" aria-label={t('route.profile.label')}>
      <ProfileChart {...chartProps} viewport={viewport} height={height} doneM={positionM}>
        {(plot) => positionM !== undefined && <ProfileMarker plot={plot} cursor={cursor} />}
      </ProfileChart>
    </View>
  );
}
