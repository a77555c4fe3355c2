import { api } from '@grocer/core/api';
import type { ProductSelection } from '@grocer/core/catalog/product-selection';
import type { OfferDeal } from '@grocer/core/offers/deal';
import { createCode, createRule, selectProducts } from '../../fixtures/offers';
import type { Demo } from '../demo';
import { getByName } from '../get-by-name';

const OFFERS: {
  name: string;
  deal: OfferDeal;
  productNames: string[];
  days: [first: number, last: number];
}[] = [
  {
    name: 'Weekend pancakes',
    deal: { kind: 'percent_off', percent: 50 },
    productNames: ['Buttermilk pancakes'],
    days: [8, 9],
  },
  {
    name: 'Pasta night',
    deal: { kind: 'multibuy_free', qty: 3, paidQty: 2 },
    productNames: ['Spaghetti', 'Penne', 'Basil pesto', 'Chopped tomatoes'],
    days: [0, 20],
  },
  {
    name: 'Berries and grapes',
    deal: { kind: 'multibuy_price', qty: 2, price: 400 },
    productNames: ['Strawberries', 'Blueberries', 'Red seedless grapes'],
    days: [0, 13],
  },
  {
    name: 'Breakfast week',
    deal: { kind: 'percent_off', percent: 20 },
    productNames: ['All-butter croissants', 'Ground coffee', 'Orange juice'],
    days: [0, 6],
  },
  {
    name: 'Cherry season',
    deal: { kind: 'sale_price', price: 895 },
    productNames: ['Cherries'],
    days: [0, 6],
  },
];
const ALCOHOL = ['Rioja Crianza', 'Prosecco', 'Pale ale'];

/** Runs after the order history, whose baskets are planned at regular prices. */
export async function createOffers(demo: Demo): Promise<void> {
  const getDate = (daysAhead: number): string => demo.now.plus({ days: daysAhead }).toFormat('yyyy-MM-dd');
  const selectByName = (names: string[]): ProductSelection =>
    selectProducts(names.map((name) => getByName(demo.products, name)));

  for (const { name, deal, productNames, days } of OFFERS) {
    const period = { startDate: getDate(days[0]), endDate: getDate(days[1]) };
    await demo.owner.call(api.offers.create, {
      ...period,
      name,
      deal,
      selection: selectByName(productNames),
    });
  }
  await createCode(demo, {
    code: 'WELCOME5',
    deal: { kind: 'amount_off', amount: 500 },
    minSubtotal: 2500,
    maxUsesPerCustomer: 1,
    startDate: getDate(0),
  });
  await createRule(demo, [{ kind: 'products', selection: selectByName(ALCOHOL) }], {
    kind: 'age_check',
    minimumAge: 18,
  });
  await createRule(demo, [{ kind: 'first_order' }], { kind: 'free_delivery' });
}
