import type { ProductFields } from '@grocer/core/catalog/product';
import type { FileLayout, ImportSettings } from '@grocer/core/imports/catalog-import';
import type { Cell } from '@grocer/core/imports/numbers';
import type { Money } from '@grocer/core/money';
import type { Quantity } from '@grocer/core/quantity';
import type { Problem } from './problem';

export interface ParseRequest extends Pick<ImportSettings, 'sheetName' | 'mapping' | 'decimalMark'> {
  bytes: Uint8Array;
  currency: string;
}

export interface ParsedFile {
  layout: FileLayout;
  /** Each batch is the gzipped JSON of a `ParsedRow[]`, so that the request thread decodes one at a time. */
  batches: Uint8Array[];
}

export interface SheetRow {
  /** The row's number as a spreadsheet shows it. */
  row: number;
  cells: Cell[];
}

export interface Sale {
  price: Money;
  startDate?: string;
  endDate?: string;
}

/** A property is undefined if its column is absent or its cell is empty. */
export interface ProductValues extends Partial<
  Omit<ProductFields, 'typeId' | 'categoryId' | 'images' | 'bundleItems'>
> {
  category?: string;
  typeName?: string;
  sellByWeight?: boolean;
  stock?: Quantity;
  /** Null if the row states that the product is not on sale. */
  sale?: Sale | null;
  imageUrls?: string[];
  bundleItems?: { sku: string; qty: Quantity }[];
}

export interface ParsedProduct extends SheetRow {
  kind: 'product';
  values: ProductValues & { sku: string };
  isSkuGenerated: boolean;
  /** Whether no other row of the file has this name. */
  isNameUnique: boolean;
  warnings: Problem[];
}

export type ParsedRow =
  ParsedProduct | (SheetRow & { kind: 'merged' }) | (SheetRow & { kind: 'skipped'; problem: Problem });
