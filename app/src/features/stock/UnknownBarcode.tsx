import type { Product } from '@grocer/core/catalog/product';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useGo } from '../../navigation/use-go';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Row, Stack } from '../../ui/Stack';
import { useTask } from '../../ui/use-task';
import { ProductPickerSheet } from '../catalog/ProductPickerSheet';
import { useUpdateProduct } from '../catalog/queries';

interface UnknownBarcodeProps {
  barcode: string;
  /** Called once `barcode` has been added to an existing product. */
  onLinked: () => Promise<void>;
  onDismiss: () => void;
}

export function UnknownBarcode({ barcode, onLinked, onDismiss }: UnknownBarcodeProps): ReactElement {
  const go = useGo();
  const updateProduct = useUpdateProduct();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [linkProduct, isLinking] = useTask(async (product: Product) => {
    await updateProduct({ productId: product.id, barcodes: [...product.barcodes, barcode] });
    await onLinked();
  });

  return (
    <Stack gap="sm">
      <Banner
        title="No product has this barcode"
        detail={barcode}
        action={<Button label="Dismiss" kind="plain" icon={X} iconOnly onPress={onDismiss} />}
      />
      <Row wrap>
        <Button
          label="Add to a product"
          kind="secondary"
          writes
          busy={isLinking}
          onPress={() => setIsPickerOpen(true)}
        />
        <Button
          label="New product"
          kind="secondary"
          writes
          onPress={() => go.to('NewProduct', { barcode })}
        />
      </Row>
      {isPickerOpen && (
        <ProductPickerSheet
          title="Which product is it?"
          onPick={linkProduct}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Stack>
  );
}
