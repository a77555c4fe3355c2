import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Chips } from '../../ui/Chips';
import { TextField } from '../../ui/form/TextField';
import { type FieldProps, useField } from '../../ui/form/use-field';
import { Stack } from '../../ui/Stack';

interface ReasonFieldProps<Values extends FieldValues> extends Pick<FieldProps<Values>, 'form' | 'name'> {
  presets: readonly string[];
}

/** A text field that one tap on a preset fills in. */
export function ReasonField<Values extends FieldValues>({
  form,
  name,
  presets,
}: ReasonFieldProps<Values>): ReactElement {
  const { value, onChange } = useField(form, name);
  const options = presets.map((preset) => ({ value: preset, label: preset }));
  return (
    <Stack>
      <TextField form={form} name={name} label="Reason" hint="The shop and the customer both see it." />
      <Chips<string> large label="Usual reasons" options={options} value={value} onChange={onChange} />
    </Stack>
  );
}
