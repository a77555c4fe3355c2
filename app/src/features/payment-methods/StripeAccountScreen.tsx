import { KEY_RETENTION_DAYS } from '@grocer/core/cards/account';
import { plural } from '@grocer/core/words';
import type { ReactElement } from 'react';
import { Banner } from '../../ui/Banner';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { ConnectedAccount } from './ConnectedAccount';
import { useGatewayStatus } from './queries';
import { ConnectAccountForm } from './StripeKeyForms';

export function StripeAccountScreen(): ReactElement {
  return (
    <Screen title="Stripe account">
      <Loaded query={useGatewayStatus()}>
        {({ account, previousAccountChargeCount }) => (
          <>
            {previousAccountChargeCount > 0 && (
              <Banner
                title={`${plural(previousAccountChargeCount, 'payment is', 'payments are')} still open on your previous account`}
                detail={`We finish them there. Keep that account's key in Stripe for ${KEY_RETENTION_DAYS} days, so that refunds work too.`}
              />
            )}
            {account ? <ConnectedAccount account={account} /> : <ConnectAccountForm />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
