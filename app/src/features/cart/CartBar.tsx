import { plural } from '@grocer/core/words';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import type { ReactElement } from 'react';
import { useFormat } from '../../data/use-format';
import { useGo } from '../../navigation/use-go';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { themedStyles, useTheme } from '../../ui/theme';
import { radius, size, space } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useCartSummary } from './CartSummaryProvider';

export function CartBar(): ReactElement {
  const styles = useStyles();
  const { onPrimary } = useTheme();
  const go = useGo();
  const format = useFormat();
  const { itemCount, subtotal } = useCartSummary();
  const itemsLabel = plural(itemCount, 'item');
  const subtotalLabel = subtotal === undefined ? '' : format.money(subtotal);

  return (
    <Touchable
      aria-label={`View cart: ${itemsLabel}, ${subtotalLabel}`}
      onPress={() => go.toTab('Cart')}
      style={styles.bar}
    >
      <Icon icon={ShoppingCart} size={20} color={onPrimary} />
      <Text bold color={onPrimary} style={styles.label}>
        View cart · {itemsLabel}
      </Text>
      <Text bold figures color={onPrimary}>
        {subtotalLabel}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    flexWrap: 'wrap',
    columnGap: space.md,
    alignContent: 'center',
    minHeight: size.target,
    paddingHorizontal: space.lg,
    borderRadius: radius.control,
    backgroundColor: theme.primary,
  },
  label: { flexGrow: 1 },
}));
