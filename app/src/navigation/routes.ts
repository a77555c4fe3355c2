import type { Role } from '@grocer/core/team/roles';
import type { LucideIcon } from 'lucide-react-native';
import type { ComponentType } from 'react';

/** Each feature's `feature.ts` adds its tabs here, with their parameters. */
export interface TabParams {}

/** Each feature's `feature.ts` adds its other screens here, with their parameters. */
export interface ScreenParams {}

/** The three jobs that the app does, each with its own tabs. */
export type Workspace = 'manage' | 'ride' | 'shop';

export const MENU_SECTIONS = [
  'You',
  'Daily work',
  'Catalog',
  'Delivery',
  'Money',
  'Store',
  'Advanced',
] as const;

export interface MenuEntry {
  workspace: Workspace;
  section: (typeof MENU_SECTIONS)[number];
  icon: LucideIcon;
  hint: string;
}

export interface Destination<Name extends string = string, Params = never> {
  name: Name;
  title: string;
  /** Its address on the web and in links. Parameters that are not in it go in the query. */
  path: string;
  /** The names of its own top tabs, which follow its path in the address. */
  innerTabs?: readonly string[];
  /** Who may open it. Left out, any signed-in user may, even with no store. */
  roles?: readonly Role[];
  /** Whether a guest, who opened a shop link without signing in, may open it. Left out, they may not. */
  guestAccess?: 'allowed' | 'only';
  /** The screen gets its parameters as props. */
  load: () => Promise<ComponentType<Params extends object ? Params : object>>;
}

export type TabDefinition = {
  [Name in keyof TabParams]: Destination<Name, TabParams[Name]> & {
    workspace: Workspace;
    /** Its place in the bar, from 1 to 5. */
    position: number;
    icon: LucideIcon;
    /** A count to show on the icon. */
    useBadge?: () => number | undefined;
  };
}[keyof TabParams];

export type ScreenDefinition = {
  [Name in keyof ScreenParams]: Destination<Name, ScreenParams[Name]> & {
    /** Lists the screen on a workspace's last tab. */
    menu?: MenuEntry;
    /** A link opens the screen above the first of these tabs that the user has. By default, `menu` or `path` decides. */
    parentTabs?: readonly (keyof TabParams)[];
  };
}[keyof ScreenParams];

/** What one folder under `features/` adds to the app. */
export interface Feature {
  tabs?: TabDefinition[];
  screens?: ScreenDefinition[];
  /** Runs for as long as a store is open, whichever screen is in view. */
  Background?: ComponentType;
  /** Rendered below every screen, and above the tab bar. */
  BottomBar?: ComponentType;
}
