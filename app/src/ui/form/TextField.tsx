import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Input, type InputProps } from '../Input';
import { Field } from './Field';
import { type FieldProps, useField } from './use-field';

export function TextField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  ...input
}: FieldProps<Values> & InputProps): ReactElement {
  const { ref, value, onChange, onBlur, error } = useField(form, name);
  return (
    <Field label={label} hint={hint} error={error}>
      <Input
        ref={ref}
        aria-label={label}
        invalid={Boolean(error)}
        value={value ?? ''}
        onChangeText={onChange}
        onBlur={onBlur}
        onSubmitEditing={input.multiline ? undefined : () => form.submit()}
        {...input}
      />
    </Field>
  );
}

export function EmailField<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
  return (
    <TextField inputMode="email" autoComplete="email" autoCapitalize="none" autoCorrect={false} {...props} />
  );
}
