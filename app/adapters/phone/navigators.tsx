import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import type { Navigators, StackNavigatorProps, TabNavigatorProps } from '../../src/ports/navigators';
import { useTheme } from '../../src/ui/theme';

const NativeStack = createNativeStackNavigator();
const BottomTabs = createBottomTabNavigator();

function StackNavigator(props: StackNavigatorProps): ReactElement {
  const statusBarStyle = useTheme().dark ? 'light' : 'dark';
  return <NativeStack.Navigator {...props} screenOptions={{ headerShown: false, statusBarStyle }} />;
}

function TabNavigator(props: TabNavigatorProps): ReactElement {
  return <BottomTabs.Navigator {...props} screenOptions={{ headerShown: false }} />;
}

export const phoneNavigators: Navigators = {
  Pages: { Navigator: StackNavigator, Screen: NativeStack.Screen },
  Tab: { Navigator: TabNavigator, Screen: BottomTabs.Screen },
};
