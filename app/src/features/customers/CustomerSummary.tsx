import type { Customer } from '@grocer/core/customers/api';
import { plural } from '@grocer/core/words';
import Ban from 'lucide-react-native/icons/ban';
import User from 'lucide-react-native/icons/user';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useFormat } from '../../data/use-format';
import { useGo } from '../../navigation/use-go';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { ConfirmButton } from '../../ui/Confirm';
import { Figure } from '../../ui/Figure';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { CallButton } from '../orders/CallButton';
import { useSetBlocked } from './queries';

export function CustomerSummary({ customer }: { customer: Customer }): ReactElement {
  const go = useGo();
  const format = useFormat();
  const setBlocked = useSetBlocked();
  const { id: userId, totalSpent, deliveredOrderCount, lastOrder } = customer;

  return (
    <Stack>
      {customer.blocked && (
        <Banner
          tone="red"
          icon={Ban}
          title="Blocked"
          detail="They can't order or rejoin."
          action={
            <Button
              label="Unblock"
              kind="secondary"
              writes
              onPress={() => setBlocked({ userId, blocked: false })}
            />
          }
        />
      )}
      <RowGroup>
        <Stack pad="lg" gap="none">
          <Text size="small" muted>
            Spent with you
          </Text>
          <Figure value={format.money(totalSpent)} />
          {deliveredOrderCount > 0 && (
            <Text size="small" muted>
              {plural(deliveredOrderCount, 'completed order')} ·{' '}
              {format.money(Math.round(totalSpent / deliveredOrderCount))} on average
            </Text>
          )}
        </Stack>
        <ListRow
          title={format.money(customer.walletBalance)}
          subtitle="In their wallet"
          leading={<IconTile icon={Wallet} />}
          onPress={() => go.to('MemberWallet', { userId })}
        />
        {lastOrder && (
          <ListRow
            title={lastOrder.phone}
            subtitle={lastOrder.contactName}
            leading={<IconTile icon={User} />}
            trailing={<CallButton phone={lastOrder.phone} iconOnly />}
          />
        )}
      </RowGroup>
      {!customer.blocked && (
        <ConfirmButton
          label="Block customer"
          kind="secondary"
          icon={Ban}
          question={`Block ${customer.name}?`}
          consequence="They lose access to your shop at once, and can't rejoin with your code or link. Their open orders and wallet stay for you to settle."
          onPress={() => setBlocked({ userId, blocked: true })}
        />
      )}
      <Text bold role="heading" aria-level={2}>
        Orders
      </Text>
    </Stack>
  );
}
