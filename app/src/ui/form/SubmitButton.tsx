import type { ReactElement } from 'react';
import { Button, type ButtonProps } from '../Button';

interface SubmitButtonProps extends Omit<ButtonProps, 'onPress'> {
  form: { submit: () => void; saving: boolean };
}

export function SubmitButton({ form, ...button }: SubmitButtonProps): ReactElement {
  return <Button writes busy={form.saving} onPress={form.submit} {...button} />;
}
