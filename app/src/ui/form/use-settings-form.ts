import { useEffect, useEffectEvent } from 'react';
import { type DefaultValues, type FieldValues, useFormState } from 'react-hook-form';
import type { z } from 'zod';
import { showDone } from '../../data/toast';
import { type Form, useForm } from './use-form';

interface SettingsFormOptions<Values> {
  schema: z.ZodType<Values, Values>;
  /** The server's copy. `schema` selects the form's fields from it. */
  saved: NoInfer<Values>;
  save: (values: Values) => Promise<unknown>;
}

/** A form that stays open after saving, and follows changes to `saved` while it has no edits. */
export function useSettingsForm<Values extends FieldValues>({
  schema,
  saved,
  save,
}: SettingsFormOptions<Values>): Form<Values> {
  const form: Form<Values> = useForm({
    schema,
    defaults: schema.parse(saved) as DefaultValues<Values>,
    async onSubmit(values) {
      const submittedValues = form.getValues();
      await save(values);
      form.reset(submittedValues, { keepValues: true });
      showDone('Saved.');
    },
  });
  const { isDirty } = useFormState({ control: form.control });

  const applySavedValues = useEffectEvent((values: Values) => {
    if (!isDirty) form.reset(schema.parse(values));
  });
  useEffect(() => applySavedValues(saved), [saved]);
  return form;
}
