import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactElement } from 'react';
import { useGo } from '../../navigation/use-go';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Loaded } from '../../ui/Loaded';
import { Skeleton } from '../../ui/Skeleton';
import { Row } from '../../ui/Stack';
import { size } from '../../ui/tokens';
import { useExcludedAllergens, useShopProducts } from './queries';

/** Leads to every product, whatever sections the owner hid. It also shows a shop's empty and error states. */
export function AllProductsButton(): ReactElement {
  const go = useGo();
  const [allergens] = useExcludedAllergens();
  return (
    <Loaded query={useShopProducts({})} skeleton={<Skeleton rows={1} height={size.target} />}>
      {(products) =>
        products.length === 0 && !allergens?.length ? (
          <EmptyState
            icon={ShoppingBasket}
            title="Nothing on sale yet"
            detail="We're still stocking up. Come back soon."
          />
        ) : (
          <Row justify="center">
            <Button label="Browse all products" kind="secondary" onPress={() => go.to('Browse')} />
          </Row>
        )
      }
    </Loaded>
  );
}
