import { cardsApi } from '@grocer/core/cards/api';
import type { Money } from '@grocer/core/money';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useEffect, useState } from 'react';
import { showDone } from '../../data/toast';
import { Button, type ButtonProps } from '../../ui/Button';
import { FormSheet } from '../../ui/form/FormSheet';
import { MoneyField } from '../../ui/form/NumberField';
import { useForm } from '../../ui/form/use-form';
import { Loaded } from '../../ui/Loaded';
import { Sheet } from '../../ui/Sheet';
import { Skeleton } from '../../ui/Skeleton';
import { ChargeStatus } from './ChargeStatus';
import { openPaymentPage, RETURN_TARGET } from './payment-page';
import { useCharge, useCreateTopUp } from './queries';

interface TopUpProps {
  suggestedAmount?: Money | undefined;
}

export function TopUpButton({ suggestedAmount, kind }: TopUpProps & Pick<ButtonProps, 'kind'>): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button label="Top up" icon={Plus} kind={kind} writes opensSheet onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <TopUpSheet suggestedAmount={suggestedAmount} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

function TopUpSheet({ suggestedAmount, onClose }: TopUpProps & { onClose: () => void }): ReactElement {
  const createTopUp = useCreateTopUp();
  const [chargeId, setChargeId] = useState<string>();
  const form = useForm({
    schema: cardsApi.createTopUp.input,
    defaults: { amount: suggestedAmount, returnTo: RETURN_TARGET },
    async onSubmit(values) {
      const charge = await createTopUp(values);
      setChargeId(charge.id);
      await openPaymentPage(charge);
    },
  });

  if (chargeId) return <PendingTopUpSheet chargeId={chargeId} onClose={onClose} />;
  return (
    <FormSheet title="Top up your wallet" form={form} submit={{ label: 'Pay by card' }} onClose={onClose}>
      <MoneyField form={form} name="amount" label="Amount" autoFocus />
    </FormSheet>
  );
}

function PendingTopUpSheet({ chargeId, onClose }: { chargeId: string; onClose: () => void }): ReactElement {
  const query = useCharge(chargeId);
  const isPaid = query.data?.status === 'captured';
  useEffect(() => {
    if (!isPaid) return;
    onClose();
    showDone('Wallet topped up');
  }, [isPaid, onClose]);

  return (
    <Sheet title="Top up your wallet" onClose={onClose}>
      <Loaded query={query} skeleton={<Skeleton rows={1} height={280} />}>
        {(charge) => <ChargeStatus charge={charge} />}
      </Loaded>
    </Sheet>
  );
}
