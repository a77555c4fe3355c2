import { walletAdjustment } from '@grocer/core/wallet/api';
import { type ReactElement, useState } from 'react';
import { Button } from '../../ui/Button';
import { FormSheet } from '../../ui/form/FormSheet';
import { MoneyField } from '../../ui/form/NumberField';
import { TextField } from '../../ui/form/TextField';
import { useForm } from '../../ui/form/use-form';
import { Text } from '../../ui/Text';
import { useAdjustWallet, type WalletOperation } from './queries';

const OPERATIONS = {
  credit: {
    label: 'Add money',
    kind: 'primary',
    detail: 'Record money that the customer has paid you. They can spend it at once.',
  },
  withdraw: {
    label: 'Take out',
    kind: 'secondary',
    detail: 'Record money that you have paid back, or correct a mistake.',
  },
} as const;

interface AdjustWalletProps {
  userId: string;
  operation: WalletOperation;
}

export function AdjustWalletButton(props: AdjustWalletProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { label, kind } = OPERATIONS[props.operation];
  return (
    <>
      <Button label={label} kind={kind} writes opensSheet onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <AdjustWalletSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

function AdjustWalletSheet({
  userId,
  operation,
  onClose,
}: AdjustWalletProps & { onClose: () => void }): ReactElement {
  const adjustWallet = useAdjustWallet(operation);
  const { label, detail } = OPERATIONS[operation];
  const form = useForm({
    schema: walletAdjustment,
    defaults: { userId, note: '' },
    onSubmit: (values) => adjustWallet(values).then(onClose),
  });
  return (
    <FormSheet title={label} form={form} submit={{ label }} onClose={onClose}>
      <Text muted>{detail}</Text>
      <MoneyField form={form} name="amount" label="Amount" autoFocus />
      <TextField form={form} name="note" label="Note" hint="The customer sees it in their wallet." />
    </FormSheet>
  );
}
