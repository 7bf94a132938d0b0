import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { type ReactElement, useContext } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { EventsScreen } from '@/app/tabs/EventsScreen';
import { GuestsScreen } from '@/app/tabs/GuestsScreen';
import { SettingsScreen } from '@/app/tabs/SettingsScreen';
import { ActionBar } from '@/components/ui/ActionBar';
import { BottomDock } from '@/components/ui/BottomDock';
import type { IconName } from '@/components/ui/Icon';
import type { TabParamList } from '@/types/navigation';

const Tab = createBottomTabNavigator<TabParamList>();

const ICON_BY_TAB: Record<keyof TabParamList, IconName> = {
  Events: 'calendar',
  Guests: 'users',
  Settings: 'settings',
};

/** Hidden while the focused screen sets `tabBarStyle` to `{ display: 'none' }`. */
function FloatingTabBar({ state, descriptors, navigation }: BottomTabBarProps): ReactElement {
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const focusedRouteKey = state.routes[state.index]?.key ?? '';
  const tabBarStyle = StyleSheet.flatten(
    descriptors[focusedRouteKey]?.options.tabBarStyle as ViewStyle,
  );
  const isVisible = tabBarStyle?.display !== 'none';
  const items = state.routes.map((route) => ({
    icon: ICON_BY_TAB[route.name as keyof TabParamList],
    label: route.name,
    isSelected: route.key === focusedRouteKey,
    onPress: () => navigation.navigate(route.name),
  }));
  return (
    <BottomDock hasBackdrop={isVisible} onHeightChange={reportHeight}>
      {isVisible && <ActionBar role="tablist" items={items} />}
    </BottomDock>
  );
}

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <FloatingTabBar {...props} />}
    >
      <Tab.Screen name="Events" component={EventsScreen} />
      <Tab.Screen name="Guests" component={GuestsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
