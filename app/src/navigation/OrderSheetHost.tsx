import { ordersApi } from '@grocer/core/orders/api';
import { isListedOrder, type ListedOrder } from '@grocer/core/orders/listed-order';
import type { Order } from '@grocer/core/orders/order';
import { type JSXElementConstructor, type ReactElement, type ReactNode, useState } from 'react';
import { useApi } from '../data/use-api';
import { useQuery } from '../data/use-query';
import { requiredContext } from '../required-context';

type OrderSheet = JSXElementConstructor<{ order: Order; onClose: () => void }>;

interface OpenSheet {
  Sheet: OrderSheet;
  initialOrder: Order;
}

const [SetOpenSheetContext, useSetOpenSheet] =
  requiredContext<(sheet: OpenSheet) => void>('order sheet host');

/**
 * Renders a screen's open order sheet. A live change to an order can unmount the button that opened the sheet,
 * so a sheet that the button rendered would close and lose its input.
 */
export function OrderSheetHost({ children }: { children: ReactNode }): ReactElement {
  const [openSheet, setOpenSheet] = useState<OpenSheet>();
  // A slow request can call `onClose` after the user has opened another sheet.
  const closeSheet = (): void => setOpenSheet((current) => (current === openSheet ? undefined : current));
  return (
    <SetOpenSheetContext value={setOpenSheet}>
      {children}
      {openSheet && <LiveOrderSheet key={openSheet.initialOrder.id} {...openSheet} onClose={closeSheet} />}
    </SetOpenSheetContext>
  );
}

function LiveOrderSheet({ Sheet, initialOrder, onClose }: OpenSheet & { onClose: () => void }): ReactElement {
  const { data } = useQuery(ordersApi.get, { orderId: initialOrder.id }, { refetchOn: ['orders'] });
  // The cached copy can be older than `initialOrder`.
  const order = data && data.version >= initialOrder.version ? data : initialOrder;
  return <Sheet order={order} onClose={onClose} />;
}

/** Returns a function that opens `Sheet` for `order`. It first fetches the whole of a listed order. */
export function useOpenOrderSheet(): (Sheet: OrderSheet, order: Order | ListedOrder) => Promise<void> {
  const call = useApi();
  const setOpenSheet = useSetOpenSheet();
  return async (Sheet, order) => {
    const initialOrder = isListedOrder(order) ? await call(ordersApi.get, { orderId: order.id }) : order;
    setOpenSheet({ Sheet, initialOrder });
  };
}
