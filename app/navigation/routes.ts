import { createNavigationContainerRef, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { CueTarget } from '@/src/plan/placing';

type PlanParams = { planId: string };

export type HomeTabParams = {
  Plans: undefined;
  History: undefined;
  Settings: undefined;
};

export type RootStackParams = {
  Home: NavigatorScreenParams<HomeTabParams> | undefined;
  Import: undefined;
  PlanEditor: PlanParams;
  CueEditor: PlanParams & CueTarget;
  Goal: PlanParams;
  Series: PlanParams & { seriesId?: string };
  Waypoints: PlanParams;
  Climbs: PlanParams;
  Fuel: PlanParams;
  Rehearsal: PlanParams;
  MetricAlert: PlanParams;
  SendToWatch: PlanParams;
  Export: PlanParams;
  ReplaceRoute: PlanParams;
  Readiness: PlanParams;
  Guidance: undefined;
  HistoryEntry: { entryId: string };
  Presets: undefined;
  Privacy: undefined;
};

export type ScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

export type RootNavigation = ScreenProps<keyof RootStackParams>['navigation'];

export const navigationRef = createNavigationContainerRef<RootStackParams>();
