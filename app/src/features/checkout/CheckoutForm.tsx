import type { ReactElement } from 'react';
import type { DefaultValues } from 'react-hook-form';
import { useGo } from '../../navigation/use-go';
import { Button } from '../../ui/Button';
import { Card, Section } from '../../ui/Card';
import { TextField } from '../../ui/form/TextField';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { useCartItemCount } from '../cart/cart-store';
import { EmptyCart } from '../cart/EmptyCart';
import { SummaryScreen } from '../cart/SummaryScreen';
import { PaymentMethodField } from '../payments/PaymentMethodField';
import type { CheckoutValues } from './checkout-values';
import { CheckoutLeaveGuard } from './CheckoutLeaveGuard';
import { DestinationSection } from './DestinationSection';
import { OrderReview } from './OrderReview';
import { PlaceOrderAction } from './PlaceOrderAction';
import { SavedAddressField } from './SavedAddressField';
import { SlotSection } from './SlotSection';
import { useCheckoutForm } from './use-checkout-form';
import { usePlaceOrder } from './use-place-order';

export function CheckoutForm({ defaults }: { defaults: DefaultValues<CheckoutValues> }): ReactElement {
  const go = useGo();
  const placeOrder = usePlaceOrder();
  const { form, area, cartQuery, slot, setSlot } = useCheckoutForm(defaults, placeOrder);
  const itemCount = useCartItemCount();
  const cart = cartQuery.data;

  if (!cart || itemCount === 0) {
    return (
      <Screen title="Checkout" width="page">
        <Loaded query={cartQuery}>{() => <EmptyCart />}</Loaded>
      </Screen>
    );
  }

  return (
    <SummaryScreen
      title="Checkout"
      summary={<OrderReview cart={cart} area={area} />}
      mainAction={<PlaceOrderAction form={form} cart={cart} area={area} />}
    >
      <DestinationSection
        form={form}
        addressField={<SavedAddressField form={form} />}
        refusalMessage={area.refusalMessage}
      />
      <SlotSection form={form} area={area} onSelect={setSlot} />
      <Section title="Contact">
        <Card gap="lg">
          <TextField form={form} name="contactName" label="Your name" autoComplete="name" />
          <TextField
            form={form}
            name="phone"
            label="Phone"
            hint="So we can reach you about this order."
            inputMode="tel"
            autoComplete="tel"
          />
        </Card>
      </Section>
      <PaymentMethodField
        form={form}
        name="paymentMethodId"
        total={cart.total}
        slotEndsAt={slot?.endsAt}
        hiddenMethodIds={cart.hiddenPaymentMethodIds}
        fulfilment={area.fulfilment}
        hasAccount
      />
      <Button label="The shop's terms and privacy notice" kind="plain" onPress={() => go.to('AboutShop')} />
      <CheckoutLeaveGuard form={form} />
    </SummaryScreen>
  );
}
