import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '../../../ui/Button';
import { Field } from '../../../ui/form/Field';
import { useField } from '../../../ui/form/use-field';
import { Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { ScanSheet } from '../ScanSheet';
import type { ProductForm } from './product-form';

export function BarcodesField({ form }: { form: ProductForm }): ReactElement {
  const { onChange, error } = useField(form, 'barcodes');
  const barcodes = useWatch({ control: form.control, name: 'barcodes' }) ?? [];
  const [isScanning, setIsScanning] = useState(false);

  return (
    <Field label="Barcodes" error={error}>
      {barcodes.map((barcode) => (
        <Row key={barcode} justify="space-between">
          <Text selectable>{barcode}</Text>
          <Button
            label={`Remove ${barcode}`}
            kind="plain"
            icon={X}
            iconOnly
            onPress={() => onChange(barcodes.filter((other) => other !== barcode))}
          />
        </Row>
      ))}
      <Button
        label="Add a barcode"
        kind="soft"
        icon={ScanBarcode}
        opensSheet
        onPress={() => setIsScanning(true)}
      />
      {isScanning && (
        <ScanSheet
          title="Add a barcode"
          onScan={(barcode) => onChange([...new Set([...barcodes, barcode])])}
          onClose={() => setIsScanning(false)}
        />
      )}
    </Field>
  );
}
