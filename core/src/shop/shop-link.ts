import { STORE_CODE_LENGTH } from '../stores/api';

export interface ShopLink {
  storeCode: string;
  productId?: string;
}

const STORE_CODE = String.raw`([a-z\d]{${STORE_CODE_LENGTH}})`;
const SHOP_LINK = new RegExp(`^[^?#]*/s/${STORE_CODE}/?(?:[?#]|$)`, 'i');
const PRODUCT_LINK = new RegExp(
  String.raw`^[^?#]*/shop/products/([\da-f-]{36})\?(?:[^#]*&)?store=${STORE_CODE}(?:[&#]|$)`,
  'i',
);

export function buildShopLink(publicUrl: string, storeCode: string): string {
  return new URL(`/s/${storeCode}`, publicUrl).href;
}

export function buildProductLink(publicUrl: string, { storeCode, productId }: Required<ShopLink>): string {
  return new URL(`/shop/products/${productId}?store=${storeCode}`, publicUrl).href;
}

/** Reads a link made by either function above, also with the `grocer://` scheme. Any other URL gives undefined. */
export function parseShopLink(url: string): ShopLink | undefined {
  const [, productId, productStoreCode] = PRODUCT_LINK.exec(url) ?? [];
  const storeCode = productStoreCode ?? SHOP_LINK.exec(url)?.[1];
  return storeCode ? { storeCode: storeCode.toUpperCase(), productId } : undefined;
}
