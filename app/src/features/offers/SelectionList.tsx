import type { Category } from '@grocer/core/catalog/category';
import type { ProductSelection } from '@grocer/core/catalog/product-selection';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useFormat } from '../../data/use-format';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { ProductPicture } from '../catalog/ProductPicture';
import { useSelectedProducts } from './use-selected-products';

interface SelectionListProps {
  selection: ProductSelection;
  categories: Category[];
  onRemove: (field: keyof ProductSelection, id: string) => void;
}

export function SelectionList({ selection, categories, onRemove }: SelectionListProps): ReactElement | null {
  const format = useFormat();
  const { items: products, unavailableIds } = useSelectedProducts(selection.productIds);

  const categoryRows = selection.categoryIds.map((id) => {
    const category = categories.find((candidate) => candidate.id === id);
    return {
      id,
      field: 'categoryIds' as const,
      title: category?.name ?? 'Deleted category',
      subtitle: 'The whole category',
      picture: { image: null, categoryIcon: category?.icon ?? null },
    };
  });
  const productRows = selection.productIds.map((id) => {
    const product = products.find((candidate) => candidate.id === id);
    return {
      id,
      field: 'productIds' as const,
      title:
        product?.name ?? (unavailableIds.includes(id) ? "A product that isn't in the shop now" : 'Loading…'),
      subtitle: product && format.unitPrice(product),
      picture: { image: product?.images[0], categoryIcon: product?.categoryIcon ?? null },
    };
  });
  const rows = [...categoryRows, ...productRows];

  if (rows.length === 0) return null;
  return (
    <RowGroup>
      {rows.map(({ id, field, title, subtitle, picture }) => (
        <ListRow
          key={id}
          title={title}
          subtitle={subtitle}
          leading={<ProductPicture {...picture} width={40} />}
          trailing={
            <Button
              label={`Remove ${title}`}
              kind="plain"
              icon={X}
              iconOnly
              onPress={() => onRemove(field, id)}
            />
          }
        />
      ))}
    </RowGroup>
  );
}
