import type { ReactNode } from 'react';

import type { RouteCursor } from '@/src/route/cursor';

import { ProfileChart, type ProfileChartProps } from './profile/ProfileChart';
import { ProfileMarker } from './profile/ProfileMarker';
import { ProfileTouchSurface } from './profile/ProfileTouchSurface';

interface InteractiveProfileProps extends Omit<ProfileChartProps, 'children' | 'doneM'> {
  cursor: RouteCursor;
  /** Rides on top of the cursor's line. */
  cursorPin?: ReactNode;
  onTap: (distanceM: number) => void;
}

export function InteractiveProfile({
  cursor,
  cursorPin,
  onTap,
  ...chartProps
}: InteractiveProfileProps) {
  return (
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
  );
}
