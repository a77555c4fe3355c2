import { expect, test } from 'vitest';
import { buildShopLink, parseShopLink } from '../src/shop/shop-link';

test.for([
  buildShopLink('https://shop.example/', 'AB12CD'),
  'https://shop.example/s/ab12cd/',
  'https://shop.example/s/AB12CD?utm_source=poster',
  'grocer://s/AB12CD',
])('parseShopLink reads the code in %s', (url) => {
  expect(parseShopLink(url)).toBe('AB12CD');
});

test.for([
  'https://shop.example/orders/AB12CD',
  'https://shop.example/shop/search?q=/s/AB12CD',
  'grocer://s/AB12CDE',
])('parseShopLink ignores %s', (url) => {
  expect(parseShopLink(url)).toBeUndefined();
});
