import Tags from 'lucide-react-native/icons/tags';
import type { ReactElement } from 'react';
import { IconTile } from '../../../ui/IconTile';
import { CATEGORY_LOOKS } from '../category-looks';
import { useCategories, useReorderCategories } from '../queries';
import { CategorySheet } from './CategorySheet';
import { SortedListScreen } from './SortedListScreen';

export function CategoriesScreen(): ReactElement {
  return (
    <SortedListScreen
      title="Categories"
      addLabel="Add category"
      emptyState={{
        icon: Tags,
        title: 'No categories yet',
        detail: 'Add aisles like Fruit or Bakery, so that customers can browse.',
      }}
      query={useCategories()}
      onReorder={useReorderCategories()}
      getRowContent={({ icon }) => ({ leading: <IconTile {...CATEGORY_LOOKS[icon]} /> })}
      renderSheet={(category, onClose) => <CategorySheet category={category} onClose={onClose} />}
    />
  );
}
