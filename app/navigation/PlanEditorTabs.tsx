import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { PlanMapScreen } from '@/app/screens/PlanMapScreen';
import { TimelineScreen } from '@/app/screens/TimelineScreen';
import { PlanEditorHeader } from '@/components/plan/PlanEditorHeader';
import { PlanLoader } from '@/components/plan/PlanLoader';
import { Screen } from '@/components/ui/Screen';

import type { ScreenProps } from './routes';
import { createTabOptions, useTabBarOptions } from './tabOptions';

const Tabs = createBottomTabNavigator<{ Map: undefined; Timeline: undefined }>();

export function PlanEditorTabs({ navigation, route: { params } }: ScreenProps<'PlanEditor'>) {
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
              <PlanEditorHeader
                plan={loadedPlan.plan}
                onOpenScreen={(screenName) => navigation.navigate(screenName, params)}
                onDuplicated={(planId) => navigation.replace('PlanEditor', { planId })}
                onDeleted={() => navigation.popTo('Home')}
              />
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
