import type { ReactElement } from 'react';
import { useGo } from '../../navigation/use-go';
import { Button } from '../../ui/Button';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { ChargeStatus } from './ChargeStatus';
import { useCharge, useChargeConfirmation } from './queries';

/** The screen that the gateway's payment page redirects to. */
export function ChargeScreen({ chargeId }: { chargeId: string }): ReactElement {
  const go = useGo();
  const query = useCharge(chargeId);
  useChargeConfirmation(chargeId);
  return (
    <Screen title="Card payment" footer={<Button label="Continue" onPress={go.back} />}>
      <Loaded query={query}>{(charge) => <ChargeStatus charge={charge} />}</Loaded>
    </Screen>
  );
}
