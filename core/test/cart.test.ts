import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { DEFAULT_BILLING_SETTINGS } from '../src/billing/settings';
import { applyCartChanges, mergeServerCart, recordCartChanges } from '../src/cart/cart-changes';
import { priceCart } from '../src/cart/price-cart';
import { indexOffers } from '../src/offers/offer-index';

const TERMS = { fee: 300, minOrder: 1000, freeAbove: 4000 };
const NO_OFFERS_OR_RULES = { offers: indexOffers([]), code: undefined, rules: [], facts: {} };
const EMPTY_CART = { items: [], pendingChanges: [] };

const createItem = (productId: string, qty: number) => ({ productId, name: productId, qty });

function createEntry(productId: string, qty: number, fields = {}): any {
  const defaults = {
    price: 100,
    stock: 100,
    unit: 'each',
    sellByWeight: false,
    taxRate: null,
    bundleItems: [],
  };
  return {
    ...createItem(productId, qty),
    product: { ...defaults, id: productId, name: productId, ...fields },
  };
}

const priceEntries = (...entries) => priceCart(entries, TERMS, DEFAULT_BILLING_SETTINGS, NO_OFFERS_OR_RULES);

describe('priceCart', () => {
  test('reports the amounts missing for the minimum order and for free delivery', () => {
    const cart = priceEntries(createEntry('milk', 7));
    expect(cart).toMatchObject({ total: 1000, amountToMinimum: 300, amountToFreeDelivery: 3300 });
  });

  test('waives the fee at exactly the free delivery amount', () => {
    expect(priceEntries(createEntry('milk', 40))).toMatchObject({ fee: 0, amountToFreeDelivery: 0 });
  });

  test('offers the available quantity of a short item', () => {
    const cart = priceEntries(createEntry('bananas', 1.5, { stock: 0.3, unit: 'kg', sellByWeight: true }));
    expect(cart.problems).toEqual([{ message: 'Only 0.3 kg left', change: createItem('bananas', 0.3) }]);
  });

  test('does not charge for items that are sold out or withdrawn', () => {
    const withdrawn = { ...createItem('figs', 1), product: null };
    const cart = priceEntries(createEntry('milk', 2), createEntry('eggs', 1, { stock: 0 }), withdrawn);
    expect(cart.subtotal).toBe(200);
    expect(cart.problems.map(({ message }) => message)).toEqual(['No longer sold', 'Sold out']);
  });

  test('counts a bundle against the stock of its components', () => {
    const bundleItems = [{ productId: 'milk', qty: 2, stock: 4 }];
    const cart = priceEntries(createEntry('box', 1, { bundleItems }), createEntry('milk', 3, { stock: 4 }));
    expect(cart.problems).toEqual([{ message: 'Only 2 left', change: createItem('milk', 2) }]);
  });
});

describe('cart sync', () => {
  test('an edit made while a request is in flight survives its response', () => {
    const sentCart = recordCartChanges(EMPTY_CART, [createItem('milk', 1)]);
    const editedCart = recordCartChanges(sentCart, [createItem('milk', 2)]);

    const mergedCart = mergeServerCart(editedCart, [createItem('milk', 1)], sentCart.pendingChanges);

    expect(mergedCart).toEqual({ items: [createItem('milk', 2)], pendingChanges: [createItem('milk', 2)] });
  });

  test('the server ends with the last quantity of each product, whichever requests or responses are lost', () => {
    const edit = fc.record({
      productId: fc.constantFrom('milk', 'eggs', 'tea'),
      qty: fc.nat(3),
      outcome: fc.constantFrom('request lost', 'response lost', 'success'),
    });
    const property = fc.property(fc.array(edit), (edits) => {
      let cart = EMPTY_CART;
      let serverItems = [];
      const expectedQuantities = new Map();
      for (const { productId, qty, outcome } of edits) {
        cart = recordCartChanges(cart, [createItem(productId, qty)]);
        if (outcome !== 'request lost') serverItems = applyCartChanges(serverItems, cart.pendingChanges);
        if (outcome === 'success') cart = mergeServerCart(cart, serverItems, cart.pendingChanges);
        if (qty === 0) expectedQuantities.delete(productId);
        else expectedQuantities.set(productId, qty);
      }
      serverItems = applyCartChanges(serverItems, cart.pendingChanges);
      expect(new Map(serverItems.map(({ productId, qty }) => [productId, qty]))).toEqual(expectedQuantities);
    });
    return fc.assert(property, { seed: 1 });
  });
});

test('a fraction of a product that is no longer weighed is a problem, and is not charged for', () => {
  expect(priceEntries(createEntry('melon', 0.5))).toMatchObject({
    subtotal: 0,
    problems: [{ message: 'No longer sold by weight', change: createItem('melon', 0) }],
  });
});
