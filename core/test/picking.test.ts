import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { DEFAULT_BILLING_SETTINGS } from '../src/billing/settings';
import { priceOrder } from '../src/checkout/price-order';
import { getRequiredScanCount, matchScan } from '../src/picking/match-scan';
import { DEFAULT_SCALE_LABEL_LAYOUT, getLabelWeight, parseScaleLabel } from '../src/picking/scale-label';
import { getAmountWithinTotal } from '../src/picking/substitute-price';
import { isUnlikelyWeight } from '../src/picking/weight';

const layout = { ...DEFAULT_SCALE_LABEL_LAYOUT, enabled: true };
/** Item 04011, 1080 g. */
const WEIGHT_LABEL = '2004011010803';

describe('scale labels', () => {
  test('an EAN-13 label gives its item code and weight', () => {
    expect(parseScaleLabel(WEIGHT_LABEL, layout)).toEqual({
      itemCode: '04011',
      value: 1080,
      valueKind: 'grams',
    });
  });

  test.each([
    ['204011902494', '2'],
    ['0204011902494', '2'],
    ['204011902494', '02'],
  ])('the UPC-A label %s with prefix %s skips its price check digit', (barcode, prefix) => {
    expect(parseScaleLabel(barcode, { ...layout, prefix, valueLength: 4 })).toMatchObject({
      itemCode: '04011',
      value: 249,
    });
  });

  test.each([
    ['a wrong check digit', '2004011010808', layout],
    ['another prefix', WEIGHT_LABEL, { ...layout, prefix: '21' }],
    ['a disabled layout', WEIGHT_LABEL, DEFAULT_SCALE_LABEL_LAYOUT],
  ])('%s gives no label', (_name, barcode, otherLayout) => {
    expect(parseScaleLabel(barcode, otherLayout)).toBeUndefined();
  });

  test.each([
    ['grams', 1080, 'kg', 1.08],
    ['grams', 250, '100 g', 2.5],
    ['grams', 250, 'Kilo', 0.25],
    ['grams', 250, 'litre', undefined],
    ['hundredthsOfPound', 125, 'lbs', 1.25],
    ['price', 162, 'kg', 0.27],
    ['grams', 250, 'bunch', undefined],
  ] as const)(
    '%s of %i for a product sold by the %s is a weight of %s',
    (valueKind, value, unit, expectedWeight) => {
      expect(getLabelWeight({ itemCode: '1', value, valueKind }, { price: 600, unit })).toBe(expectedWeight);
    },
  );
});

describe('scans', () => {
  const milk = { id: 'milk', sku: 'MILK', barcodes: ['0036000291452'] };
  const bananas = { id: 'bananas', sku: '4011', barcodes: [] };
  const createLine = (id, product, item = {}, components = []): any => ({
    product,
    components,
    item: {
      id,
      productId: product.id,
      name: product.id,
      qty: 1,
      unit: 'kg',
      pickedQty: null,
      components,
      ...item,
    },
  });
  const scanBarcode = (lines, barcode, scansByItem = {}) =>
    matchScan(lines, scansByItem, { barcode, layout });
  const bundleLine = createLine('box', { id: 'box', sku: 'BOX', barcodes: [] }, {}, [
    { productId: 'milk', name: 'milk', qty: 2, product: milk },
    { productId: 'bananas', name: 'bananas', qty: 0.5, sellByWeight: true, product: bananas },
  ]);

  test('a barcode matches at any length', () => {
    expect(scanBarcode([createLine('a', milk)], '036000291452').scans).toEqual(['milk']);
  });

  test('a product that is not in the walk is refused', () => {
    expect(() => scanBarcode([createLine('a', milk)], WEIGHT_LABEL)).toThrow('Wrong item');
  });

  test('a product that is already picked is refused', () => {
    expect(() => scanBarcode([createLine('a', milk, { pickedQty: 1 })], 'milk')).toThrow(
      'No more milk is needed.',
    );
  });

  test('a scan goes to the next crate once the first has enough', () => {
    expect(
      scanBarcode([createLine('a', milk), createLine('b', milk)], 'MILK', { a: ['milk'] }).line.item.id,
    ).toBe('b');
  });

  test('a scale label matches by SKU and gives the weight', () => {
    expect(scanBarcode([createLine('a', bananas, { sellByWeight: true })], WEIGHT_LABEL).weight).toBe(1.08);
  });

  test('a bundle needs a scan for each counted component, and one for a weighed component', () => {
    expect(getRequiredScanCount(bundleLine)).toBe(3);
  });

  test('one component of a bundle cannot be scanned in place of another', () => {
    expect(() => scanBarcode([bundleLine], 'MILK', { box: ['milk', 'milk'] })).toThrow('No more milk');
  });
});

test.each([
  [1.08, false],
  [0.8, false],
  [10.8, true],
  [0.108, true],
])('%s for 1 kg ordered is unlikely: %s', (weight, expected) => {
  expect(isUnlikelyWeight({ qty: 1 }, weight)).toBe(expected);
});

test("a substitute's cap is the largest amount whose taxed total is within the replaced total", () => {
  const settings = { ...DEFAULT_BILLING_SETTINGS, pricesIncludeTax: false };
  const getTotal = (price, taxRate) =>
    priceOrder([{ price, qty: 1, sellByWeight: false, taxRate }], null, settings).total;

  fc.assert(
    fc.property(fc.nat(100_000), fc.nat(100_000), (maxTotal, rateThousandths) => {
      const taxRate = rateThousandths / 1000;
      const amount = getAmountWithinTotal(maxTotal, { taxRate, discounts: [] }, settings);
      expect(getTotal(amount, taxRate)).toBeLessThanOrEqual(maxTotal);
      expect(getTotal(amount + 1, taxRate)).toBeGreaterThan(maxTotal);
    }),
    { seed: 1 },
  );
});
