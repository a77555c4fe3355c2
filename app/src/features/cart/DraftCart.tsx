import type { ReactElement, ReactNode } from 'react';
import { CartPricingProvider } from './CartPricingProvider';
import { CartProvider } from './CartProvider';

/** A cart that staff fill for someone else. It is saved on the device under `name`, apart from their own. */
export function DraftCart({ name, children }: { name: string; children: ReactNode }): ReactElement {
  return (
    <CartProvider key={name} name={name}>
      <CartPricingProvider isPhoneOrder>{children}</CartPricingProvider>
    </CartProvider>
  );
}
