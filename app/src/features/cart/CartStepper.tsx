import { formatQuantity } from '@grocer/core/quantity';
import type { ShopProduct } from '@grocer/core/shop/shop-product';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Stepper } from '../../ui/Stepper';
import { useLiveStock } from '../catalog/use-live-stock';
import { useCartQuantity } from './use-cart-quantity';

interface CartStepperProps {
  product: ShopProduct;
  /** Shows a labelled button instead of a round one while the product is not in the cart. */
  isMainAction?: boolean;
}

/** It holds the cart subscription, so a tap re-renders this control and not the list around it. */
export function CartStepper({ product: listedProduct, isMainAction }: CartStepperProps): ReactElement {
  const product = useLiveStock(listedProduct);
  const [quantity, setQuantity] = useCartQuantity(product);

  if (quantity === 0 && product.stock <= 0) return <Badge label="Sold out" />;
  if (quantity === 0 && isMainAction) {
    return <Button label="Add to cart" icon={Plus} onPress={() => setQuantity(product.step)} />;
  }
  return (
    <Stepper
      collapsible
      label={product.name}
      value={quantity}
      step={product.step}
      formatValue={(value) => formatQuantity(value, product)}
      onChange={setQuantity}
    />
  );
}
