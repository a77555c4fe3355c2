import type { zonePricing } from '@grocer/core/delivery/zone';
import type { ReactElement } from 'react';
import type { Path } from 'react-hook-form';
import type { z } from 'zod';
import { useBranchOptions } from '../../../data/use-branch-options';
import { FieldRow } from '../../../ui/form/FieldRow';
import { MoneyField } from '../../../ui/form/NumberField';
import { SelectField } from '../../../ui/form/SelectField';
import type { Form } from '../../../ui/form/use-form';

export function ZonePricingFields<Values extends z.input<typeof zonePricing>>({
  form,
}: {
  form: Form<Values>;
}): ReactElement {
  const { branchOptions, hasSeveralBranches } = useBranchOptions();
  return (
    <>
      {hasSeveralBranches && (
        <SelectField form={form} name={'branchId' as Path<Values>} label="Branch" options={branchOptions} />
      )}
      <FieldRow>
        <MoneyField form={form} name={'fee' as Path<Values>} label="Delivery fee" />
        <MoneyField form={form} name={'minOrder' as Path<Values>} label="Minimum order" />
      </FieldRow>
      <MoneyField
        form={form}
        name={'freeAbove' as Path<Values>}
        label="Free delivery from"
        hint="Leave it empty to always charge the fee."
      />
    </>
  );
}
