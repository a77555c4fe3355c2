import type { ReactElement } from 'react';
import { useGo } from '../../navigation/use-go';
import { Button } from '../../ui/Button';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { ChargeStatus } from './ChargeStatus';
import { RETURN_TARGET } from './payment-page';
import { useCharge, useChargeConfirmation } from './queries';

/** The screen that the gateway's payment page redirects to. */
export function ChargeScreen({ chargeId }: { chargeId: string }): ReactElement {
  const go = useGo();
  const query = useCharge(chargeId);
  useChargeConfirmation(chargeId);

  function leaveScreen(): void {
    const orderId = query.data?.orderId;
    // On a phone the previous screen is still in the stack. On the web this is a new tab, with no history.
    if (orderId && RETURN_TARGET === 'web')
      go.instead(query.data?.isIncrease ? 'AddItems' : 'Purchase', { orderId });
    else go.back();
  }

  return (
    <Screen
      title="Card payment"
      footer={
        <Button
          label="Continue"
          kind={query.data?.status === 'pending' ? 'secondary' : 'primary'}
          onPress={leaveScreen}
        />
      }
    >
      <Loaded query={query}>{(charge) => <ChargeStatus charge={charge} />}</Loaded>
    </Screen>
  );
}
