import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Toggle } from '../Toggle';
import { type FieldProps, useField } from './use-field';

export function ToggleField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
}: FieldProps<Values>): ReactElement {
  const { value, onChange } = useField(form, name);
  return <Toggle label={label} hint={hint} value={Boolean(value)} onChange={onChange} />;
}
