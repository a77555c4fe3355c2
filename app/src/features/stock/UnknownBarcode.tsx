import type { Product } from '@grocer/core/catalog/product';
import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect, useState } from 'react';
import { useGo } from '../../navigation/use-go';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Row, Stack } from '../../ui/Stack';
import { useTask } from '../../ui/use-task';
import { ProductPickerSheet } from '../catalog/ProductPickerSheet';
import { useUpdateProduct } from '../catalog/queries';

interface UnknownBarcodeProps {
  barcode: string;
  /** Called when a product may have been given `barcode`. */
  onRetry: () => Promise<void>;
  onDismiss: () => void;
}

export function UnknownBarcode({ barcode, onRetry, onDismiss }: UnknownBarcodeProps): ReactElement {
  const go = useGo();
  const updateProduct = useUpdateProduct();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [linkProduct, isLinking] = useTask(async (product: Product) => {
    await updateProduct({ productId: product.id, barcodes: [...product.barcodes, barcode] });
    await onRetry();
  });

  // The screen regains focus when the user returns from creating the product.
  const navigation = useNavigation();
  const [retryLookup] = useTask(onRetry);
  useEffect(() => navigation.addListener('focus', () => retryLookup()), [navigation, retryLookup]);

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
          opensSheet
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
