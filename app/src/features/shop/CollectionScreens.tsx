import type { LucideIcon } from 'lucide-react-native';
import Heart from 'lucide-react-native/icons/heart';
import Repeat from 'lucide-react-native/icons/repeat';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useGo } from '../../navigation/use-go';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Row } from '../../ui/Stack';
import { AllergenFilter } from './AllergenFilter';
import { ProductList } from './ProductList';
import { type CollectionName, useCollection } from './queries';
import { ShopScreen } from './ShopScreen';

export function BestSellersScreen(): ReactElement {
  return (
    <CollectionScreen
      name="BestSellers"
      title="Best sellers"
      empty={{
        icon: TrendingUp,
        title: 'No best sellers yet',
        detail: 'What people order most appears here.',
      }}
    />
  );
}

export function BuyAgainScreen(): ReactElement {
  return (
    <CollectionScreen
      name="BuyAgain"
      title="Buy again"
      empty={{ icon: Repeat, title: 'Nothing to buy again yet', detail: 'What you order appears here.' }}
    />
  );
}

export function FavouritesScreen(): ReactElement {
  return (
    <CollectionScreen
      name="Favourites"
      title="Favourites"
      empty={{
        icon: Heart,
        title: 'No favourites yet',
        detail: "Tap the heart on a product's page to keep it here.",
      }}
    />
  );
}

interface CollectionScreenProps {
  name: CollectionName;
  title: string;
  empty: { icon: LucideIcon; title: string; detail: string };
}

function CollectionScreen({ name, title, empty }: CollectionScreenProps): ReactElement {
  const go = useGo();
  const query = useCollection(name);
  return (
    <ShopScreen title={title} scroll={false}>
      <ProductList
        query={{ ...query, hasMore: false, isLoadingMore: false, loadMore: () => undefined }}
        header={
          <Row>
            <AllergenFilter />
          </Row>
        }
        empty={
          <EmptyState
            {...empty}
            action={<Button label="Browse all products" onPress={() => go.to('Browse')} />}
          />
        }
      />
    </ShopScreen>
  );
}
