import { formatPackSize } from '@grocer/core/catalog/pack-size';
import type { Product } from '@grocer/core/catalog/product';
import { getNewAllergens } from '@grocer/core/picking/substitutes';
import type { WalkLine } from '@grocer/core/picking/walk';
import { formatQuantity } from '@grocer/core/quantity';
import { Refusal } from '@grocer/core/refusal';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Search from 'lucide-react-native/icons/search';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { useFormat } from '../../../data/use-format';
import { Badge } from '../../../ui/Badge';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { RowGroup } from '../../../ui/Card';
import { ListRow } from '../../../ui/ListRow';
import { Loaded } from '../../../ui/Loaded';
import { ScanField } from '../../../ui/scanner/ScanField';
import { Sheet } from '../../../ui/Sheet';
import { Skeleton } from '../../../ui/Skeleton';
import { Row, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { ProductPickerSheet } from '../../catalog/ProductPickerSheet';
import { ProductPicture } from '../../catalog/ProductPicture';
import { useProductLookup } from '../../catalog/queries';
import { useSubstituteSuggestions } from '../queries';
import { SubstituteFormSheet } from './SubstituteFormSheet';
import type { LineSheetProps } from './sheet-types';

/** The shortage is already saved, so closing the sheet finishes the line without a substitute. */
export function SubstituteSheet({ line, onDone }: Omit<LineSheetProps, 'onClose'>): ReactElement {
  const { order, item } = line;
  const suggestions = useSubstituteSuggestions({ orderId: order.id, itemId: item.id });
  const lookUpProduct = useProductLookup();
  const [product, setProduct] = useState<Product>();
  const [isSearching, setIsSearching] = useState(false);

  async function selectByBarcode(barcode: string): Promise<void> {
    const scannedProduct = await lookUpProduct(barcode, order.branchId);
    if (!scannedProduct) throw new Refusal('not_found', 'No product has that barcode.');
    setProduct(scannedProduct);
  }

  if (product)
    return (
      <SubstituteFormSheet
        line={line}
        product={product}
        onDone={onDone}
        onClose={() => setProduct(undefined)}
      />
    );
  if (isSearching)
    return (
      <ProductPickerSheet
        title="Find a substitute"
        onPick={setProduct}
        onClose={() => setIsSearching(false)}
      />
    );
  return (
    <Sheet
      title={`Instead of ${item.name}`}
      onClose={onDone}
      footer={<Button large label="No substitute" kind="secondary" onPress={onDone} />}
    >
      {item.pickerNote !== '' && (
        <Banner icon={MessageSquareText} title="Customer's note" detail={item.pickerNote} />
      )}
      <Row align="flex-start">
        <Stack fill>
          <ScanField label="Scan a substitute" onScan={selectByBarcode} />
        </Stack>
        <Button
          label="Search for a substitute"
          kind="secondary"
          icon={Search}
          iconOnly
          opensSheet
          onPress={() => setIsSearching(true)}
        />
      </Row>
      <Loaded query={suggestions} skeleton={<Skeleton rows={2} />}>
        {({ items }) => (
          <RowGroup>
            {items.map((suggestion) => (
              <SuggestionRow
                key={suggestion.id}
                line={line}
                product={suggestion}
                onPress={() => setProduct(suggestion)}
              />
            ))}
            {items.length === 0 && (
              <ListRow title="Nothing similar is in stock" subtitle="Scan or search for something else." />
            )}
          </RowGroup>
        )}
      </Loaded>
    </Sheet>
  );
}

function SuggestionRow({
  line,
  product,
  onPress,
}: {
  line: WalkLine;
  product: Product;
  onPress: () => void;
}): ReactElement {
  const format = useFormat();
  const newAllergens = getNewAllergens(line.product.containedAllergens, product.containedAllergens);
  const details = [
    product.packSize && formatPackSize(product.packSize),
    product.shelf,
    `${formatQuantity(product.stock, product)} left`,
  ];
  return (
    <ListRow
      title={product.name}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={<ProductPicture image={product.images[0]} categoryIcon={product.categoryIcon} />}
      trailing={
        <Stack gap="xs" align="flex-end">
          <Text figures>{format.unitPrice(product)}</Text>
          {newAllergens.length > 0 && <Badge label="Allergen" tone="red" icon={TriangleAlert} />}
        </Stack>
      }
      onPress={onPress}
    />
  );
}
