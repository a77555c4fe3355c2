import type {
  LinkingOptions,
  NavigatorScreenParams,
  ParamListBase,
  PathConfigMap,
} from '@react-navigation/native';
import type { Destinations } from './destinations';
import type { Destination } from './routes';

type Nested = Record<string, NavigatorScreenParams<ParamListBase>>;
type Routes = Record<string, NavigatorScreenParams<Nested>>;

export function createLinkingOptions(
  { tabs, screens }: Destinations,
  serverUrl: string,
): LinkingOptions<Routes> {
  const home: PathConfigMap<Routes> =
    tabs.length > 0 ? { Tabs: { screens: pathsOf(tabs) } } : { Welcome: 'welcome' };
  return {
    prefixes: ['grocer://', serverUrl],
    config: { initialRouteName: Object.keys(home)[0], screens: { ...home, ...pathsOf(screens) } },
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
