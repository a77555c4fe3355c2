import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { MultiChips, type Option } from '../Chips';
import { Field } from './Field';
import { type FieldProps, useField } from './use-field';

/** Any number of `options`. The form holds the selected values, in the order of `options`. */
export function MultiChipsField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  options,
  large,
}: FieldProps<Values> & { options: readonly Option<string | number>[]; large?: boolean }): ReactElement {
  const { value, onChange, error } = useField(form, name);
  return (
    <Field label={label} hint={hint} error={error}>
      <MultiChips label={label} options={options} large={large} value={value ?? []} onChange={onChange} />
    </Field>
  );
}
