import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useFormat } from '../../data/use-format';
import { useGo } from '../../navigation/use-go';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { Loaded } from '../../ui/Loaded';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { StatusBadge } from '../orders/StatusBadge';
import { CustomerSummary } from './CustomerSummary';
import { useCustomer, useCustomerOrders } from './queries';

export function CustomerScreen({ userId }: { userId: string }): ReactElement {
  const go = useGo();
  const format = useFormat();
  const customerQuery = useCustomer(userId);
  const ordersQuery = useCustomerOrders(userId);
  const customer = customerQuery.data;

  if (!customer) {
    return (
      <Screen title="Customer">
        <Loaded query={customerQuery} />
      </Screen>
    );
  }
  return (
    <Screen title={customer.name} subtitle={customer.email} scroll={false}>
      <PagedList
        grouped
        query={ordersQuery}
        header={<CustomerSummary customer={customer} />}
        empty={
          <EmptyState icon={ReceiptText} title="No orders yet" detail="Their orders will be listed here." />
        }
        renderItem={(order) => (
          <ListRow
            title={`#${order.number} · ${format.money(order.total)}`}
            subtitle={format.moment(order.createdAt)}
            trailing={<StatusBadge status={order.status} fulfilment={order.fulfilment} />}
            onPress={() => go.to('Order', { orderId: order.id })}
          />
        )}
      />
    </Screen>
  );
}
