import { moneyFigure, parseMoney } from '@grocer/core/money';
import { parseQuantity } from '@grocer/core/quantity';
import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';
import { useStore } from '../../data/current-store';
import { Text } from '../Text';
import { size, space } from '../tokens';
import { TextField } from './TextField';
import { type FieldProps, useField } from './use-field';

interface NumberFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  unit?: string | undefined;
  placeholder?: string;
  autoFocus?: boolean;
  /** Replaces the default action of Enter, which submits the form. */
  onSubmitEditing?: () => void;
  parse?: (typed: string) => number;
  show?: (value: number) => string;
}

/** The form holds a number: null while the box is empty, NaN while what is in it cannot be read. */
export function NumberField<Values extends FieldValues>({
  unit,
  parse = parseQuantity,
  show = String,
  ...field
}: NumberFieldProps<Values>): ReactElement {
  const { value, onChange } = useField(field.form, field.name);
  const unitWidth = size.largeTarget * useWindowDimensions().fontScale;
  const [typed, setTyped] = useState('');
  const read = (text: string): number | null => (text.trim() === '' ? null : parse(text));
  const held: number | null = value ?? null;
  const fromForm = held === null ? '' : show(held);

  return (
    <TextField
      {...field}
      inputMode="decimal"
      selectTextOnFocus
      style={unit ? { paddingEnd: unitWidth } : undefined}
      value={Object.is(read(typed), held) ? typed : fromForm}
      onChangeText={(text) => {
        setTyped(text);
        onChange(read(text));
      }}
      trailing={
        unit && (
          <Text size="small" muted style={{ paddingHorizontal: space.sm }}>
            {unit}
          </Text>
        )
      }
    />
  );
}

/** The form holds minor units. */
export function MoneyField<Values extends FieldValues>(field: NumberFieldProps<Values>): ReactElement {
  const { currency } = useStore().store;
  return (
    <NumberField
      unit={currency}
      parse={(typed) => parseMoney(typed, currency)}
      show={(amount) => moneyFigure(amount, currency)}
      {...field}
    />
  );
}
