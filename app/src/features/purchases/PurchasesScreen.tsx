import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useGo } from '../../navigation/use-go';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { SplitView } from '../../ui/SplitView';
import { useIsTablet } from '../../ui/theme';
import { PurchaseCard } from './PurchaseCard';
import { PurchaseScreen } from './PurchaseScreen';
import { usePurchases } from './queries';
import { useOpenPurchase } from './use-open-purchase';

export function PurchasesScreen({ selected }: { selected?: string }): ReactElement {
  const go = useGo();
  const isTablet = useIsTablet();
  const openPurchase = useOpenPurchase();
  const query = usePurchases();
  const selectedId = selected ?? query.data?.[0]?.id;

  const list = (
    <Screen title="Orders" width="page" scroll={false}>
      <PagedList
        query={query}
        renderItem={(order) => (
          <PurchaseCard
            order={order}
            isSelected={isTablet && order.id === selectedId}
            onOpen={() => openPurchase(order.id)}
          />
        )}
        empty={
          <EmptyState
            icon={ReceiptText}
            title="No orders yet"
            detail="Follow each order here, and place it again in a few taps."
            action={<Button label="Start shopping" onPress={() => go.toTab('ShopHome')} />}
          />
        }
      />
    </Screen>
  );
  if (!selectedId) return list;
  return <SplitView list={list} detail={<PurchaseScreen key={selectedId} orderId={selectedId} />} />;
}
