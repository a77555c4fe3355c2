import { stockApi } from '@grocer/core/stock/api';
import type { z } from 'zod';
import { showDone } from '../../data/toast';
import { type Form, useForm } from '../../ui/form/use-form';
import { useSavedDraft } from './use-stock-lines-draft';

// The lines of waste and transfers are those of goods in, without `useBy`.
const schema = stockApi.receive.input;

export type StockLinesValues = z.input<typeof schema>;
export type StockLinesForm = Form<StockLinesValues>;

/** A list of products and quantities. Once `save` succeeds, the form is cleared for the next list. */
export function useStockLinesForm(
  save: (values: z.output<typeof schema>) => Promise<unknown>,
  successMessage: string,
): StockLinesForm {
  const [, updateDraft] = useSavedDraft();
  const form: StockLinesForm = useForm({
    schema,
    defaults: { note: '', items: [] },
    async onSubmit(values) {
      await save(values);
      // Awaited, so that a reload after the confirmation cannot restore lines that were already saved.
      await updateDraft(() => null).finally(() => form.reset());
      showDone(successMessage);
    },
  });
  return form;
}
