import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { StartOptions } from '@/src/guidance/session/session';
import { getGpsSignal, type GpsSignal } from '@/src/guidance/view/gpsSignal';
import { i18n } from '@/src/i18n';
import type { Plan } from '@/src/plan/plan';
import type { Route } from '@/src/route/route';
import type { PermissionState } from '@/src/services/permissions';
import type { GuidanceState } from '@/src/store/guidanceStore';

import { useForegroundStore } from './useForegroundStore';
import { useNowMs } from './useNowMs';
import { useRuntime } from './useRuntime';
import { useSingleFlightMutation } from './useSingleFlightMutation';

export function useGuidanceState<Slice>(select: (state: GuidanceState) => Slice): Slice {
  return useForegroundStore(useRuntime().guidance.state, select);
}

export function useIsGuiding(planId: string): boolean {
  return useGuidanceState(({ active }) => active?.plan.id === planId);
}

/** Null until first read. */
export function usePermissionState(): PermissionState | null {
  return useForegroundStore(
    useRuntime().guidance.locationManager.state,
    (state) => state.permissionState,
  );
}

export function useGpsSignal(): GpsSignal {
  const { locationManager } = useRuntime().guidance;
  const reception = useForegroundStore(locationManager.state, (state) => state.reception);
  return getGpsSignal(reception, useNowMs());
}

/** Asks for location and notifications, and runs the GPS while the caller is mounted. */
export function useLocationPreview(): void {
  const { locationManager } = useRuntime().guidance;
  const { mutate: requestPermissions } = useMutation({
    mutationFn: locationManager.requestUndeterminedPermissions,
    meta: { errorMessage: i18n.t('readiness.requestFailed') },
  });

  useEffect(() => {
    requestPermissions(['foregroundLocation', 'notifications']);
    return locationManager.startPreview();
  }, [locationManager, requestPermissions]);
}

export function useRequestPermission() {
  return useMutation({
    mutationFn: useRuntime().guidance.locationManager.requestPermission,
    meta: { errorMessage: i18n.t('readiness.requestFailed') },
  });
}

export function useStartSession(plan: Plan, route: Route) {
  const { guidance } = useRuntime();
  return useSingleFlightMutation({
    async mutationFn(options: StartOptions) {
      // Requested last, once its explanation is on screen: Android answers it in the Settings app.
      await guidance.locationManager.requestUndeterminedPermissions(['backgroundLocation']);
      await guidance.startSession(plan, route, options);
    },
    meta: { errorMessage: i18n.t('readiness.startFailed') },
  });
}
