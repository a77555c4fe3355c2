import type { ReactElement } from 'react';
import { Chips, type ChoiceProps } from '../../ui/Chips';
import { Field } from '../../ui/form/Field';

/** Hidden unless there are at least two options. */
export function SettingChips<Value>(props: ChoiceProps<Value>): ReactElement | null {
  if (props.options.length < 2) return null;
  return (
    <Field label={props.label}>
      <Chips {...props} />
    </Field>
  );
}
