import { createNavigationContainerRef, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { CueContent } from '@/src/plan/cue';

type PlanParams = { planId: string };

type CueEditorParams = PlanParams &
  (
    | { cueId: string }
    // A new cue, with one distance for each pass that it is placed on.
    | { distancesM: number[]; initialContent?: CueContent }
  );

export type HomeTabParams = {
  Plans: undefined;
  History: undefined;
  Settings: undefined;
};

export type RootStackParams = {
  Home: NavigatorScreenParams<HomeTabParams> | undefined;
  Import: undefined;
  PlanEditor: PlanParams;
  CueEditor: CueEditorParams;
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
