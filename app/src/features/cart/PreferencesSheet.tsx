import type { CartItem } from '@grocer/core/cart/api';
import { type ItemPreferences, itemPreferences } from '@grocer/core/orders/item-preferences';
import type { ReactElement } from 'react';
import { FormSheet } from '../../ui/form/FormSheet';
import { ChipsField } from '../../ui/form/SelectField';
import { TextField } from '../../ui/form/TextField';
import { useForm } from '../../ui/form/use-form';
import { useCart } from './cart-store';

const SUBSTITUTE_OPTIONS = [
  { value: true, label: 'Something similar' },
  { value: false, label: 'Nothing' },
];

interface PreferencesSheetProps {
  item: CartItem;
  defaults: ItemPreferences;
  onClose: () => void;
}

export function PreferencesSheet({
  item: { productId, name, qty },
  defaults,
  onClose,
}: PreferencesSheetProps): ReactElement {
  const applyChanges = useCart((cart) => cart.applyChanges);
  const form = useForm({
    schema: itemPreferences,
    defaults,
    async onSubmit(preferences) {
      applyChanges([{ productId, name, qty, ...preferences }]);
      onClose();
    },
  });
  return (
    <FormSheet title={name} form={form} submit={{ label: 'Save', writes: false }} onClose={onClose}>
      <ChipsField
        form={form}
        name="allowSubstitute"
        label="If it's sold out, send"
        hint="A substitute never costs more, and you can decline it until your order leaves the shop."
        options={SUBSTITUTE_OPTIONS}
      />
      <TextField
        form={form}
        name="pickerNote"
        label="Note for the picker"
        placeholder="Not too ripe, please"
      />
    </FormSheet>
  );
}
