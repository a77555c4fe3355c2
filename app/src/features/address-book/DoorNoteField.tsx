import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextField } from '../../ui/form/TextField';
import type { FieldProps } from '../../ui/form/use-field';

export function DoorNoteField<Values extends FieldValues>(
  props: Pick<FieldProps<Values>, 'form' | 'name'>,
): ReactElement {
  return <TextField {...props} label="Door note" placeholder="Flat, buzzer or gate code (optional)" />;
}
