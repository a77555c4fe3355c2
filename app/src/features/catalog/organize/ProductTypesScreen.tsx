import { isBundle } from '@grocer/core/catalog/kinds';
import type { ProductType } from '@grocer/core/catalog/product-type';
import type { LucideIcon } from 'lucide-react-native';
import Boxes from 'lucide-react-native/icons/boxes';
import Package from 'lucide-react-native/icons/package';
import Shapes from 'lucide-react-native/icons/shapes';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactElement } from 'react';
import { IconTile } from '../../../ui/IconTile';
import { describeProductType } from '../describe-product-type';
import { useProductTypes, useReorderProductTypes } from '../queries';
import { ProductTypeSheet } from './ProductTypeSheet';
import { SortedListScreen } from './SortedListScreen';

export function ProductTypesScreen(): ReactElement {
  return (
    <SortedListScreen
      title="Product types"
      addLabel="Add type"
      emptyState={{
        icon: Shapes,
        title: 'No product types',
        detail: 'Every product needs one. Add a type to begin.',
      }}
      query={useProductTypes()}
      onReorder={useReorderProductTypes()}
      getRowContent={(type) => ({
        leading: <IconTile icon={getTypeIcon(type)} />,
        subtitle: describeProductType(type),
      })}
      renderSheet={(type, onClose) => <ProductTypeSheet type={type} onClose={onClose} />}
    />
  );
}

function getTypeIcon(type: ProductType): LucideIcon {
  if (isBundle(type)) return Boxes;
  return type.sellByWeight ? Weight : Package;
}
