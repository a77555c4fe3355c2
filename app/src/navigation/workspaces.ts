import { MEMBERS, RIDERS, type Role, STAFF } from '@grocer/core/team/roles';
import type { Workspace } from './routes';

/** In the order of preference: a person starts in the first that their role allows. */
export const WORKSPACES: { name: Workspace; roles: readonly Role[] }[] = [
  { name: 'manage', roles: STAFF },
  { name: 'ride', roles: RIDERS },
  { name: 'shop', roles: MEMBERS },
];
