import { STORE_CODE_LENGTH } from '../stores/api';

const SHOP_LINK = new RegExp(`^[^?#]*/s/([a-z\\d]{${STORE_CODE_LENGTH}})/?(?:[?#]|$)`, 'i');

export function buildShopLink(publicUrl: string, storeCode: string): string {
  return new URL(`/s/${storeCode}`, publicUrl).href;
}

/** Returns the store code in `https://host/s/CODE` or `grocer://s/CODE`, or undefined for any other URL. */
export function parseShopLink(url: string): string | undefined {
  return SHOP_LINK.exec(url)?.[1]?.toUpperCase();
}
