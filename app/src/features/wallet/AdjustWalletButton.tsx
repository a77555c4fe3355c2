import { walletAdjustment } from '@grocer/core/wallet/api';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useBranchOptions } from '../../data/use-branch-options';
import { Button } from '../../ui/Button';
import { FormSheet } from '../../ui/form/FormSheet';
import { MoneyField } from '../../ui/form/NumberField';
import { ChipsField } from '../../ui/form/SelectField';
import { TextField } from '../../ui/form/TextField';
import { ToggleField } from '../../ui/form/ToggleField';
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
  const { branchOptions, defaultBranchId, hasSeveralBranches } = useBranchOptions();
  const form = useForm({
    schema: walletAdjustment,
    defaults: { userId, note: '', isCash: false, branchId: defaultBranchId },
    onSubmit: (values) => adjustWallet(values).then(onClose),
  });
  const isCash = useWatch({ control: form.control, name: 'isCash' });
  return (
    <FormSheet title={label} form={form} submit={{ label }} onClose={onClose}>
      <Text muted>{detail}</Text>
      <MoneyField form={form} name="amount" label="Amount" autoFocus />
      <TextField form={form} name="note" label="Note" hint="The customer sees it in their wallet." />
      <ToggleField
        form={form}
        name="isCash"
        label="Cash at the counter"
        hint="It counts in the day's cash-up."
      />
      {isCash && hasSeveralBranches && (
        <ChipsField form={form} name="branchId" label="Branch" options={branchOptions} />
      )}
    </FormSheet>
  );
}
