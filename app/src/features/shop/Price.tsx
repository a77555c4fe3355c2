import type { ShopProduct } from '@grocer/core/shop/shop-product';
import type { ReactElement } from 'react';
import type { TextProps } from '../../ui/Text';
import { OfferPrice } from '../offers/OfferPrice';
import { useProductOffers } from '../offers/RunningOffersProvider';

export function Price({ product, size }: { product: ShopProduct } & Pick<TextProps, 'size'>): ReactElement {
  const { currentPrice } = useProductOffers(product);
  const unit = product.sellByWeight ? product.unit : undefined;
  return <OfferPrice price={currentPrice} regularPrice={product.price} unit={unit} size={size} />;
}
