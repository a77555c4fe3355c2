import { useIsFocused } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { createLazyComponent } from '../../ui/lazy-component';
import { Screen, SurroundingsContext } from '../../ui/Screen';
import { Row } from '../../ui/Stack';
import { themedStyles, useIsTablet } from '../../ui/theme';
import { CartBar } from '../cart/CartBar';
import { useCartSummary } from '../cart/CartSummaryProvider';
import { CART_PANEL_WIDTH, useHasCartPanel } from './use-shop-layout';

const CartScreen = createLazyComponent(
  'CartScreen',
  async () => (await import('../cart/CartScreen')).CartScreen,
);

const SECOND_PANE = { secondPane: true };

/** A `Screen` that keeps the cart in view: a footer on a phone, in the header on a tablet, a panel on a desktop. */
export function ShopScreen({
  actions,
  ...screen
}: Omit<ComponentProps<typeof Screen>, 'footer'>): ReactElement {
  const isTablet = useIsTablet();
  const hasCartPanel = useHasCartPanel();
  const hasItems = useCartSummary().itemCount > 0;
  const cartBar = hasItems && !hasCartPanel && <CartBar />;

  return (
    <Row fill gap="none" align="stretch">
      <Screen
        width="page"
        {...screen}
        actions={
          <>
            {actions}
            {isTablet && cartBar}
          </>
        }
        footer={!isTablet && cartBar}
      />
      {hasCartPanel && <CartPanel />}
    </Row>
  );
}

function CartPanel(): ReactElement {
  const styles = useStyles();
  // Screens stay mounted when they lose focus, and each would otherwise re-render the cart on every tap.
  const isFocused = useIsFocused();
  return (
    <View role="complementary" aria-label="Cart" style={styles.panel}>
      <SurroundingsContext value={SECOND_PANE}>{isFocused && <CartScreen />}</SurroundingsContext>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  panel: { width: CART_PANEL_WIDTH, borderStartWidth: 1, borderColor: theme.border },
}));
