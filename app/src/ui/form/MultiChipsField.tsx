import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Chip, type Option } from '../Chips';
import { Row } from '../Stack';
import { Field } from './Field';
import { type FieldProps, useField } from './use-field';

/** Any number of `options`. The form holds the selected values, in the order of `options`. */
export function MultiChipsField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  options,
}: FieldProps<Values> & { options: readonly Option<string | number>[] }): ReactElement {
  const { value, onChange, error } = useField(form, name);
  const selectedValues: (string | number)[] = value ?? [];

  function toggleValue(toggledValue: string | number): void {
    const nextValues = new Set(selectedValues);
    if (nextValues.has(toggledValue)) nextValues.delete(toggledValue);
    else nextValues.add(toggledValue);
    onChange(options.map((option) => option.value).filter((optionValue) => nextValues.has(optionValue)));
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <Row role="group" aria-label={label} wrap>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            selected={selectedValues.includes(option.value)}
            onPress={() => toggleValue(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}
