import { OWNERS } from '@grocer/core/team/roles';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Palette from 'lucide-react-native/icons/palette';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { Feature } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface ScreenParams {
    StoreSettings: undefined;
    Branding: undefined;
    ShopLayout: undefined;
    EditPolicies: undefined;
    RefundLimit: undefined;
  }
}

const MENU_SECTION = { workspace: 'manage', section: 'Store' } as const;

export const settings: Feature = {
  screens: [
    {
      name: 'StoreSettings',
      title: 'Store settings',
      path: 'settings/store',
      roles: OWNERS,
      menu: { ...MENU_SECTION, icon: Settings, hint: 'Contact details, order steps, time and units' },
      load: async () => (await import('./StoreSettingsScreen')).StoreSettingsScreen,
    },
    {
      name: 'Branding',
      title: 'Branding',
      path: 'settings/branding',
      roles: OWNERS,
      menu: { ...MENU_SECTION, icon: Palette, hint: 'Name, logo and colour' },
      load: async () => (await import('./BrandingScreen')).BrandingScreen,
    },
    {
      name: 'ShopLayout',
      title: 'Shop layout',
      path: 'settings/layout',
      roles: OWNERS,
      menu: { ...MENU_SECTION, icon: LayoutTemplate, hint: 'Home sections, grid or list' },
      load: async () => (await import('./ShopLayoutScreen')).ShopLayoutScreen,
    },
    {
      name: 'EditPolicies',
      title: 'Terms and privacy',
      path: 'settings/policies',
      roles: OWNERS,
      menu: { ...MENU_SECTION, icon: ScrollText, hint: 'What customers read about your shop' },
      load: async () => (await import('./PoliciesScreen')).PoliciesScreen,
    },
    {
      name: 'RefundLimit',
      title: 'Refund limit',
      path: 'settings/refund-limit',
      roles: OWNERS,
      menu: {
        workspace: 'manage',
        section: 'Advanced',
        icon: ShieldCheck,
        hint: 'How much staff can refund without you',
      },
      load: async () => (await import('./RefundLimitScreen')).RefundLimitScreen,
    },
  ],
};
