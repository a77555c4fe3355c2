import type { ReactElement } from 'react';
import { get, useFormState } from 'react-hook-form';
import { LeaveGuard } from '../../ui/form/LeaveGuard';
import type { Form } from '../../ui/form/use-form';
import type { CheckoutValues } from './checkout-values';

const TEXT_FIELDS = ['address', 'doorNote', 'contactName', 'phone'] as const;

/** Guards only typed text, because the preselected payment method already marks the form as dirty. */
export function CheckoutLeaveGuard({ form }: { form: Form<CheckoutValues> }): ReactElement | null {
  const { isDirty, dirtyFields } = useFormState({ control: form.control });
  const hasTypedText = isDirty && TEXT_FIELDS.some((name) => get(dirtyFields, name));
  return hasTypedText ? <LeaveGuard form={form} /> : null;
}
