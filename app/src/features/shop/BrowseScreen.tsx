import type { ProductSort } from '@grocer/core/catalog/product-query';
import { HOME_SECTION_LABELS } from '@grocer/core/stores/layout';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useGo } from '../../navigation/use-go';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { CategoryChips } from './CategoryChips';
import { ProductFilterBar } from './ProductFilterBar';
import { ProductList } from './ProductList';
import { type ProductFilters, useShopCategories, useShopProducts } from './queries';
import { type FilteredSection, SECTION_FILTERS } from './section-filters';
import { ShopScreen } from './ShopScreen';

export interface BrowseParams {
  categoryId?: string;
  section?: FilteredSection;
  sort?: ProductSort;
  /** An offer's id, or `any`. */
  offer?: string;
}

export function BrowseScreen({ categoryId, section, sort, offer }: BrowseParams): ReactElement {
  const go = useGo();
  const categories = useShopCategories().data ?? [];
  const categoryName = categories.find(({ id }) => id === categoryId)?.name;
  const sectionFilters: ProductFilters = { ...(section && SECTION_FILTERS[section]) };
  // Unset filters are left out, so that the cache key equals the one that the home screen loaded.
  const query = useShopProducts({
    ...sectionFilters,
    ...(categoryId && { categoryId }),
    ...(sort && { sort }),
    ...(offer && { offer }),
  });

  return (
    <ShopScreen
      title={(section ? HOME_SECTION_LABELS[section] : categoryName) ?? 'Products'}
      actions={
        <Button
          label="Search the shop"
          kind="secondary"
          icon={Search}
          iconOnly
          onPress={() => go.toTab('ShopSearch')}
        />
      }
      toolbar={
        !section && categories.length > 1 && <CategoryChips categories={categories} selectedId={categoryId} />
      }
      scroll={false}
    >
      <ProductList
        scrollResetKey={`${categoryId}:${sort}:${offer}`}
        query={query}
        header={
          <ProductFilterBar
            sort={sort}
            defaultSort={sectionFilters.sort ?? 'name'}
            isOffersOnly={section === 'offers' ? undefined : Boolean(offer)}
          />
        }
        empty={
          <EmptyState
            icon={ShoppingBasket}
            title="Nothing here right now"
            detail="Try another category, or change the filters."
          />
        }
      />
    </ShopScreen>
  );
}
