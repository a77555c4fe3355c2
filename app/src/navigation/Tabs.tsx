import type { ReactElement } from 'react';
import { usePorts } from '../ports/ports';
import { useIsTablet } from '../ui/theme';
import { useDestinations } from './destinations';
import { NavBar } from './NavBar';
import { ScreenHost } from './ScreenHost';

export function Tabs(): ReactElement {
  const { Tab } = usePorts().navigators;
  const isTablet = useIsTablet();
  return (
    <Tab.Navigator
      backBehavior="fullHistory"
      tabBar={({ state, navigation }) =>
        isTablet ? null : (
          <NavBar layout="bar" activeName={state.routes[state.index]?.name} onOpen={navigation.navigate} />
        )
      }
    >
      {useDestinations().tabs.map((tab) => (
        <Tab.Screen key={tab.name} name={tab.name} options={{ title: tab.title }}>
          {({ route }) => <ScreenHost definition={tab} params={route.params} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}
