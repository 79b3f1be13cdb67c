import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { CalendarScreen } from '@/app/calendar/CalendarScreen';
import { ClipsScreen } from '@/app/clips/ClipsScreen';
import { PracticeScreen } from '@/app/practice/PracticeScreen';
import { SettingsScreen } from '@/app/settings/SettingsScreen';
import { TitlesScreen } from '@/app/titles/TitlesScreen';

import { FloatingTabBar } from './FloatingTabBar';
import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <FloatingTabBar {...props} />}
    >
      <Tab.Screen name="Practice" component={PracticeScreen} />
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="Titles" component={TitlesScreen} />
      <Tab.Screen name="Clips" component={ClipsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
