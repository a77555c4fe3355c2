import { offersApi } from '@grocer/core/offers/api';
import type { CodeDeal } from '@grocer/core/offers/deal';
import { type DiscountCode, discountCodeFields } from '@grocer/core/offers/discount-code';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { showDone } from '../../data/toast';
import { useFormat } from '../../data/use-format';
import type { Option } from '../../ui/Chips';
import { ConfirmButton } from '../../ui/Confirm';
import { FieldRow } from '../../ui/form/FieldRow';
import { FormSheet } from '../../ui/form/FormSheet';
import { MoneyField, NumberField } from '../../ui/form/NumberField';
import { ChipsField } from '../../ui/form/SelectField';
import { TextField } from '../../ui/form/TextField';
import { useForm } from '../../ui/form/use-form';
import { PeriodFields } from './PeriodFields';
import { useOffersAction } from './queries';

const DEAL_OPTIONS: Option<CodeDeal['kind']>[] = [
  { value: 'percent_off', label: 'A percentage' },
  { value: 'amount_off', label: 'An amount' },
];

export function CodeSheet({
  code,
  onClose,
}: {
  code: DiscountCode | undefined;
  onClose: () => void;
}): ReactElement {
  const today = useFormat().today();
  const createCode = useOffersAction(offersApi.createCode);
  const updateCode = useOffersAction(offersApi.updateCode);
  const deleteCode = useOffersAction(offersApi.deleteCode);
  const form = useForm({
    schema: discountCodeFields,
    defaults: code ?? {
      code: '',
      deal: { kind: 'percent_off' },
      minSubtotal: null,
      maxUses: null,
      maxUsesPerCustomer: 1,
      startDate: today,
      endDate: null,
    },
    async onSubmit(fields) {
      await (code ? updateCode({ ...fields, codeId: code.id }) : createCode(fields));
      onClose();
      showDone('Code saved');
    },
  });
  const dealKind = useWatch({ control: form.control, name: 'deal.kind' });

  return (
    <FormSheet
      title={code ? 'Discount code' : 'New discount code'}
      form={form}
      submit={{ label: 'Save code' }}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="code"
        label="Code"
        placeholder="WELCOME10"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <ChipsField form={form} name="deal.kind" label="Takes off" options={DEAL_OPTIONS} />
      <FieldRow>
        {dealKind === 'percent_off' && (
          <NumberField form={form} name="deal.percent" label="Percent off" unit="%" />
        )}
        {dealKind === 'amount_off' && <MoneyField form={form} name="deal.amount" label="Amount off" />}
        <MoneyField form={form} name="minSubtotal" label="Minimum spend" placeholder="None" />
      </FieldRow>
      <FieldRow>
        <NumberField form={form} name="maxUses" label="Uses in total" placeholder="No limit" />
        <NumberField form={form} name="maxUsesPerCustomer" label="Uses per customer" placeholder="No limit" />
      </FieldRow>
      <PeriodFields form={form} />
      {code && (
        <ConfirmButton
          label="Delete code"
          question={`Delete ${code.code}?`}
          consequence="Nobody can use it again. Orders already placed keep their savings."
          onPress={() => deleteCode({ codeId: code.id }).then(onClose)}
        />
      )}
    </FormSheet>
  );
}
