import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactElement } from 'react';
import { useGo } from '../../../navigation/use-go';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { Loaded } from '../../../ui/Loaded';
import { Screen } from '../../../ui/Screen';
import { useWalk } from '../queries';
import { ActiveWalk } from './ActiveWalk';

export function WalkScreen(): ReactElement {
  const go = useGo();
  const query = useWalk();
  if (query.data && query.data.orders.length > 0) return <ActiveWalk walk={query.data} />;
  return (
    <Screen title="Your walk">
      <Loaded query={query}>
        {() => (
          <EmptyState
            icon={ShoppingBasket}
            title="Nothing left in your walk"
            detail="Choose one order, or several to pick together."
            action={<Button large label="Choose orders" onPress={() => go.instead('PickingQueue')} />}
          />
        )}
      </Loaded>
    </Screen>
  );
}
