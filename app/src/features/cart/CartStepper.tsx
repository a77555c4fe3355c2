import { formatQuantity } from '@grocer/core/quantity';
import type { ShopProduct } from '@grocer/core/shop/shop-product';
import type { ReactElement } from 'react';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Stepper } from '../../ui/Stepper';
import { useLiveStock } from '../catalog/use-live-stock';
import { useCartQuantity } from './use-cart-quantity';

interface CartStepperProps {
  product: ShopProduct;
  /** Where it is shown: on a product's card, on its page, or on a line of the cart. */
  variant: 'card' | 'page' | 'line';
}

/** It holds the cart subscription, so a tap re-renders this control and not the list around it. */
export function CartStepper({ product: listedProduct, variant }: CartStepperProps): ReactElement {
  const product = useLiveStock(listedProduct);
  const [quantity, setQuantity] = useCartQuantity(product);
  const isSoldOut = product.stock <= 0;

  if (quantity === 0 && variant === 'page') {
    return (
      <Button
        label={isSoldOut ? 'Sold out' : 'Add to cart'}
        disabled={isSoldOut}
        onPress={() => setQuantity(product.step)}
      />
    );
  }
  if (quantity === 0 && isSoldOut) return <Badge label="Sold out" />;
  return (
    <Stepper
      collapsible
      filled={variant !== 'line'}
      label={product.name}
      value={quantity}
      step={product.step}
      formatValue={(value) => formatQuantity(value, product)}
      onChange={setQuantity}
    />
  );
}
