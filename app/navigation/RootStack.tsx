import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { ClimbsScreen } from '@/app/screens/ClimbsScreen';
import { CueEditorScreen } from '@/app/screens/CueEditorScreen';
import { ExportScreen } from '@/app/screens/ExportScreen';
import { FuelScreen } from '@/app/screens/FuelScreen';
import { GoalScreen } from '@/app/screens/GoalScreen';
import { GuidanceScreen } from '@/app/screens/GuidanceScreen';
import { HistoryEntryScreen } from '@/app/screens/HistoryEntryScreen';
import { ImportScreen } from '@/app/screens/ImportScreen';
import { MetricAlertScreen } from '@/app/screens/MetricAlertScreen';
import { PresetsScreen } from '@/app/screens/PresetsScreen';
import { PrivacyScreen } from '@/app/screens/PrivacyScreen';
import { ReadinessScreen } from '@/app/screens/ReadinessScreen';
import { RehearsalScreen } from '@/app/screens/RehearsalScreen';
import { ReplaceRouteScreen } from '@/app/screens/ReplaceRouteScreen';
import { SendToWatchScreen } from '@/app/screens/SendToWatchScreen';
import { SeriesScreen } from '@/app/screens/SeriesScreen';
import { WaypointsScreen } from '@/app/screens/WaypointsScreen';
import { ToastHost } from '@/components/ui/ToastHost';

import { HomeTabs } from './HomeTabs';
import { PlanEditorTabs } from './PlanEditorTabs';
import type { RootStackParams } from './routes';

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootStack() {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => (
        <>
          {children}
          <ToastHost />
        </>
      )}
    >
      <Stack.Screen name="Home" component={HomeTabs} />
      <Stack.Screen name="PlanEditor" component={PlanEditorTabs} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="Goal" component={GoalScreen} />
      <Stack.Screen name="Series" component={SeriesScreen} />
      <Stack.Screen name="Waypoints" component={WaypointsScreen} />
      <Stack.Screen name="Climbs" component={ClimbsScreen} />
      <Stack.Screen name="Fuel" component={FuelScreen} />
      <Stack.Screen name="Rehearsal" component={RehearsalScreen} />
      <Stack.Screen name="MetricAlert" component={MetricAlertScreen} />
      <Stack.Screen name="SendToWatch" component={SendToWatchScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="ReplaceRoute" component={ReplaceRouteScreen} />
      <Stack.Screen name="Readiness" component={ReadinessScreen} />
      <Stack.Screen name="HistoryEntry" component={HistoryEntryScreen} />
      <Stack.Screen name="Presets" component={PresetsScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen
        name="CueEditor"
        component={CueEditorScreen}
        options={{ animation: 'fade', gestureEnabled: false }}
      />
      <Stack.Screen
        name="Guidance"
        component={GuidanceScreen}
        // Pushed, not presented: iOS would show every screen opened above a modal as a sheet.
        options={{ animation: 'slide_from_bottom', gestureEnabled: false }}
      />
    </Stack.Navigator>
  );
}
