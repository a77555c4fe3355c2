import { offersApi } from '@grocer/core/offers/api';
import { type Offer, offerFields } from '@grocer/core/offers/offer';
import type { ReactElement } from 'react';
import { showDone } from '../../data/toast';
import { useFormat } from '../../data/use-format';
import { ConfirmButton } from '../../ui/Confirm';
import { FormSheet } from '../../ui/form/FormSheet';
import { TextField } from '../../ui/form/TextField';
import { useForm } from '../../ui/form/use-form';
import { OfferDealFields } from './OfferDealFields';
import { PeriodFields } from './PeriodFields';
import { ProductSelectionField } from './ProductSelectionField';
import { useOffersAction } from './queries';

export function OfferSheet({
  offer,
  onClose,
}: {
  offer: Offer | undefined;
  onClose: () => void;
}): ReactElement {
  const today = useFormat().today();
  const createOffer = useOffersAction(offersApi.create);
  const updateOffer = useOffersAction(offersApi.update);
  const deleteOffer = useOffersAction(offersApi.delete);
  const form = useForm({
    schema: offerFields,
    defaults: offer ?? {
      name: '',
      deal: { kind: 'sale_price' },
      selection: { productIds: [], categoryIds: [] },
      startDate: today,
      endDate: null,
    },
    async onSubmit(fields) {
      await (offer ? updateOffer({ ...fields, offerId: offer.id }) : createOffer(fields));
      onClose();
      showDone('Offer saved');
    },
  });

  return (
    <FormSheet
      title={offer ? 'Offer' : 'New offer'}
      form={form}
      submit={{ label: 'Save offer' }}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="name"
        label="Name"
        placeholder="Summer berries"
        hint="Shoppers see it beside the saving."
      />
      <ProductSelectionField form={form} name="selection" label="What's on offer" />
      <OfferDealFields form={form} />
      <PeriodFields form={form} />
      {offer && (
        <ConfirmButton
          label="Delete offer"
          question={`Delete ${offer.name}?`}
          consequence="The usual prices return straight away. Orders already placed keep their savings."
          onPress={() => deleteOffer({ offerId: offer.id }).then(onClose)}
        />
      )}
    </FormSheet>
  );
}
