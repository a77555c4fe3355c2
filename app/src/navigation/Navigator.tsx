import {
  DarkTheme,
  DefaultTheme,
  getFocusedRouteNameFromRoute,
  NavigationContainer,
} from '@react-navigation/native';
import { type ReactElement, use, useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StoreContext } from '../data/current-store';
import { WelcomeScreen } from '../features/stores/WelcomeScreen';
import { usePorts } from '../ports/ports';
import { Row, Stack } from '../ui/Stack';
import { useIsTablet, useTheme } from '../ui/theme';
import { DestinationsContext, getDestinations } from './destinations';
import { features } from './features';
import { getInitialState, type StartScreen } from './initial-state';
import { createLinkingOptions } from './linking';
import { NavBar } from './NavBar';
import { ScreenHost } from './ScreenHost';
import { Tabs } from './Tabs';
import { usePreloadScreens } from './use-preload-screens';

/** Without `startScreen`, the first screen is the one that the URL names. */
export function Navigator({ startScreen }: { startScreen?: StartScreen | undefined }): ReactElement {
  const { serverUrl, navigators } = usePorts();
  const { Pages } = navigators;
  const current = use(StoreContext);
  const { dark, background } = useTheme();
  const isTablet = useIsTablet();
  // Non-zero in landscape, beside a display cutout or Android's navigation buttons.
  const { left: paddingLeft, right: paddingRight } = useSafeAreaInsets();
  const role = current?.role;
  const isGuest = current?.userId === null;
  const destinations = useMemo(() => getDestinations(features, { role, isGuest }), [role, isGuest]);
  const linking = useMemo(() => createLinkingOptions(destinations, serverUrl), [destinations, serverUrl]);
  const base = dark ? DarkTheme : DefaultTheme;
  usePreloadScreens(destinations);

  return (
    <DestinationsContext value={destinations}>
      <NavigationContainer
        initialState={startScreen && getInitialState(current ? startScreen : 'welcome')}
        linking={linking}
        theme={{ ...base, colors: { ...base.colors, background } }}
        documentTitle={{
          formatter: (options) =>
            [options?.title, current?.store.name ?? 'Grocer'].filter(Boolean).join(' · '),
        }}
      >
        <Pages.Navigator
          layout={({ state, navigation, children }) => (
            <Row
              fill
              gap="none"
              align="stretch"
              style={{ paddingLeft, paddingRight, backgroundColor: background }}
            >
              {isTablet && current && (
                <NavBar
                  layout="rail"
                  activeName={state.routes[0] && getFocusedRouteNameFromRoute(state.routes[0])}
                  onOpen={(screen) => navigation.navigate('Tabs', { screen }, { pop: true })}
                />
              )}
              <Stack fill role="main">
                {children}
              </Stack>
            </Row>
          )}
        >
          {current ? (
            <Pages.Screen name="Tabs" component={Tabs} />
          ) : (
            <Pages.Screen name="Welcome" component={WelcomeScreen} />
          )}
          {destinations.screens.map((screen) => (
            <Pages.Screen key={screen.name} name={screen.name} options={{ title: screen.title }}>
              {({ route }) => <ScreenHost definition={screen} params={route.params} />}
            </Pages.Screen>
          ))}
        </Pages.Navigator>
        {current &&
          !isGuest &&
          features.map(({ Background }, index) => Background && <Background key={index} />)}
      </NavigationContainer>
    </DestinationsContext>
  );
}
