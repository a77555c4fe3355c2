import type { ShopProduct } from '@grocer/core/shop/shop-product';
import type { ReactElement } from 'react';
import type { PagedQuery } from '../../data/use-paged-query';
import { PagedList } from '../../ui/PagedList';
import { ProductCard } from './ProductCard';
import { useProductColumnCount } from './use-shop-layout';

interface ProductListProps {
  query: PagedQuery<ShopProduct>;
  header: ReactElement;
  empty: ReactElement;
  scrollResetKey?: string;
}

export function ProductList(props: ProductListProps): ReactElement {
  return (
    <PagedList
      {...props}
      columns={useProductColumnCount()}
      renderItem={(product) => <ProductCard product={product} />}
    />
  );
}
