import {
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type NavigationState,
  type NavigatorScreenParams,
  type ParamListBase,
  type PartialState,
  type PathConfigMap,
} from '@react-navigation/native';
import { consumeInitialUrl } from './deferred-link';
import type { Destinations } from './destinations';
import { copyParamsToInnerTabs, moveParamsToHosts } from './inner-tab-params';
import { selectParentTab } from './parent-tab';
import type { Destination } from './routes';

type Nested = Record<string, NavigatorScreenParams<ParamListBase>>;
type Routes = Record<string, NavigatorScreenParams<Nested>>;

export function createLinkingOptions(
  { tabs, screens }: Destinations,
  serverUrl: string,
): LinkingOptions<Routes> {
  const home: PathConfigMap<Routes> =
    tabs.length > 0 ? { Tabs: { screens: pathsOf(tabs) } } : { Welcome: 'welcome' };
  const hostNames = tabs.filter(({ innerTabs }) => innerTabs).map(({ name }) => name);
  return {
    prefixes: ['grocer://', serverUrl],
    config: { initialRouteName: Object.keys(home)[0], screens: { ...home, ...pathsOf(screens) } },
    getInitialURL: consumeInitialUrl,
    getStateFromPath(path, config) {
      const state = getStateFromPath(path, config);
      return state && selectParentTab(moveParamsToHosts(state, hostNames), { tabs, screens });
    },
    getPathFromState: (state, config) =>
      getPathFromState(copyParamsToInnerTabs(state as PartialState<NavigationState>, hostNames), config),
  };
}

function pathsOf(destinations: Pick<Destination, 'name' | 'path' | 'innerTabs'>[]): PathConfigMap<Nested> {
  return Object.fromEntries(
    destinations.map(({ name, path, innerTabs }) => [
      name,
      innerTabs ? { path, screens: Object.fromEntries(innerTabs.map((tab) => [tab, tab])) } : path,
    ]),
  );
}
