import type { OrderFilters } from '@grocer/core/orders/api';
import type { OrderStatus } from '@grocer/core/orders/status';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import Route from 'lucide-react-native/icons/route';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactElement } from 'react';
import { useGo } from '../../navigation/use-go';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { createLazyComponent } from '../../ui/lazy-component';
import { Screen } from '../../ui/Screen';
import { SplitView } from '../../ui/SplitView';
import { useIsTablet } from '../../ui/theme';
import { BoardFilters } from './BoardFilters';
import { OrderList } from './OrderList';
import { StatusTabs } from './StatusTabs';

const OrderScreen = createLazyComponent(
  'OrderScreen',
  async () => (await import('./OrderScreen')).OrderScreen,
);

export interface BoardParams extends OrderFilters {
  /** The status tab to open. */
  screen?: OrderStatus;
  /** The order beside the list, on a tablet. */
  selected?: string;
}

export function OrdersScreen({ branchId, date, q, payment, selected }: BoardParams): ReactElement {
  const go = useGo();
  const isTablet = useIsTablet();
  const filters = { branchId, date, q, payment };
  const open = (orderId: string): void =>
    isTablet ? go.setParams({ selected: orderId }) : go.to('Order', { orderId });

  return (
    <SplitView
      list={
        <Screen
          title="Orders"
          actions={
            <>
              <Button
                label="Picking"
                kind="secondary"
                icon={ShoppingBasket}
                iconOnly
                onPress={() => go.to('PickingQueue', { branchId })}
              />
              <Button
                label="Take a phone order"
                kind="secondary"
                icon={PhoneIncoming}
                iconOnly
                onPress={() => go.to('PhoneOrder')}
              />
              <Button
                label="Dispatch"
                kind="secondary"
                icon={Route}
                iconOnly
                onPress={() => go.to('Dispatch')}
              />
            </>
          }
          scroll={false}
          toolbar={<BoardFilters filters={filters} onChange={go.setParams} />}
        >
          <StatusTabs filters={filters}>
            {(status) => <OrderList status={status} filters={filters} selected={selected} onOpen={open} />}
          </StatusTabs>
        </Screen>
      }
      detail={
        selected ? (
          <OrderScreen key={selected} orderId={selected} />
        ) : (
          <EmptyState
            icon={ClipboardList}
            title="Choose an order"
            detail="Its items, customer and timeline appear here."
          />
        )
      }
    />
  );
}
