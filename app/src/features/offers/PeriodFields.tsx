import type { Period } from '@grocer/core/offers/period';
import type { ReactElement } from 'react';
import type { Path } from 'react-hook-form';
import { DateField } from '../../ui/form/DateTimeField';
import { FieldRow } from '../../ui/form/FieldRow';
import type { Form } from '../../ui/form/use-form';

export function PeriodFields<Values extends Period>({ form }: { form: Form<Values> }): ReactElement {
  return (
    <FieldRow>
      <DateField form={form} name={'startDate' as Path<Values>} label="First day" />
      <DateField form={form} name={'endDate' as Path<Values>} label="Last day" hint="Empty for no end." />
    </FieldRow>
  );
}
