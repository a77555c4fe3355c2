import type { AvailableSlot } from '@grocer/core/delivery/slot';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import type { Form } from '../../ui/form/use-form';
import type { CheckoutValues } from './checkout-values';

interface CheckoutFacts {
  slot: AvailableSlot | undefined;
  paymentMethodId: string | undefined;
}

/** The form's selections that rules depend on. The form holds only a slot's id, so the caller supplies the slot. */
export function useCheckoutFacts(form: Form<CheckoutValues>): [CheckoutFacts, (slot: AvailableSlot) => void] {
  const [lastSelectedSlot, setSlot] = useState<AvailableSlot>();
  const [slotId, paymentMethodId] = useWatch({ control: form.control, name: ['slotId', 'paymentMethodId'] });
  return [{ slot: slotId ? lastSelectedSlot : undefined, paymentMethodId }, setSlot];
}
