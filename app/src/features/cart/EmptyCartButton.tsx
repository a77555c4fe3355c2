import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { ConfirmButton } from '../../ui/Confirm';
import { useCart } from './cart-store';

export function EmptyCartButton(): ReactElement | null {
  const { items, applyChanges } = useCart((state) => state);
  if (items.length === 0) return null;
  return (
    <ConfirmButton
      label="Empty cart"
      icon={Trash}
      iconOnly
      kind="secondary"
      writes={false}
      question="Empty the cart?"
      consequence="Everything in it is removed."
      onPress={() => applyChanges(items.map((item) => ({ ...item, qty: 0 })))}
    />
  );
}
