import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { PlanMapScreen } from '@/app/screens/PlanMapScreen';
import { TimelineScreen } from '@/app/screens/TimelineScreen';
import { PlanLoader } from '@/components/plan/PlanLoader';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

import type { ScreenProps } from './routes';
import { createTabOptions, useTabBarOptions } from './tabOptions';

const Tabs = createBottomTabNavigator<{ Map: undefined; Timeline: undefined }>();

export function PlanEditorTabs({ route: { params } }: ScreenProps<'PlanEditor'>) {
  const { t } = useTranslation();
  const tabBarOptions = useTabBarOptions();

  return (
    <PlanLoader planId={params.planId}>
      {(loadedPlan) => (
        <Tabs.Navigator
          backBehavior="none"
          screenOptions={tabBarOptions}
          screenLayout={({ children }) => (
            <Screen isFullWidth>
              <Header title={loadedPlan.plan.name} />
              {children}
            </Screen>
          )}
        >
          <Tabs.Screen name="Map" options={createTabOptions(t('planEditor.mapTab'), 'map')}>
            {() => <PlanMapScreen {...loadedPlan} />}
          </Tabs.Screen>
          <Tabs.Screen
            name="Timeline"
            options={createTabOptions(
              t('planEditor.cuesTab', { count: loadedPlan.plan.cues.length }),
              'list',
            )}
          >
            {() => <TimelineScreen {...loadedPlan} />}
          </Tabs.Screen>
        </Tabs.Navigator>
      )}
    </PlanLoader>
  );
}
