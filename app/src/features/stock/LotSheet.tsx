import { type ExpiringLot, stockApi } from '@grocer/core/stock/api';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { showDone } from '../../data/toast';
import { ConfirmButton } from '../../ui/Confirm';
import { FormSheet } from '../../ui/form/FormSheet';
import { useForm } from '../../ui/form/use-form';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { QuantityField } from '../catalog/QuantityField';
import { ExpiryBadge } from './ExpiryBadge';
import { useDeleteLot, useWasteLot } from './queries';

export function LotSheet({ lot, onClose }: { lot: ExpiringLot; onClose: () => void }): ReactElement {
  const wasteLot = useWasteLot();
  const deleteLot = useDeleteLot();
  const form = useForm({
    schema: stockApi.wasteLot.input,
    defaults: { qty: lot.qty },
    async onSubmit({ qty }) {
      await wasteLot({ lotId: lot.id, qty });
      onClose();
      showDone('Waste recorded');
    },
  });

  return (
    <FormSheet
      title={lot.name}
      form={form}
      submit={{ label: 'Record as waste', kind: 'danger' }}
      onClose={onClose}
    >
      <Row wrap>
        <Text>Use by {dayjs(lot.useBy).format('D MMMM')}</Text>
        <ExpiryBadge useBy={lot.useBy} />
      </Row>
      <QuantityField
        form={form}
        name="qty"
        label="Quantity to write off"
        hint="Check the shelf: this figure assumes that the earliest date sold first."
        product={lot}
      />
      <ConfirmButton
        label="None left with this date"
        kind="secondary"
        question="Take it off this list?"
        consequence="The use-by date is forgotten. Stock doesn't change."
        onPress={() => deleteLot({ lotId: lot.id }).then(onClose)}
      />
    </FormSheet>
  );
}
