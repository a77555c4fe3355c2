import { useEffect } from 'react';
import { type ControllerRenderProps, type FieldValues, type Path, useController } from 'react-hook-form';
import type { Form } from './use-form';

export interface FieldProps<Values extends FieldValues> {
  form: Form<Values>;
  name: Path<Values>;
  label: string;
  hint?: string | undefined;
}

/** Binds a control to one value of a form. */
export function useField<Values extends FieldValues>(
  { control, shown }: Form<Values>,
  name: Path<Values>,
): ControllerRenderProps<Values> & { error: string | undefined } {
  const { field, fieldState } = useController({ control, name });
  useEffect(() => {
    shown.add(name);
    return () => void shown.delete(name);
  }, [shown, name]);
  return { ...field, error: fieldState.error?.message };
}
