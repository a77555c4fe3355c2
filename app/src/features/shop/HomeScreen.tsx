import Info from 'lucide-react-native/icons/info';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useStore } from '../../data/current-store';
import { useGo } from '../../navigation/use-go';
import { Button } from '../../ui/Button';
import { useInputStyles } from '../../ui/Input';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { PurchaseCard } from '../purchases/PurchaseCard';
import { usePurchases } from '../purchases/queries';
import { StoreLogo } from '../stores/StoreLogo';
import { AllergenFilter } from './AllergenFilter';
import { AllProductsButton } from './AllProductsButton';
import { DeliveryCard } from './DeliveryCard';
import { CollectionSection, LayoutSection } from './HomeSections';
import { useExcludedAllergens } from './queries';
import { ShopScreen } from './ShopScreen';

export function HomeScreen(): ReactElement {
  const go = useGo();
  const { store, userId } = useStore();
  const isSignedIn = userId !== null;
  const [allergens = []] = useExcludedAllergens();
  const [firstSection, ...otherSections] = store.layout.homeSections;

  return (
    <ShopScreen
      title={store.name}
      leading={<StoreLogo store={store} size={44} />}
      actions={
        <Button
          label="About the shop"
          kind="secondary"
          icon={Info}
          iconOnly
          onPress={() => go.to('AboutShop')}
        />
      }
    >
      <Stack gap="sm">
        <DeliveryCard />
        <SearchButton />
        {isSignedIn && <LatestPurchase />}
        {allergens.length > 0 && (
          <Row>
            <AllergenFilter />
          </Row>
        )}
      </Stack>
      {firstSection && <LayoutSection section={firstSection} />}
      {isSignedIn && <CollectionSection name="BuyAgain" title="Buy again" />}
      {isSignedIn && <CollectionSection name="Favourites" title="Favourites" />}
      {otherSections.map((section) => (
        <LayoutSection key={section} section={section} />
      ))}
      <AllProductsButton />
    </ShopScreen>
  );
}

function SearchButton(): ReactElement {
  const go = useGo();
  const theme = useTheme();
  const inputStyles = useInputStyles();
  return (
    <Touchable onPress={() => go.toTab('ShopSearch', { q: undefined })}>
      <Row gap="md" style={[inputStyles.box, { borderColor: theme.border }]}>
        <Search size={20} color={theme.muted} />
        <Text muted>Search the shop</Text>
      </Row>
    </Touchable>
  );
}

function LatestPurchase(): ReactElement | null {
  const go = useGo();
  const order = usePurchases().data?.[0];
  return order ? (
    <PurchaseCard order={order} onOpen={() => go.to('Purchase', { orderId: order.id })} />
  ) : null;
}
