import type {
  NavigationHelpers,
  NavigationState,
  ParamListBase,
  RouteConfig,
} from '@react-navigation/native';
import type { ComponentType, ReactElement, ReactNode } from 'react';

type ScreenProps = RouteConfig<ParamListBase, string, NavigationState, { title?: string }, {}, unknown>;

interface NavigatorState {
  state: NavigationState;
  navigation: { navigate: NavigationHelpers<ParamListBase>['navigate'] };
}

export interface StackNavigatorProps {
  /** Wraps the stack's screens, which it gets as `children`. */
  layout: (props: NavigatorState & { children: ReactNode }) => ReactElement;
  children: ReactNode;
}

export interface TabNavigatorProps {
  backBehavior: 'fullHistory';
  /** Rendered below the tabs' screens. */
  tabBar: (props: NavigatorState) => ReactNode;
  children: ReactNode;
}

/** React Navigation navigators. They draw no header, and keep unfocused screens mounted. */
export interface Navigators {
  Pages: { Navigator: ComponentType<StackNavigatorProps>; Screen: ComponentType<ScreenProps> };
  Tab: { Navigator: ComponentType<TabNavigatorProps>; Screen: ComponentType<ScreenProps> };
}
