import { amendmentsApi } from '@grocer/core/amendments/api';
import type { Args } from '@grocer/core/endpoint';
import type { Money } from '@grocer/core/money';
import { type ReactElement, useState } from 'react';
import { useAction } from '../../data/use-action';
import { useFormat } from '../../data/use-format';
import { Button } from '../../ui/Button';
import { Loaded } from '../../ui/Loaded';
import { Sheet } from '../../ui/Sheet';
import { ChargeStatus } from '../cards/ChargeStatus';
import { openPaymentPage, RETURN_TARGET } from '../cards/payment-page';
import { useCharge } from '../cards/queries';

interface IncreaseHoldButtonProps {
  addition: Args<typeof amendmentsApi.quoteAddition>;
  amount: Money;
}

/** Its parent unmounts it, and so closes the sheet, once the order's hold covers `amount`. */
export function IncreaseHoldButton({ addition, amount }: IncreaseHoldButtonProps): ReactElement {
  const format = useFormat();
  const increaseHold = useAction(amendmentsApi.increaseHold);
  const [chargeId, setChargeId] = useState<string>();

  async function startPayment(): Promise<void> {
    const charge = await increaseHold({ ...addition, returnTo: RETURN_TARGET });
    setChargeId(charge.id);
    await openPaymentPage(charge);
  }

  return (
    <>
      <Button label={`Approve ${format.money(amount)} by card`} writes onPress={startPayment} />
      {chargeId !== undefined && <ChargeSheet chargeId={chargeId} onClose={() => setChargeId(undefined)} />}
    </>
  );
}

function ChargeSheet({ chargeId, onClose }: { chargeId: string; onClose: () => void }): ReactElement {
  return (
    <Sheet title="Approve the new total" onClose={onClose}>
      <Loaded query={useCharge(chargeId)}>{(charge) => <ChargeStatus charge={charge} />}</Loaded>
    </Sheet>
  );
}
