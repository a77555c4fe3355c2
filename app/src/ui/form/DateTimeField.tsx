import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { DateTimeInputProps } from '../../ports/date-time-input';
import { usePorts } from '../../ports/ports';
import { Field } from './Field';
import { type FieldProps, useField } from './use-field';

type DateLimits = Pick<DateTimeInputProps, 'min' | 'max'>;

/** The form holds YYYY-MM-DD, or null while the field is empty. */
export function DateField<Values extends FieldValues>(props: FieldProps<Values> & DateLimits): ReactElement {
  return <PickerField mode="date" {...props} />;
}

/** The form holds HH:mm, or null while the field is empty. */
export function TimeField<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
  return <PickerField mode="time" {...props} />;
}

function PickerField<Values extends FieldValues>({
  form,
  name,
  hint,
  ...input
}: FieldProps<Values> & DateLimits & Pick<DateTimeInputProps, 'mode'>): ReactElement {
  const { DateTimeInput } = usePorts();
  const { value, onChange, error } = useField(form, name);
  return (
    <Field label={input.label} hint={hint} error={error}>
      <DateTimeInput {...input} value={value ?? null} onChange={onChange} invalid={Boolean(error)} />
    </Field>
  );
}
