import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { type ReactElement, use } from 'react';
import { useGo } from '../../navigation/use-go';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { SurroundingsContext } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { ShoppingListButton } from './ShoppingListButton';

export function EmptyCart(): ReactElement {
  const go = useGo();
  const { secondPane } = use(SurroundingsContext);
  return (
    <EmptyState
      icon={ShoppingCart}
      title="Your cart is empty"
      detail="Whatever you add is kept here until you're ready."
      action={
        <Stack gap="sm">
          {!secondPane && <Button label="Start shopping" onPress={() => go.toTab('ShopHome')} />}
          <ShoppingListButton />
        </Stack>
      }
    />
  );
}
