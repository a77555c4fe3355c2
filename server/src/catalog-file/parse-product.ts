import { productFields, productQuantity } from '@grocer/core/catalog/product';
import { categoryFields } from '@grocer/core/catalog/category';
import type { ImportField } from '@grocer/core/imports/fields';
import { type Cell, splitPrice } from '@grocer/core/imports/numbers';
import { parsePackSize, parseWeightUnit } from '@grocer/core/imports/units';
import { signedQuantity } from '@grocer/core/quantity';
import { omitBy } from 'es-toolkit';
import { z } from 'zod';
import type { FieldCells } from './formats/format';
import {
  createCellError,
  type NumberFormat,
  parseAllergensCell,
  parseBooleanCell,
  parseBundleItemsCell,
  parseCodeCell,
  parseImageUrlsCell,
  parseMoneyCell,
  parseQuantityCell,
  parseTaxRateCell,
} from './parse-cells';
import { parseSale } from './parse-sale';
import type { ProductValues } from './parsed-file';
import { type Problem, quoteCell, RowError, truncateText } from './problem';
import { toPlainText } from './to-plain-text';

export interface CellFormat extends NumberFormat {
  isVerbatim: boolean;
}

const MAX_DESCRIPTION_LENGTH = productFields.shape.description.unwrap().maxLength ?? Infinity;
const PLACEHOLDER = /^(?:[-–—]|#?n\/a|null)$/i;

const productValues = z.compile(
  productFields
    .omit({ typeId: true, categoryId: true, images: true })
    .extend({
      category: categoryFields.shape.name,
      stock: signedQuantity,
      bundleItems: z
        .array(productQuantity.pick({ qty: true }))
        .max(50, 'A bundle holds at most 50 products.'),
    })
    .partial(),
);

/** Converts a row's cells to values that pass the product form's rules, or throws a `RowError`. */
export function parseProduct(
  cells: FieldCells,
  format: CellFormat,
): { values: ProductValues; warnings: Problem[] } {
  const fields = format.isVerbatim ? cells : cleanCells(cells);
  const warnings: Problem[] = [];
  const parseField = <Value>(
    field: ImportField,
    parse: (cell: Cell, field: ImportField) => Value,
  ): Value | undefined => (fields[field] === undefined ? undefined : parse(fields[field], field));
  const parseQuantity = (cell: Cell, field: ImportField): number =>
    parseQuantityCell(cell, field, format.decimalMark);

  const values: ProductValues = {
    sku: parseField('sku', parseCodeCell),
    name: parseField('name', String),
    category: parseField('category', String),
    brand: parseField('brand', String),
    shelf: parseField('shelf', String),
    typeName: parseField('typeName', String),
    description: parseField('description', (cell) => limitDescription(String(cell), warnings)),
    barcodes: parseField('barcodes', parseCodeCell)
      ?.split(/[\n,;|]/)
      .map((barcode) => barcode.trim())
      .filter(Boolean),
    cost: parseField('cost', (cell) => parseMoneyCell(cell, 'cost', format).amount),
    taxRate:
      parseField('isTaxable', parseBooleanCell) === false ? 0 : parseField('taxRate', parseTaxRateCell),
    stock: parseField('stock', parseQuantity),
    lowStock: parseField('lowStock', parseQuantity),
    step: parseField('step', parseQuantity),
    active: parseField('active', parseBooleanCell),
    allergens: parseField('allergens', parseAllergensCell),
    imageUrls: parseField('imageUrls', parseImageUrlsCell),
    bundleItems: parseField('bundleItems', parseBundleItemsCell),
    sale: parseSale(fields, format, warnings),
    ...parsePricing(fields, format, warnings),
  };

  const issue = productValues.safeParse(values).error?.issues[0];
  if (issue) throw createCellError(issue.path[0] as ImportField, issue.message);
  return { values, warnings };
}

/** Drops placeholders such as `n/a`, and converts HTML to plain text. */
function cleanCells(cells: FieldCells): FieldCells {
  const fields: FieldCells = omitBy(cells, (cell) => PLACEHOLDER.test(String(cell)));
  for (const field of ['name', 'category', 'brand', 'description'] as const) {
    const cell = fields[field];
    if (typeof cell !== 'string') continue;
    const text = toPlainText(cell).replaceAll(/\r\n?/g, '\n');
    fields[field] = (field === 'description' ? text : text.replaceAll(/\s/g, ' ')) || undefined;
  }
  if (typeof fields.name === 'string') checkName(fields.name);
  return fields;
}

function checkName(name: string): void {
  if (/[\p{Sc}/]/u.test(name) && splitPrice(name.replaceAll(/[()]/g, ''))) {
    throw new RowError(
      'Cells in the wrong columns',
      `The name ${quoteCell(name)} is a price. Move this row's cells under their headings.`,
    );
  }
}

/** Parses the price together with what it is the price of: a pack, or a weight of loose goods. */
function parsePricing(
  fields: FieldCells,
  format: NumberFormat,
  warnings: Problem[],
): Pick<ProductValues, 'price' | 'unit' | 'packSize' | 'sellByWeight'> {
  // Beside a price, a price per kg is only the comparison on the shelf label.
  const priceCell = fields.price ?? fields.pricePerKg;
  const isPricePerKg = fields.price === undefined && fields.pricePerKg !== undefined;
  const price = priceCell === undefined ? undefined : parseMoneyCell(priceCell, 'price', format);
  if (price?.amount === 0)
    throw new RowError('Price is 0', 'A product needs a price above 0, even as a draft.');
  if (price?.isRounded) {
    warnings.push({
      reason: 'Price rounded',
      message: `The price ${priceCell} has too many decimals, so it is rounded.`,
    });
  }

  // Size 500 with unit g is a pack, not goods sold by the gram.
  const splitPackSize =
    fields.packSize && fields.unit ? parsePackSize(`${fields.packSize} ${fields.unit}`) : undefined;
  const packSize = fields.packSize ? (splitPackSize ?? parsePackSize(String(fields.packSize))) : undefined;
  if (fields.packSize && !packSize) {
    const message = `${quoteCell(fields.packSize)} is not a size like 500 g, 1.5 L, 16 oz or 6 pack.`;
    warnings.push({ reason: 'Pack size left out', message });
  }

  const unit =
    price?.unit ?? (isPricePerKg ? 'kg' : undefined) ?? (splitPackSize ? undefined : fields.unit?.toString());
  if (fields.sellByWeight !== undefined) {
    return {
      price: price?.amount,
      packSize,
      unit,
      sellByWeight: parseBooleanCell(fields.sellByWeight, 'sellByWeight'),
    };
  }
  const weightUnit = unit && parseWeightUnit(unit);
  return {
    price: price?.amount,
    packSize,
    unit: weightUnit ?? unit,
    sellByWeight: weightUnit ? true : undefined,
  };
}

function limitDescription(description: string, warnings: Problem[]): string {
  if (description.length > MAX_DESCRIPTION_LENGTH) {
    const message = `Only the first ${MAX_DESCRIPTION_LENGTH} characters of the description are kept.`;
    warnings.push({ reason: 'Description shortened', message });
  }
  return truncateText(description, MAX_DESCRIPTION_LENGTH);
}
