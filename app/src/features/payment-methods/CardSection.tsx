import type { GatewayAccount } from '@grocer/core/cards/account';
import type { PaymentMethod } from '@grocer/core/payments/api';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactElement } from 'react';
import { useGo } from '../../navigation/use-go';
import { RowGroup, Section } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Loaded } from '../../ui/Loaded';
import { Skeleton } from '../../ui/Skeleton';
import { METHOD_ICONS } from './method-icons';
import { MethodRow } from './MethodRow';
import { useGatewayStatus } from './queries';

/** The card method has a switch only once an account is connected. */
export function CardSection({ method }: { method: PaymentMethod }): ReactElement {
  return (
    <Section title="Online">
      <Loaded query={useGatewayStatus()} skeleton={<Skeleton rows={1} />}>
        {({ account }) => (
          <RowGroup>
            {account && <MethodRow method={method} />}
            <AccountRow account={account} />
          </RowGroup>
        )}
      </Loaded>
    </Section>
  );
}

function AccountRow({ account }: { account: GatewayAccount | null }): ReactElement {
  const go = useGo();
  const openAccount = (): void => go.to('StripeAccount');
  return account ? (
    <ListRow
      title="Stripe account"
      subtitle={account.isLive ? 'Connected' : 'Test key: no money moves'}
      leading={<IconTile icon={Landmark} tone={account.isLive ? 'green' : 'amber'} />}
      onPress={openAccount}
    />
  ) : (
    <ListRow
      title="Take card payments"
      subtitle="Connect your Stripe account."
      leading={<IconTile icon={METHOD_ICONS.card} />}
      onPress={openAccount}
    />
  );
}
