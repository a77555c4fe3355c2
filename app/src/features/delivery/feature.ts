import { OWNERS } from '@grocer/core/team/roles';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import MapIcon from 'lucide-react-native/icons/map';
import type { Feature } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface ScreenParams {
    DeliveryZones: undefined;
    NewZone: { branchId?: string } | undefined;
    ImportZones: undefined;
    EditZone: { zoneId: string };
    DeliverySlots: { branchId?: string } | undefined;
    Closures: undefined;
  }
}

export const delivery: Feature = {
  screens: [
    {
      name: 'DeliveryZones',
      title: 'Delivery zones',
      path: 'delivery/zones',
      roles: OWNERS,
      menu: {
        workspace: 'manage',
        section: 'Delivery',
        icon: MapIcon,
        hint: 'Where you deliver, and the fee',
      },
      load: async () => (await import('./zones/ZonesScreen')).ZonesScreen,
    },
    {
      name: 'NewZone',
      title: 'New zone',
      path: 'delivery/zones/new',
      roles: OWNERS,
      load: async () => (await import('./zones/ZoneScreen')).ZoneScreen,
    },
    {
      name: 'ImportZones',
      title: 'Import zones',
      path: 'delivery/zones/import',
      roles: OWNERS,
      load: async () => (await import('./zones/ImportZonesScreen')).ImportZonesScreen,
    },
    {
      name: 'EditZone',
      title: 'Zone',
      path: 'delivery/zones/:zoneId',
      roles: OWNERS,
      load: async () => (await import('./zones/ZoneScreen')).ZoneScreen,
    },
    {
      name: 'DeliverySlots',
      title: 'Delivery slots',
      path: 'delivery/slots',
      roles: OWNERS,
      menu: {
        workspace: 'manage',
        section: 'Delivery',
        icon: CalendarClock,
        hint: 'Weekly times, capacity and cut-off',
      },
      load: async () => (await import('./slots/SlotsScreen')).SlotsScreen,
    },
    {
      name: 'Closures',
      title: 'Holidays and busy days',
      path: 'delivery/closures',
      roles: OWNERS,
      menu: {
        workspace: 'manage',
        section: 'Delivery',
        icon: CalendarOff,
        hint: "Close, or change one day's capacity",
      },
      load: async () => (await import('./closures/ClosuresScreen')).ClosuresScreen,
    },
  ],
};
