import { type Fulfilment, FULFILMENT_LABELS, FULFILMENTS } from '@grocer/core/orders/fulfilment';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement, ReactNode } from 'react';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card, Section } from '../../ui/Card';
import { Chips } from '../../ui/Chips';
import { useField } from '../../ui/form/use-field';
import type { Form } from '../../ui/form/use-form';
import { Stack } from '../../ui/Stack';
import { CollectionBranchList } from '../address-book/CollectionBranchList';
import { DoorNoteField } from '../address-book/DoorNoteField';
import { useCollectionBranches } from '../address-book/use-destination';
import type { CheckoutValues } from './checkout-values';

const FULFILMENT_OPTIONS = FULFILMENTS.map((value) => ({ value, label: FULFILMENT_LABELS[value] }));

interface DestinationSectionProps {
  form: Form<CheckoutValues>;
  /** Sets `address`, `lat` and `lng`. */
  addressField: ReactNode;
  refusalMessage: string | undefined;
}

export function DestinationSection({
  form,
  addressField,
  refusalMessage,
}: DestinationSectionProps): ReactElement {
  const fulfilment = useField(form, 'fulfilment');
  const [firstBranch] = useCollectionBranches();
  const isCollection = fulfilment.value === 'collection';

  function selectFulfilment(value: Fulfilment): void {
    if (firstBranch && !form.getValues('collectionBranchId'))
      form.setValue('collectionBranchId', firstBranch.id);
    fulfilment.onChange(value);
  }

  return (
    <Stack gap="lg">
      {(firstBranch !== undefined || isCollection) && (
        <Chips
          label="Delivery or collection"
          options={FULFILMENT_OPTIONS}
          value={isCollection ? 'collection' : 'delivery'}
          onChange={selectFulfilment}
        />
      )}
      {isCollection ? (
        <BranchSection form={form} />
      ) : (
        <Section title="Deliver to">
          <Card gap="lg">
            {addressField}
            {refusalMessage !== undefined && <Banner tone="red" icon={MapPinOff} title={refusalMessage} />}
            {refusalMessage !== undefined && firstBranch && (
              <Button
                label="Collect instead"
                kind="soft"
                icon={Store}
                onPress={() => selectFulfilment('collection')}
              />
            )}
            <DoorNoteField form={form} name="doorNote" />
          </Card>
        </Section>
      )}
    </Stack>
  );
}

function BranchSection({ form }: { form: Form<CheckoutValues> }): ReactElement {
  const { value, onChange, error } = useField(form, 'collectionBranchId');
  return (
    <Section title="Collect from">
      <CollectionBranchList selectedId={String(value)} onSelect={onChange} />
      {error ? <Banner tone="red" title={error} /> : null}
    </Section>
  );
}
