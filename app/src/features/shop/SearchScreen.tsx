import type { ProductSort } from '@grocer/core/catalog/product-query';
import { useIsFocused } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useGo } from '../../navigation/use-go';
import { EmptyState } from '../../ui/EmptyState';
import { SearchBox } from '../../ui/SearchBox';
import { ShoppingListButton } from '../cart/ShoppingListButton';
import { AllCategories } from './CategoriesScreen';
import { ProductFilterBar } from './ProductFilterBar';
import { ProductList } from './ProductList';
import { useShopProducts } from './queries';
import { ShopScreen } from './ShopScreen';

export interface SearchParams {
  q?: string | undefined;
  sort?: ProductSort;
  offer?: string;
}

export function SearchScreen({ q, sort, offer }: SearchParams): ReactElement {
  const go = useGo();
  const isFocused = useIsFocused();
  return (
    <ShopScreen
      title="Search"
      actions={<ShoppingListButton />}
      scroll={!q}
      toolbar={
        <SearchBox
          // The tab stays mounted, and `autoFocus` acts only on mount.
          key={String(isFocused)}
          label="Search the shop"
          initialText={q}
          autoFocus={isFocused && !q}
          onSearch={(text) => go.setParams({ q: text || undefined })}
        />
      }
    >
      {q ? <SearchResults q={q} sort={sort} offer={offer} /> : <AllCategories />}
    </ShopScreen>
  );
}

function SearchResults({ q, sort, offer }: SearchParams): ReactElement {
  return (
    <ProductList
      scrollResetKey={`${q}:${sort}:${offer}`}
      query={useShopProducts({ q, sort, offer })}
      header={<ProductFilterBar sort={sort} isOffersOnly={Boolean(offer)} />}
      empty={
        <EmptyState
          icon={SearchX}
          title={`Nothing found for “${q}”`}
          detail="Try a shorter or more general word."
        />
      }
    />
  );
}
