import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { HistoryScreen } from '@/app/screens/HistoryScreen';
import { PlansScreen } from '@/app/screens/PlansScreen';
import { SettingsScreen } from '@/app/screens/SettingsScreen';
import { useOpenedFiles } from '@/hooks/useIncomingFiles';

import type { HomeTabParams, ScreenProps } from './routes';
import { createTabOptions, useTabBarOptions } from './tabOptions';

const Tabs = createBottomTabNavigator<HomeTabParams>();

export function HomeTabs({ navigation }: ScreenProps<'Home'>) {
  const { t } = useTranslation();
  const tabBarOptions = useTabBarOptions();
  useOpenedFiles(() => navigation.navigate('Import'));

  return (
    <Tabs.Navigator screenOptions={tabBarOptions}>
      <Tabs.Screen
        name="Plans"
        component={PlansScreen}
        options={createTabOptions(t('plans.title'), 'map')}
      />
      <Tabs.Screen
        name="History"
        component={HistoryScreen}
        options={createTabOptions(t('history.title'), 'time')}
      />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions(t('settings.title'), 'settings')}
      />
    </Tabs.Navigator>
  );
}
