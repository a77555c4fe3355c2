import type { Order } from '@grocer/core/orders/order';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactElement } from 'react';
import { useFormat } from '../../data/use-format';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { Loaded } from '../../ui/Loaded';
import { Skeleton } from '../../ui/Skeleton';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { openPaymentPage } from './payment-page';
import { useOrderCharge } from './queries';

export function PayNowCard({ order }: { order: Order }): ReactElement {
  const format = useFormat();
  return (
    <Loaded query={useOrderCharge(order.id)} skeleton={<Skeleton rows={1} height={180} />}>
      {(charge) => (
        <Card>
          <Row gap="md">
            <IconTile icon={CreditCard} tone="amber" size={52} />
            <Stack fill gap="none">
              <Text size="title">Pay by {format.time(charge.payBy)}</Text>
              <Text muted>After that, the order is cancelled.</Text>
            </Stack>
          </Row>
          <Button
            label="Pay now"
            writes
            disabled={!charge.paymentUrl}
            onPress={() => openPaymentPage(charge)}
          />
          <Text size="small" muted>
            We hold {format.money(charge.amount)} on your card, and take only the final total when your order
            leaves the shop.
          </Text>
        </Card>
      )}
    </Loaded>
  );
}
