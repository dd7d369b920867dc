import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { MapScreen } from '../screens/MapScreen';
import { MyRoutesScreen } from '../screens/MyRoutesScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { StructureSearchScreen } from '../screens/StructureSearchScreen';
import type { TabParams } from './screenParams';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}>
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="MyRoutes" component={MyRoutesScreen} />
      <Tab.Screen name="Structures" component={StructureSearchScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
