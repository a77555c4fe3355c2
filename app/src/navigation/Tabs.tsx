import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useIsTablet } from '../ui/theme';
import { useDestinations } from './destinations';
import { MountOnFocus } from './MountOnFocus';
import { NavBar } from './NavBar';
import { ScreenHost } from './ScreenHost';

const Tab = createBottomTabNavigator();

export function Tabs(): ReactElement {
  const isTablet = useIsTablet();
  return (
    <Tab.Navigator
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) =>
        isTablet ? null : (
          <NavBar
            layout="bar"
            activeName={state.routes[state.index]?.name}
            onOpen={(name) => navigation.navigate(name)}
          />
        )
      }
    >
      {useDestinations().tabs.map((tab) => (
        <Tab.Screen key={tab.name} name={tab.name} options={{ title: tab.title }}>
          {({ route }) => (
            <MountOnFocus>
              <ScreenHost definition={tab} params={route.params} />
            </MountOnFocus>
          )}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}
