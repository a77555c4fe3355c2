import type { Role } from '@grocer/core/team/roles';
import { requiredContext } from '../required-context';
import type { Destination, Feature, ScreenDefinition, TabDefinition } from './routes';
import { WORKSPACES } from './workspaces';

/** The tabs and screens that the current user or guest may open. */
export interface Destinations {
  tabs: TabDefinition[];
  screens: ScreenDefinition[];
}

interface Viewer {
  /** Undefined while no store is open. */
  role: Role | undefined;
  isGuest: boolean;
}

type AccessRule = Pick<Destination, 'roles' | 'guestAccess'>;

export const [DestinationsContext, useDestinations] = requiredContext<Destinations>('destinations');

export function getDestinations(features: Feature[], viewer: Viewer): Destinations {
  const tabs = features.flatMap((feature) => feature.tabs ?? []).sort((a, b) => a.position - b.position);
  return {
    tabs: WORKSPACES.filter((workspace) => hasRole(viewer, workspace)).flatMap(({ name }) =>
      tabs.filter((tab) => tab.workspace === name && canOpen(viewer, tab)),
    ),
    screens: features.flatMap((feature) => feature.screens ?? []).filter((screen) => canOpen(viewer, screen)),
  };
}

function canOpen(viewer: Viewer, rule: AccessRule): boolean {
  if (viewer.isGuest) return rule.guestAccess !== undefined;
  return rule.guestAccess !== 'only' && hasRole(viewer, rule);
}

function hasRole({ role }: Viewer, { roles }: AccessRule): boolean {
  return !roles || (role !== undefined && roles.includes(role));
}
