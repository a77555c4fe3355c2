import type { ReactElement } from 'react';
import { Card, Section } from '../../ui/Card';
import { TextField } from '../../ui/form/TextField';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { AddressField } from '../addresses/AddressField';
import { CartLines } from '../cart/CartLines';
import { CartTotals } from '../cart/CartTotals';
import { DraftCart } from '../cart/DraftCart';
import { EmptyCartButton } from '../cart/EmptyCartButton';
import { SummaryScreen } from '../cart/SummaryScreen';
import { BLANK_CHECKOUT_VALUES } from '../checkout/checkout-values';
import { CheckoutLeaveGuard } from '../checkout/CheckoutLeaveGuard';
import { DestinationSection } from '../checkout/DestinationSection';
import { PlaceOrderAction } from '../checkout/PlaceOrderAction';
import { SlotSection } from '../checkout/SlotSection';
import { useCheckoutForm } from '../checkout/use-checkout-form';
import { PaymentMethodField } from '../payments/PaymentMethodField';
import { QuickEntry } from '../shopping-list/QuickEntry';
import { usePlacePhoneOrder } from './use-place-phone-order';

export function PhoneOrderScreen(): ReactElement {
  return (
    <DraftCart name="phone-order">
      <PhoneOrderForm />
    </DraftCart>
  );
}

function PhoneOrderForm(): ReactElement {
  const placePhoneOrder = usePlacePhoneOrder();
  const { form, area, cartQuery, slot, setSlot } = useCheckoutForm(BLANK_CHECKOUT_VALUES, placePhoneOrder);
  const cart = cartQuery.data;

  if (!cart) {
    return (
      <Screen title="Phone order" width="page">
        <Loaded query={cartQuery} />
      </Screen>
    );
  }
  return (
    <SummaryScreen
      title="Phone order"
      actions={<EmptyCartButton />}
      summary={
        cart.lines.length > 0 ? (
          <CartTotals cart={cart} area={area} />
        ) : (
          <Card>
            <Text muted>The total appears once you add an item.</Text>
          </Card>
        )
      }
      mainAction={<PlaceOrderAction form={form} cart={cart} area={area} />}
    >
      <Section title="Caller">
        <Card gap="lg">
          <TextField form={form} name="contactName" label="Name" autoCapitalize="words" autoComplete="off" />
          <TextField form={form} name="phone" label="Phone" inputMode="tel" autoComplete="off" />
        </Card>
      </Section>
      <DestinationSection
        form={form}
        addressField={<AddressField form={form} name="address" label="Address" />}
        refusalMessage={area.refusalMessage}
      />
      <Section title="Items">
        <QuickEntry branchId={area.branchArgs?.branchId} />
        {/* Newest first, so that each entry appears under the field. */}
        <CartLines cart={{ ...cart, lines: [...cart.lines].reverse() }} />
      </Section>
      <SlotSection form={form} area={area} onSelect={setSlot} />
      <PaymentMethodField
        form={form}
        name="paymentMethodId"
        total={cart.total}
        slotEndsAt={slot?.endsAt}
        hiddenMethodIds={cart.hiddenPaymentMethodIds}
        fulfilment={area.fulfilment}
        hasAccount={false}
      />
      <CheckoutLeaveGuard form={form} />
    </SummaryScreen>
  );
}
