import { useGo } from '../../navigation/use-go';
import { useIsTablet } from '../../ui/theme';

/** Opens an order beside the history on a tablet, and on top of it on a phone. */
export function useOpenPurchase(): (orderId: string) => void {
  const go = useGo();
  const isTablet = useIsTablet();
  return (orderId) => {
    go.toTab('Purchases', isTablet ? { selected: orderId } : undefined);
    if (!isTablet) go.to('Purchase', { orderId });
  };
}
