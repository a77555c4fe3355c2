import { normalizeBarcode } from '../catalog/barcode';
import type { Quantity } from '../quantity';
import { Refusal } from '../refusal';
import { getLabelWeight, parseScaleLabel, type ScaleLabel, type ScaleLabelLayout } from './scale-label';
import type { WalkLine, WalkProduct } from './walk';

/** The ids of the products scanned so far, one entry per scan, by item id. */
export type ScansByItem = Readonly<Record<string, readonly string[] | undefined>>;

export interface ScanMatch {
  line: WalkLine;
  /** The line's scans, including this one. */
  scans: string[];
  /** The weight that a scale label gives for the line, if any. */
  weight: Quantity | undefined;
}

/** Returns the first of `lines` that still needs the product with `barcode`. Refuses any other barcode. */
export function matchScan(
  lines: readonly WalkLine[],
  scansByItem: ScansByItem,
  { barcode, layout }: { barcode: string; layout: ScaleLabelLayout },
): ScanMatch {
  const label = parseScaleLabel(barcode, layout);
  const candidates = lines.flatMap((line) =>
    [{ ...line.item, product: line.product }, ...line.components]
      .filter(({ product }) => hasBarcode(product, barcode) || (label && hasItemCode(product, label)))
      .map((goods) => ({ line, goods })),
  );

  for (const { line, goods } of candidates) {
    // A bundle's own barcode stands for one whole set of its components.
    const addedScans = goods.productId === line.item.productId ? listScansPerUnit(line) : [goods.productId];
    const scans = [...(scansByItem[line.item.id] ?? []), ...addedScans];
    if (line.item.pickedQty !== null || hasExcessScans(line, scans)) continue;

    const isLabel = label && !hasBarcode(goods.product, barcode);
    return {
      line,
      scans,
      weight: isLabel ? getLabelWeight(label, { ...goods.product, unit: goods.unit }) : undefined,
    };
  }
  const name = candidates[0]?.goods.name;
  throw new Refusal(
    'invalid_input',
    name ? `No more ${name} is needed.` : "Wrong item. That barcode isn't on your list.",
  );
}

/** Returns the number of scans that confirm the whole line. */
export function getRequiredScanCount(line: WalkLine): number {
  return getUnitCount(line) * listScansPerUnit(line).length;
}

function getUnitCount({ item }: WalkLine): number {
  return item.sellByWeight ? 1 : item.qty;
}

function listScansPerUnit({ item }: WalkLine): string[] {
  if (item.components.length === 0) return [item.productId];
  return item.components.flatMap(({ productId, qty, sellByWeight }) =>
    Array.from({ length: sellByWeight ? 1 : qty }, () => productId),
  );
}

function hasExcessScans(line: WalkLine, scans: readonly string[]): boolean {
  const scansPerUnit = listScansPerUnit(line);
  return [...new Set(scans)].some(
    (productId) => countScans(scans, productId) > getUnitCount(line) * countScans(scansPerUnit, productId),
  );
}

function countScans(scans: readonly string[], productId: string): number {
  return scans.filter((scannedId) => scannedId === productId).length;
}

function hasBarcode({ sku, barcodes }: WalkProduct, barcode: string): boolean {
  return [sku, ...barcodes].map(normalizeBarcode).includes(normalizeBarcode(barcode));
}

/** A scale pads its item code with zeros, so those are ignored. */
function hasItemCode({ sku, barcodes }: WalkProduct, { itemCode }: ScaleLabel): boolean {
  return [sku, ...barcodes].some((code) => code.replace(/^0+/, '') === itemCode.replace(/^0+/, ''));
}
