import { expect, test } from 'vitest';
import { buildProductLink, buildShopLink, parseShopLink } from '../src/shop/shop-link';

test.for([
  buildShopLink('https://shop.example/', 'AB12CD'),
  'https://shop.example/s/ab12cd/',
  'https://shop.example/s/AB12CD?utm_source=poster',
  'grocer://s/AB12CD',
])('parseShopLink reads the code in %s', (url) => {
  expect(parseShopLink(url)).toEqual({ storeCode: 'AB12CD' });
});

const productId = '0193a1f0-7c2e-7b11-8a55-3f1c2d4e5f60';

test.for([
  buildProductLink('https://shop.example', { storeCode: 'AB12CD', productId }),
  `https://shop.example/shop/products/${productId}?utm_source=chat&store=ab12cd`,
  `grocer://shop/products/${productId}?store=AB12CD`,
])('parseShopLink reads the code and the product in %s', (url) => {
  expect(parseShopLink(url)).toEqual({ storeCode: 'AB12CD', productId });
});

test.for([
  'https://shop.example/orders/AB12CD',
  'https://shop.example/shop/search?q=/s/AB12CD',
  'grocer://s/AB12CDE',
])('parseShopLink ignores %s', (url) => {
  expect(parseShopLink(url)).toBeUndefined();
});
