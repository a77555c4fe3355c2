import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import type { Form } from '../../ui/form/use-form';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import type { CheckoutValues } from './checkout-values';

/** An invalid text field scrolls into view when it takes focus. These two pickers cannot, so this points to them. */
export function SelectionErrorHint({ form }: { form: Form<CheckoutValues> }): ReactElement | null {
  const { red } = useTheme().tones;
  const { errors } = useFormState({ control: form.control });

  if (!errors.slotId && !errors.paymentMethodId) return null;
  return (
    <Text size="small" bold align="center" color={red.ink}>
      {errors.slotId ? 'Choose a time first.' : 'Check the way to pay first.'}
    </Text>
  );
}
