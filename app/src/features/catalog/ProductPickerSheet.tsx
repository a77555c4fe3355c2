import { isBundle } from '@grocer/core/catalog/kinds';
import type { Product } from '@grocer/core/catalog/product';
import { type ReactElement, useState } from 'react';
import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Loaded } from '../../ui/Loaded';
import { SearchBox } from '../../ui/SearchBox';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { describeProduct } from './describe-product';
import { ProductPicture } from './ProductPicture';
import { useProducts } from './queries';

interface ProductPickerSheetProps {
  title?: string;
  /** Bundles have no stock of their own, so they are left out by default. */
  includesBundles?: boolean;
  initialSearchText?: string;
  onPick: (product: Product) => void;
  onClose: () => void;
}

export function ProductPickerSheet({
  title = 'Choose a product',
  includesBundles,
  initialSearchText = '',
  onPick,
  onClose,
}: ProductPickerSheetProps): ReactElement {
  const [searchText, setSearchText] = useState(initialSearchText);
  const query = useProducts({ q: searchText || undefined });
  const selectableProducts = query.data?.filter((product) => includesBundles || !isBundle(product));

  return (
    <Sheet
      title={title}
      onClose={onClose}
      searchBox={
        <SearchBox
          label="Search by name or SKU"
          initialText={initialSearchText}
          onSearch={setSearchText}
          autoFocus
        />
      }
    >
      <Loaded query={{ ...query, data: selectableProducts }}>
        {(products) => (
          <RowGroup>
            {products.map((product) => (
              <ListRow
                key={product.id}
                title={product.name}
                subtitle={describeProduct(product)}
                leading={
                  <ProductPicture image={product.images[0]} categoryIcon={product.categoryIcon} width={40} />
                }
                onPress={() => {
                  onClose();
                  onPick(product);
                }}
              />
            ))}
            {products.length === 0 && <ListRow title="No products match" />}
          </RowGroup>
        )}
      </Loaded>
      {query.hasMore && (
        <Text size="small" muted align="center">
          Search to see the rest.
        </Text>
      )}
    </Sheet>
  );
}
