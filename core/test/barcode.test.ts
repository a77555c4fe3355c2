import { expect, test } from 'vitest';
import { normalizeBarcode } from '../src/catalog/barcode';

test.for(['036000291452', '0036000291452', '00036000291452', '36000291452', '0 36000 29145 2'])(
  '%s is the same GTIN',
  (barcode) => {
    expect(normalizeBarcode(barcode)).toBe('00036000291452');
  },
);

test.for([
  ['04252614', '042100005264'],
  ['01234531', '012300000451'],
  ['01234543', '012340000053'],
  ['01234565', '012345000065'],
])('UPC-E %s equals UPC-A %s', ([upcE, upcA]) => {
  expect(normalizeBarcode(upcE)).toBe(`00${upcA}`);
});

test('EAN-8 is padded', () => {
  expect(normalizeBarcode('96385074')).toBe('00000096385074');
});

test.for(['4011', '0017', '036000291453'])('%s is not a GTIN, and is left unchanged', (code) => {
  expect(normalizeBarcode(code)).toBe(code);
});

test("a shop's own code ignores letter case", () => {
  expect(normalizeBarcode('deli-12')).toBe(normalizeBarcode('DELI-12'));
});
