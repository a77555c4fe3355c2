import type { Money } from '@grocer/core/money';
import type { Quantity } from '@grocer/core/quantity';

export interface DemoBundle {
  name: string;
  price: Money;
  description: string;
  /** Quantities by product name. The first three products appear in the picture. */
  contents: Record<string, Quantity>;
}

export const BUNDLES: DemoBundle[] = [
  {
    name: 'Weekly veg box',
    price: 595,
    description: 'A week of everyday vegetables for two or three people.',
    contents: {
      Carrots: 1,
      Broccoli: 1,
      'Vine tomatoes': 0.5,
      'Maris Piper potatoes': 2,
      'Brown onions': 0.5,
      Garlic: 1,
    },
  },
  {
    name: 'Family fruit box',
    price: 825,
    description: 'Enough to keep the fruit bowl full until the weekend.',
    contents: {
      Bananas: 1,
      Pineapple: 1,
      'Red seedless grapes': 1,
      'Gala apples': 1,
      'Easy-peel clementines': 1,
    },
  },
  {
    name: 'Big breakfast box',
    price: 1195,
    description: 'A cooked breakfast for four.',
    contents: {
      'Smoked streaky bacon': 1,
      'Farmhouse white loaf': 1,
      'Chestnut mushrooms': 1,
      'Free-range eggs': 1,
      'Cumberland sausages': 1,
      'Baked beans': 1,
    },
  },
  {
    name: 'Bolognese night box',
    price: 745,
    description: 'Spaghetti Bolognese for four, on the table in 40 minutes.',
    contents: { 'Fresh basil': 1, Spaghetti: 1, 'Chopped tomatoes': 2, 'Beef mince': 1, Garlic: 1 },
  },
];
