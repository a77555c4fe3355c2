import { isBundle } from '@grocer/core/catalog/kinds';
import type { Product } from '@grocer/core/catalog/product';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, type Ref, useState } from 'react';
import { showNotice } from '../../data/toast';
import { Button } from '../../ui/Button';
import { ScanField, type ScanFieldHandle } from '../../ui/scanner/ScanField';
import { Row, Stack } from '../../ui/Stack';
import { ProductPickerSheet } from '../catalog/ProductPickerSheet';
import { useProductLookup } from '../catalog/queries';
import { UnknownBarcode } from './UnknownBarcode';

const DIGIT = /\d/;

interface ProductFinderProps {
  onFind: (product: Product) => void;
  /** Keeps the camera open between scans. */
  continuous?: boolean;
  scanFieldRef: Ref<ScanFieldHandle>;
}

/** Finds a product that has its own stock, by scan or by search. */
export function ProductFinder({ onFind, continuous, scanFieldRef }: ProductFinderProps): ReactElement {
  const lookUpProduct = useProductLookup();
  const [picker, setPicker] = useState<{ searchText: string }>();
  // A list, so that a user who keeps scanning does not miss an item that was not recognised.
  const [unknownBarcodes, setUnknownBarcodes] = useState<string[]>([]);
  const dismissBarcode = (barcode: string): void =>
    setUnknownBarcodes((barcodes) => barcodes.filter((other) => other !== barcode));

  async function handleScan(barcode: string): Promise<void> {
    const product = await lookUpProduct(barcode);
    dismissBarcode(barcode);
    // Text with no digit is a typed name, not a barcode.
    if (!product && !DIGIT.test(barcode)) setPicker({ searchText: barcode });
    else if (!product) setUnknownBarcodes((barcodes) => [barcode, ...barcodes]);
    else if (isBundle(product)) showNotice(`${product.name} is a bundle. Scan the products in it.`);
    else onFind(product);
  }

  return (
    <Stack>
      <Row align="flex-start">
        <Stack fill>
          <ScanField ref={scanFieldRef} autoFocus continuous={continuous} onScan={handleScan} />
        </Stack>
        <Button
          label="Search by name"
          kind="secondary"
          icon={Search}
          iconOnly
          opensSheet
          onPress={() => setPicker({ searchText: '' })}
        />
      </Row>
      {unknownBarcodes.map((barcode) => (
        <UnknownBarcode
          key={barcode}
          barcode={barcode}
          onRetry={() => handleScan(barcode)}
          onDismiss={() => dismissBarcode(barcode)}
        />
      ))}
      {picker && (
        <ProductPickerSheet
          initialSearchText={picker.searchText}
          onPick={onFind}
          onClose={() => setPicker(undefined)}
        />
      )}
    </Stack>
  );
}
