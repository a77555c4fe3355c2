import { type GatewayAccount, KEY_RETENTION_DAYS } from '@grocer/core/cards/account';
import Landmark from 'lucide-react-native/icons/landmark';
import { type ReactElement, useState } from 'react';
import { useFormat } from '../../data/use-format';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { ConfirmButton } from '../../ui/Confirm';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Stack } from '../../ui/Stack';
import { ConnectionTest } from './ConnectionTest';
import { MethodRow } from './MethodRow';
import { useDisconnectAccount, usePaymentMethods } from './queries';
import { ReplaceKeySheet } from './StripeKeyForms';

export function ConnectedAccount({ account }: { account: GatewayAccount }): ReactElement {
  const format = useFormat();
  const disconnectAccount = useDisconnectAccount();
  const cardMethod = usePaymentMethods().data?.items.find(({ kind }) => kind === 'card');
  const [isReplacingKey, setIsReplacingKey] = useState(false);

  return (
    <>
      {!account.isLive && (
        <Banner
          title="This is a test key, so no money moves"
          detail="Anyone can pay with a test card. Replace it with a live key before you take real orders."
        />
      )}
      <RowGroup>
        <ListRow
          title="Connected to Stripe"
          subtitle={`Key saved: ${format.moment(account.connectedAt)}`}
          leading={<IconTile icon={Landmark} tone="green" />}
        />
        {cardMethod && <MethodRow method={cardMethod} />}
      </RowGroup>
      <Stack>
        <ConnectionTest key={account.connectedAt} />
        <Button
          label="Replace the key"
          kind="secondary"
          writes
          opensSheet
          onPress={() => setIsReplacingKey(true)}
        />
        <ConfirmButton
          label="Disconnect"
          question="Disconnect Stripe?"
          consequence={`Card is switched off. Orders already paid by card are still charged, and can be refunded to the card for ${KEY_RETENTION_DAYS} days. Then we erase the key.`}
          onPress={() => disconnectAccount({})}
        />
      </Stack>
      {isReplacingKey && <ReplaceKeySheet onClose={() => setIsReplacingKey(false)} />}
    </>
  );
}
