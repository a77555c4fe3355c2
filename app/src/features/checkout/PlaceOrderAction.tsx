import type { PricedCart } from '@grocer/core/cart/price-cart';
import type { ReactElement } from 'react';
import { useFormat } from '../../data/use-format';
import { SubmitButton } from '../../ui/form/SubmitButton';
import type { Form } from '../../ui/form/use-form';
import { CartProblems } from '../cart/CartProblems';
import { DeliveryProgress } from '../cart/DeliveryProgress';
import { RefusalNotices } from '../cart/RuleNotices';
import type { DeliveryArea } from '../cart/use-delivery-area';
import type { CheckoutValues } from './checkout-values';
import { SelectionErrorHint } from './SelectionErrorHint';

interface PlaceOrderActionProps {
  form: Form<CheckoutValues>;
  cart: PricedCart;
  area: DeliveryArea;
}

/** The submit button, under whatever is blocking the order. */
export function PlaceOrderAction({ form, cart, area }: PlaceOrderActionProps): ReactElement {
  const format = useFormat();
  const isEmpty = cart.lines.length === 0;
  const isBelowMinimum = area.hasExactTerms && cart.amountToMinimum > 0;
  const isRefused = area.refusalMessage !== undefined || cart.refusalMessages.length > 0;
  const isBlocked = isEmpty || isBelowMinimum || isRefused || cart.problems.length > 0;

  return (
    <>
      <SelectionErrorHint form={form} />
      <CartProblems problems={cart.problems} />
      <RefusalNotices messages={cart.refusalMessages} />
      {isBelowMinimum && <DeliveryProgress cart={cart} />}
      <SubmitButton
        form={form}
        label={isEmpty ? 'Place order' : `Place order · ${format.money(cart.total)}`}
        disabled={isBlocked}
      />
    </>
  );
}
