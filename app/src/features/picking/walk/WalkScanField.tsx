import { type ReactElement, useEffect, useRef } from 'react';
import { ScanField, type ScanFieldHandle } from '../../../ui/scanner/ScanField';
import type { WalkScanner } from './use-walk-scanner';

interface WalkScanFieldProps {
  scanner: WalkScanner;
  /** Identifies the step on screen. Undefined while a sheet is open, when scans are ignored. */
  focusKey: string | undefined;
}

/** Once used, the field takes the focus back at each step, because a keyboard-style scanner needs it. */
export function WalkScanField({ scanner, focusKey }: WalkScanFieldProps): ReactElement {
  const fieldRef = useRef<ScanFieldHandle>(null);
  const hasScanned = useRef(false);

  useEffect(() => {
    if (focusKey !== undefined && hasScanned.current) fieldRef.current?.focus();
  }, [focusKey]);

  async function submitScan(barcode: string): Promise<void> {
    hasScanned.current = true;
    if (focusKey !== undefined) await scanner.submitScan(barcode);
  }

  return <ScanField ref={fieldRef} label="Scan to confirm" continuous onScan={submitScan} />;
}
