import type { ReactElement } from 'react';
import { Loaded } from '../../ui/Loaded';
import { AllProductsButton } from './AllProductsButton';
import { CategoryTiles } from './CategoryTiles';
import { useShopCategories } from './queries';
import { ShopScreen } from './ShopScreen';

export function CategoriesScreen(): ReactElement {
  return (
    <ShopScreen title="Categories">
      <AllCategories />
    </ShopScreen>
  );
}

export function AllCategories(): ReactElement {
  return (
    <Loaded query={useShopCategories()}>
      {(categories) => (
        <>
          <CategoryTiles categories={categories} />
          <AllProductsButton />
        </>
      )}
    </Loaded>
  );
}
