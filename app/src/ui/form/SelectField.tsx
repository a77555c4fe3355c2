import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Chips, type Option } from '../Chips';
import { useInputStyles } from '../Input';
import { OptionSheet } from '../OptionSheet';
import { Row } from '../Stack';
import { Text } from '../Text';
import { useTheme } from '../theme';
import { Touchable } from '../Touchable';
import { Field } from './Field';
import { type FieldProps, useField } from './use-field';

interface OptionFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  options: readonly Option<unknown>[];
}

/** One of many, chosen in a sheet. */
export function SelectField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  options,
}: OptionFieldProps<Values>): ReactElement {
  const theme = useTheme();
  const styles = useInputStyles();
  const { value, onChange, error } = useField(form, name);
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value)?.label;

  return (
    <Field label={label} hint={hint} error={error}>
      <Touchable aria-label={`${label}: ${chosen ?? 'Choose'}`} opensSheet onPress={() => setOpen(true)}>
        <Row justify="space-between" style={[styles.box, Boolean(error) && styles.invalid]}>
          <Text muted={!chosen} numberOfLines={1}>
            {chosen ?? 'Choose'}
          </Text>
          <ChevronDown size={20} color={theme.muted} />
        </Row>
      </Touchable>
      {open && (
        <OptionSheet
          label={label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}

/** One of a few, all in view. */
export function ChipsField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  options,
}: OptionFieldProps<Values>): ReactElement {
  const { value, onChange, error } = useField(form, name);
  return (
    <Field label={label} hint={hint} error={error}>
      <Chips label={label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}
