import type { NavigationState, PartialState } from '@react-navigation/native';
import type { Destinations } from './destinations';
import type { ScreenDefinition, TabDefinition } from './routes';

type State = PartialState<NavigationState>;

/** For a `state` parsed from a URL. Selects the tab beneath its screen, which the rail marks and Back opens. */
export function selectParentTab(state: State, { tabs, screens }: Destinations): State {
  const [tabsRoute, screenRoute] = state.routes;
  const screen = screens.find(({ name }) => name === screenRoute?.name);
  const tab = screen && findParentTab(screen, tabs);
  if (!tabsRoute || !screenRoute || !tab) return state;
  return { ...state, routes: [{ ...tabsRoute, state: { routes: [{ name: tab.name }] } }, screenRoute] };
}

function findParentTab(
  { parentTabs, menu, path }: ScreenDefinition,
  tabs: TabDefinition[],
): TabDefinition | undefined {
  const findMenuTab = (workspace = tabs[0]?.workspace): TabDefinition | undefined =>
    tabs.findLast((tab) => tab.workspace === workspace);

  if (parentTabs) return tabs.find(({ name }) => parentTabs.includes(name));
  if (menu) return findMenuTab(menu.workspace);
  // The last match has the longest path, because a workspace's first tab is at its root.
  return tabs.findLast((tab) => path.startsWith(`${tab.path}/`)) ?? findMenuTab();
}
