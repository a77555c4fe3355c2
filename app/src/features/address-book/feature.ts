import { MEMBERS } from '@grocer/core/team/roles';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { Feature } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface ScreenParams {
    AddressBook: undefined;
  }
}

export const addressBook: Feature = {
  screens: [
    {
      name: 'AddressBook',
      title: 'Addresses',
      path: 'shop/addresses',
      roles: MEMBERS,
      menu: { workspace: 'shop', section: 'You', icon: MapPin, hint: 'Where we deliver, with door notes' },
      load: async () => (await import('./AddressBookScreen')).AddressBookScreen,
    },
  ],
};
