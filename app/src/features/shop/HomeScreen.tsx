import Info from 'lucide-react-native/icons/info';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useStore } from '../../data/current-store';
import { useGo } from '../../navigation/use-go';
import { Button } from '../../ui/Button';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { themedStyles, useIsTablet, useTheme } from '../../ui/theme';
import { radius, size, space } from '../../ui/tokens';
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
  const styles = useStyles();
  const isTablet = useIsTablet();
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
        <Stack gap="sm" style={isTablet && styles.row}>
          <Stack fill={isTablet}>
            <DeliveryCard />
          </Stack>
          <Stack fill={isTablet}>
            <SearchButton />
          </Stack>
        </Stack>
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
  const styles = useStyles();
  return (
    <Touchable onPress={() => go.toTab('ShopSearch', { q: undefined })} style={styles.search}>
      <Search size={20} color={theme.muted} />
      <Text muted>Search the shop</Text>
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

const useStyles = themedStyles((theme) => ({
  row: { flexDirection: 'row' },
  search: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.target + space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.surface,
  },
}));
