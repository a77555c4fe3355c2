import type { Role } from '@grocer/core/team/roles';
import { requiredContext } from '../required-context';
import type { Feature, ScreenDefinition, TabDefinition } from './routes';
import { WORKSPACES } from './workspaces';

/** Where the signed-in person may go. */
export interface Destinations {
  tabs: TabDefinition[];
  screens: ScreenDefinition[];
}

export const [DestinationsContext, useDestinations] = requiredContext<Destinations>('destinations');

export function destinationsFor(features: Feature[], role: Role | undefined): Destinations {
  const allowed = ({ roles }: { roles?: readonly Role[] }): boolean =>
    !roles || (role !== undefined && roles.includes(role));
  const tabs = features.flatMap((feature) => feature.tabs ?? []).sort((a, b) => a.position - b.position);
  return {
    tabs: WORKSPACES.filter(allowed).flatMap(({ name }) =>
      tabs.filter((tab) => tab.workspace === name && allowed(tab)),
    ),
    screens: features.flatMap((feature) => feature.screens ?? []).filter(allowed),
  };
}
