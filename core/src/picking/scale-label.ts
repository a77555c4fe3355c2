import { z } from 'zod';
import { isGtin } from '../catalog/barcode';
import { GRAMS_PER_POUND, parseSellingUnit } from '../catalog/measure';
import { scaleHalfUp } from '../decimal';
import type { Money } from '../money';
import { type Quantity, toThousandths } from '../quantity';

/** The digits of an EAN-13 before its check digit. */
const MAX_DATA_LENGTH = 12;
const GRAMS_PER_VALUE = { grams: 1, hundredthsOfPound: GRAMS_PER_POUND / 100 };

const digitCount = z
  .int('Enter a number from 3 to 6.')
  .min(3, 'Enter at least 3.')
  .max(6, 'Enter at most 6.');

/** A label is a prefix, an item code, any ignored digits (such as a price check digit), a value and a check digit. */
export const scaleLabelLayout = z
  .object({
    enabled: z.boolean(),
    /** `X` matches any digit. */
    prefix: z
      .string('Enter the first digits.')
      .trim()
      .toUpperCase()
      .regex(/^\d[\dX]{0,2}$/, 'Enter one to three digits, like 20 or 2X.'),
    itemCodeLength: digitCount,
    valueLength: digitCount,
    valueKind: z.enum(['grams', 'hundredthsOfPound', 'price']),
  })
  .refine(
    ({ prefix, itemCodeLength, valueLength }) =>
      prefix.length + itemCodeLength + valueLength <= MAX_DATA_LENGTH,
    {
      error: `The three parts can have at most ${MAX_DATA_LENGTH} digits together.`,
      path: ['valueLength'],
    },
  );
export type ScaleLabelLayout = z.output<typeof scaleLabelLayout>;

/** Disabled, because a label read with the wrong layout would bill the wrong weight. */
export const DEFAULT_SCALE_LABEL_LAYOUT: ScaleLabelLayout = {
  enabled: false,
  prefix: '2X',
  itemCodeLength: 5,
  valueLength: 5,
  valueKind: 'grams',
};

export interface ScaleLabel extends Pick<ScaleLabelLayout, 'valueKind'> {
  itemCode: string;
  value: number;
}

/** Returns undefined unless `barcode` is a valid EAN-13 or UPC-A in `layout`. */
export function parseScaleLabel(barcode: string, layout: ScaleLabelLayout): ScaleLabel | undefined {
  const digits = barcode.replaceAll(/[\s-]/g, '');
  if (!layout.enabled || !/^\d{12,13}$/.test(digits) || !isGtin(digits)) return undefined;

  const { prefix, itemCodeLength, valueLength, valueKind } = layout;
  // A UPC-A is an EAN-13 with a leading zero, which scanners and `prefix` may each include or omit.
  const pattern = new RegExp(
    String.raw`^0?${prefix.replaceAll('X', '.')}(\d{${itemCodeLength}})\d*(\d{${valueLength}})\d$`,
  );
  const [, itemCode, value] = pattern.exec(digits.padStart(13, '0')) ?? [];
  return itemCode === undefined ? undefined : { itemCode, value: Number(value), valueKind };
}

/** Returns the weight in `product.unit`, or undefined if that is not a known unit of mass. */
export function getLabelWeight(
  { value, valueKind }: ScaleLabel,
  product: { price: Money; unit: string },
): Quantity | undefined {
  if (valueKind === 'price') return scaleHalfUp(value, 1000, product.price) / 1000;
  const measure = parseSellingUnit(product.unit);
  if (measure?.unit !== 'g') return undefined;
  return toThousandths((value * GRAMS_PER_VALUE[valueKind]) / measure.amount) / 1000;
}
