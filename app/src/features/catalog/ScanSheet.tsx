import type { ReactElement } from 'react';
import { ScanField } from '../../ui/scanner/ScanField';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

interface ScanSheetProps {
  title: string;
  onScan: (code: string) => unknown;
  onClose: () => void;
}

/** Reads one barcode, and closes once `onScan` succeeds. */
export function ScanSheet({ title, onScan, onClose }: ScanSheetProps): ReactElement {
  async function handleScan(code: string): Promise<void> {
    await onScan(code);
    onClose();
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <ScanField autoFocus onScan={handleScan} />
      <Text size="small" muted>
        Use the camera or a scanner, or type the number and press Enter.
      </Text>
    </Sheet>
  );
}
