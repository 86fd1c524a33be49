import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RouteCursor } from '@/src/route/cursor';

import { ProfileChart, type ProfileChartProps } from './profile/ProfileChart';
import { ProfileMarker } from './profile/ProfileMarker';
import { ProfileTouchSurface } from './profile/ProfileTouchSurface';

interface InteractiveProfileProps extends Omit<ProfileChartProps, 'children' | 'doneM'> {
  cursor: RouteCursor;
  /** Rendered above the cursor's line. */
  cursorPin?: ReactNode;
  onTap: (distanceM: number) => void;
}

export function InteractiveProfile({
  cursor,
  cursorPin,
  onTap,
  ...chartProps
}: InteractiveProfileProps) {
  const { t } = useTranslation();
  return (
    <View role="group" aria-label={t('route.profile.groupLabel')}>
      <ProfileChart {...chartProps}>
        {(plot) => (
          <>
            <ProfileTouchSurface plot={plot} cursor={cursor} onTap={onTap} />
            <ProfileMarker plot={plot} cursor={cursor}>
              {cursorPin}
            </ProfileMarker>
          </>
        )}
      </ProfileChart>
    </View>
  );
}
