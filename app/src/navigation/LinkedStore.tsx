import { Refusal } from '@grocer/core/refusal';
import { shopApi } from '@grocer/core/shop/api';
import type { PublicStore } from '@grocer/core/shop/public-store';
import StoreIcon from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useQuery } from '../data/use-query';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { Row } from '../ui/Stack';
import { Opening } from './Opening';
import { useShopVisit } from './shop-visit';

interface LinkedStoreProps {
  storeCode: string;
  children: (store: PublicStore) => ReactElement;
}

/** Loads the store that a shop link names. If that fails, the visit can be ended to reach the rest of the app. */
export function LinkedStore({ storeCode, children }: LinkedStoreProps): ReactElement {
  const { endVisit } = useShopVisit();
  const query = useQuery(shopApi.findStore, { code: storeCode });

  if (query.data) return children(query.data);
  if (!query.error) return <Opening query={query} />;
  return (
    <Screen title="Grocer">
      <EmptyState
        icon={StoreIcon}
        title="This link didn't open"
        detail={query.error.message}
        action={
          <Row>
            {!(query.error instanceof Refusal) && <Button label="Try again" onPress={query.refetch} />}
            <Button label="Close" kind="secondary" onPress={endVisit} />
          </Row>
        }
      />
    </Screen>
  );
}
