import { stockApi } from '@grocer/core/stock/api';
import type { z } from 'zod';
import { showDone } from '../../data/toast';
import { type Form, useForm } from '../../ui/form/use-form';

// The lines of waste and transfers are those of goods in, without `useBy`.
const schema = stockApi.receive.input;

export type StockLinesValues = z.input<typeof schema>;
export type StockLinesForm = Form<StockLinesValues>;

/** A list of products and quantities. Once `save` succeeds, the form is cleared for the next list. */
export function useStockLinesForm(
  save: (values: z.output<typeof schema>) => Promise<unknown>,
  successMessage: string,
): StockLinesForm {
  const form: StockLinesForm = useForm({
    schema,
    defaults: { note: '', items: [] },
    async onSubmit(values) {
      await save(values);
      form.reset();
      showDone(successMessage);
    },
  });
  return form;
}
