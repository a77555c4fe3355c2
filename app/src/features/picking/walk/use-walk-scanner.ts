import { pickingApi } from '@grocer/core/picking/api';
import { formatItem } from '@grocer/core/picking/item-changes';
import { getRequiredScanCount, matchScan, type ScansByItem } from '@grocer/core/picking/match-scan';
import type { ScaleLabelLayout } from '@grocer/core/picking/scale-label';
import type { WalkLine } from '@grocer/core/picking/walk';
import { isAboveChargeableWeight, isUnlikelyWeight } from '@grocer/core/picking/weight';
import type { Quantity } from '@grocer/core/quantity';
import { useRef, useState } from 'react';
import { showDone } from '../../../data/toast';
import { usePickingAction } from '../queries';
import type { OpenSheet } from './sheet-types';

interface ScannerOptions {
  /** In order of precedence. */
  lines: WalkLine[];
  layout: ScaleLabelLayout;
  onSelect: (itemId: string | undefined) => void;
  onOpenSheet: (sheet: OpenSheet) => void;
}

export interface WalkScanner {
  scansByItem: ScansByItem;
  /** Rejects with a `Refusal` if no line needs the product. */
  submitScan: (barcode: string) => Promise<void>;
}

/** Counts scans on the device, and records a pick once a line has all of them. */
export function useWalkScanner({ lines, layout, onSelect, onOpenSheet }: ScannerOptions): WalkScanner {
  const pickItem = usePickingAction(pickingApi.pick);
  const [scansByItem, setScansByItem] = useState<ScansByItem>({});
  // The next scan can arrive before the last one has rendered.
  const latestScans = useRef(scansByItem);

  function setScans({ item }: WalkLine, scans: string[]): void {
    latestScans.current = { ...latestScans.current, [item.id]: scans };
    setScansByItem(latestScans.current);
  }

  /** Keeps `scans` while the request is pending, so that a further scan of the product goes to the next crate. */
  async function savePick(line: WalkLine, qty: Quantity, scans: string[]): Promise<void> {
    const { order, item } = line;
    setScans(line, scans);
    onSelect(undefined);
    try {
      await pickItem({ orderId: order.id, itemId: item.id, qty });
    } catch (error) {
      setScans(line, scans.slice(0, -1));
      throw error;
    }
    setScans(line, []);
    showDone(`Crate ${order.crateNumber}: ${formatItem(qty, item)}`);
  }

  async function submitScan(barcode: string): Promise<void> {
    const { line, scans, weight } = matchScan(lines, latestScans.current, { barcode, layout });
    const { item } = line;
    onSelect(item.id);
    if (scans.length < getRequiredScanCount(line)) setScans(line, scans);
    else if (!item.sellByWeight) await savePick(line, item.qty, scans);
    else if (weight && !isUnlikelyWeight(item, weight) && !isAboveChargeableWeight(item, weight))
      await savePick(line, weight, scans);
    else onOpenSheet({ name: 'weight', itemId: item.id, scannedWeight: weight });
  }

  return { scansByItem, submitScan };
}
