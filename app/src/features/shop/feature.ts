import { MEMBERS, STAFF } from '@grocer/core/team/roles';
import CircleUser from 'lucide-react-native/icons/circle-user';
import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import Info from 'lucide-react-native/icons/info';
import QrCode from 'lucide-react-native/icons/qr-code';
import Repeat from 'lucide-react-native/icons/repeat';
import Search from 'lucide-react-native/icons/search';
import type { Feature } from '../../navigation/routes';
import type { BrowseParams } from './BrowseScreen';
import type { SearchParams } from './SearchScreen';

declare module '../../navigation/routes' {
  interface TabParams {
    ShopHome: undefined;
    ShopSearch: SearchParams | undefined;
    GuestSignIn: undefined;
  }
  interface ScreenParams {
    Browse: BrowseParams | undefined;
    ShopCategories: undefined;
    /** `store` is the store code, which lets the URL open for someone who is not signed in. */
    ShopProduct: { productId: string; store?: string };
    BestSellers: undefined;
    BuyAgain: undefined;
    Favourites: undefined;
    AboutShop: undefined;
    ShareShop: undefined;
  }
}

const EVERY_SHOPPER = { roles: MEMBERS, guestAccess: 'allowed' } as const;

export const shop: Feature = {
  tabs: [
    {
      ...EVERY_SHOPPER,
      name: 'ShopHome',
      title: 'Home',
      path: 'shop',
      workspace: 'shop',
      position: 1,
      icon: House,
      load: async () => (await import('./HomeScreen')).HomeScreen,
    },
    {
      ...EVERY_SHOPPER,
      name: 'ShopSearch',
      title: 'Search',
      path: 'shop/search',
      workspace: 'shop',
      position: 2,
      icon: Search,
      load: async () => (await import('./SearchScreen')).SearchScreen,
    },
    {
      name: 'GuestSignIn',
      title: 'Account',
      path: 'shop/sign-in',
      workspace: 'shop',
      position: 5,
      guestAccess: 'only',
      icon: CircleUser,
      load: async () => (await import('./GuestSignInScreen')).GuestSignInScreen,
    },
  ],
  screens: [
    {
      ...EVERY_SHOPPER,
      name: 'Browse',
      title: 'Products',
      path: 'shop/products',
      load: async () => (await import('./BrowseScreen')).BrowseScreen,
    },
    {
      ...EVERY_SHOPPER,
      name: 'ShopCategories',
      title: 'Categories',
      path: 'shop/categories',
      load: async () => (await import('./CategoriesScreen')).CategoriesScreen,
    },
    {
      ...EVERY_SHOPPER,
      name: 'ShopProduct',
      title: 'Product',
      path: 'shop/products/:productId',
      load: async () => (await import('./ProductScreen')).ProductScreen,
    },
    {
      ...EVERY_SHOPPER,
      name: 'BestSellers',
      title: 'Best sellers',
      path: 'shop/best-sellers',
      load: async () => (await import('./CollectionScreens')).BestSellersScreen,
    },
    {
      name: 'BuyAgain',
      title: 'Buy again',
      path: 'shop/buy-again',
      roles: MEMBERS,
      menu: { workspace: 'shop', section: 'You', icon: Repeat, hint: 'What you order most often' },
      load: async () => (await import('./CollectionScreens')).BuyAgainScreen,
    },
    {
      name: 'Favourites',
      title: 'Favourites',
      path: 'shop/favourites',
      roles: MEMBERS,
      menu: { workspace: 'shop', section: 'You', icon: Heart, hint: 'The products you saved' },
      load: async () => (await import('./CollectionScreens')).FavouritesScreen,
    },
    {
      ...EVERY_SHOPPER,
      name: 'AboutShop',
      title: 'About the shop',
      path: 'shop/about',
      parentTabs: ['ShopHome'],
      menu: { workspace: 'shop', section: 'Store', icon: Info, hint: 'Contact, terms and privacy' },
      load: async () => (await import('./AboutShopScreen')).AboutShopScreen,
    },
    {
      name: 'ShareShop',
      title: 'Share your shop',
      path: 'share',
      roles: STAFF,
      menu: {
        workspace: 'manage',
        section: 'Store',
        icon: QrCode,
        hint: 'Your link, and a QR code to print',
      },
      load: async () => (await import('./ShareShopScreen')).ShareShopScreen,
    },
  ],
};
