import type { NavigationState, PartialState } from '@react-navigation/native';

// React Navigation maps a URL's query to the innermost route only, but a screen with `innerTabs` owns its parameters.

type State = PartialState<NavigationState>;
type Route = State['routes'][number];

/** For a `state` parsed from a URL. `hostNames` are the screens that have `innerTabs`. */
export function moveParamsToHosts(state: State, hostNames: string[]): State {
  return mapHostRoutes(state, hostNames, (host) => ({
    ...setInnerParams(host, undefined),
    params: { ...host.params, ...host.state?.routes[0]?.params },
  }));
}

/** For a `state` that is about to be serialized as a URL. */
export function copyParamsToInnerTabs(state: State, hostNames: string[]): State {
  // `screen` names the inner tab, which is already in the path.
  return mapHostRoutes(state, hostNames, (host) =>
    setInnerParams(host, { ...host.params, screen: undefined }),
  );
}

function setInnerParams(host: Route, params: object | undefined): Route {
  if (!host.state) return host;
  const routes = host.state.routes.map(({ name }) => ({ name, params }));
  return { ...host, state: { ...host.state, routes } };
}

function mapHostRoutes(state: State, hostNames: string[], mapHost: (host: Route) => Route): State {
  const routes = state.routes.map((route) => {
    if (hostNames.includes(route.name)) return mapHost(route);
    return route.state ? { ...route, state: mapHostRoutes(route.state, hostNames, mapHost) } : route;
  });
  return { ...state, routes };
}
