import { isMultibuy, type OfferDeal } from '@grocer/core/offers/deal';
import type { OfferFields } from '@grocer/core/offers/offer';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { Option } from '../../ui/Chips';
import { FieldRow } from '../../ui/form/FieldRow';
import { MoneyField, NumberField } from '../../ui/form/NumberField';
import { SelectField } from '../../ui/form/SelectField';
import type { Form } from '../../ui/form/use-form';
import { Text } from '../../ui/Text';

const DEAL_OPTIONS: Option<OfferDeal['kind']>[] = [
  { value: 'sale_price', label: 'Sale price', detail: 'A lower price for a while' },
  { value: 'percent_off', label: 'Percent off', detail: 'Such as 20% off' },
  { value: 'multibuy_price', label: 'Several for one price', detail: 'Such as any 3 for a set price' },
  { value: 'multibuy_free', label: 'Cheapest free', detail: 'Such as 3 for 2, or buy one get one free' },
];

export function OfferDealFields({ form }: { form: Form<OfferFields> }): ReactElement {
  const deal = useWatch({ control: form.control, name: 'deal' });
  return (
    <>
      <SelectField form={form} name="deal.kind" label="Deal" options={DEAL_OPTIONS} />
      <FieldRow>
        {deal.kind === 'sale_price' && <MoneyField form={form} name="deal.price" label="Sale price" />}
        {deal.kind === 'percent_off' && (
          <NumberField form={form} name="deal.percent" label="Percent off" unit="%" />
        )}
        {isMultibuy(deal) && <NumberField form={form} name="deal.qty" label="Buy any" placeholder="3" />}
        {deal.kind === 'multibuy_price' && <MoneyField form={form} name="deal.price" label="For" />}
        {deal.kind === 'multibuy_free' && (
          <NumberField form={form} name="deal.paidQty" label="Pay for" placeholder="2" />
        )}
      </FieldRow>
      {isMultibuy(deal) && (
        <Text size="small" muted>
          Shoppers can mix the products. Goods sold by weight don't count.
        </Text>
      )}
    </>
  );
}
