import type { CartItem } from '@grocer/core/cart/api';
import {
  DEFAULT_ITEM_PREFERENCES,
  type ItemPreferences,
  itemPreferences,
} from '@grocer/core/orders/item-preferences';
import Ban from 'lucide-react-native/icons/ban';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Repeat from 'lucide-react-native/icons/repeat';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { FormSheet } from '../../ui/form/FormSheet';
import { ChipsField } from '../../ui/form/SelectField';
import { TextField } from '../../ui/form/TextField';
import { useForm } from '../../ui/form/use-form';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { size, space } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useCart } from './cart-store';

const SUBSTITUTE_OPTIONS = [
  { value: true, label: 'Something similar' },
  { value: false, label: 'Nothing' },
];

export function ItemPreferencesButton({ item }: { item: CartItem }): ReactElement {
  const theme = useTheme();
  const [isEditing, setIsEditing] = useState(false);
  const { allowSubstitute, pickerNote } = { ...DEFAULT_ITEM_PREFERENCES, ...item };
  const Icon = allowSubstitute ? Repeat : Ban;
  return (
    <>
      <Touchable onPress={() => setIsEditing(true)} style={styles.button}>
        <Icon size={16} color={theme.muted} />
        <Text size="small" muted numberOfLines={1}>
          If sold out: {allowSubstitute ? 'something similar' : 'nothing'}
          {pickerNote !== '' && ` · “${pickerNote}”`}
        </Text>
        <ChevronRight size={16} color={theme.muted} />
      </Touchable>
      {isEditing && (
        <PreferencesSheet
          item={item}
          defaults={{ allowSubstitute, pickerNote }}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

interface PreferencesSheetProps {
  item: CartItem;
  defaults: ItemPreferences;
  onClose: () => void;
}

function PreferencesSheet({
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

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.target,
    marginTop: -space.md,
    paddingHorizontal: space.md,
  },
});
