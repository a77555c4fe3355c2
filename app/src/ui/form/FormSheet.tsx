import { type ReactElement, type ReactNode, useState } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import type { ButtonProps } from '../Button';
import { Sheet } from '../Sheet';
import { DiscardSheet } from './LeaveGuard';
import { SubmitButton } from './SubmitButton';
import type { Form } from './use-form';

interface FormSheetProps<Values extends FieldValues> {
  title: string;
  form: Form<Values>;
  submit: Omit<ButtonProps, 'onPress'>;
  onClose: () => void;
  children: ReactNode;
}

/** A short form in a sheet. Closing it asks first if something was typed. */
export function FormSheet<Values extends FieldValues>({
  title,
  form,
  submit,
  onClose,
  children,
}: FormSheetProps<Values>): ReactElement {
  const { isDirty } = useFormState({ control: form.control });
  const [asking, setAsking] = useState(false);
  return (
    <Sheet
      title={title}
      onClose={isDirty ? () => setAsking(true) : onClose}
      footer={<SubmitButton form={form} {...submit} />}
    >
      {children}
      {asking && <DiscardSheet onDiscard={onClose} onClose={() => setAsking(false)} />}
    </Sheet>
  );
}
