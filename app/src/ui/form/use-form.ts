import { Refusal } from '@grocer/core/refusal';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import {
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  get,
  type Path,
  useForm as useHookForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { useTask } from '../use-task';

export interface Form<Values extends FieldValues> extends UseFormReturn<Values, unknown, FieldValues> {
  submit: () => void;
  saving: boolean;
  /** The names of the fields on screen, which can show an error beside them. */
  shown: Set<string>;
}

interface FormOptions<Values extends FieldValues, Parsed> {
  /** An endpoint's input, or part of one, so that the form and the server hold the same rules. */
  schema: z.ZodType<Parsed, Values>;
  defaults: NoInfer<DefaultValues<Values>>;
  onSubmit: (values: Parsed) => Promise<unknown>;
}

/** What was typed stays when saving fails. A refusal appears beside its field, or else as a toast. */
export function useForm<Values extends FieldValues, Parsed extends FieldValues>({
  schema,
  defaults,
  onSubmit,
}: FormOptions<Values, Parsed>): Form<Values> {
  const form = useHookForm<Values, unknown, FieldValues>({
    resolver: zodResolver(schema),
    defaultValues: defaults,
  });
  const [shown] = useState(() => new Set<string>());

  async function save(values: FieldValues): Promise<void> {
    try {
      await onSubmit(values as Parsed);
    } catch (error) {
      if (!(error instanceof Refusal && error.field && shown.has(error.field))) throw error;
      form.setError(error.field as Path<Values>, { message: error.message }, { shouldFocus: true });
    }
  }

  function reportHiddenError(errors: FieldErrors<Values>): void {
    if ([...shown].some((name) => get(errors, `${name}.message`))) return;
    const issue = schema.safeParse(form.getValues()).error?.issues[0];
    if (issue) throw new Refusal('invalid_input', issue.message);
  }

  const [submit, saving] = useTask(() => form.handleSubmit(save, reportHiddenError)());
  return { ...form, submit, saving, shown };
}
