import { isBundle } from '@grocer/core/catalog/kinds';
import type { Product } from '@grocer/core/catalog/product';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { useFormat } from '../../../data/use-format';
import { Badge } from '../../../ui/Badge';
import { SplitRow } from '../../../ui/SplitRow';
import { Row, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { describeProduct } from '../describe-product';
import { ProductPicture } from '../ProductPicture';
import { StockBadge } from '../StockBadge';

interface ProductRowProps {
  product: Product;
  isOpen: boolean;
  /** Undefined unless the list is in bulk-selection mode. */
  isChecked: boolean | undefined;
  onPress: () => void;
}

export function ProductRow({ product, isOpen, isChecked, onPress }: ProductRowProps): ReactElement {
  const theme = useTheme();
  const format = useFormat();
  const CheckboxIcon = isChecked ? SquareCheck : Square;

  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      onPress={onPress}
      style={(isChecked ?? isOpen) && { backgroundColor: theme.accentTint }}
    >
      <Row pad="md" gap="md">
        {isChecked !== undefined && (
          <CheckboxIcon size={24} color={isChecked ? theme.accent : theme.outline} />
        )}
        <ProductPicture image={product.images[0]} categoryIcon={product.categoryIcon} />
        <Stack fill gap="xs">
          <SplitRow trailing={<Text figures>{format.unitPrice(product)}</Text>}>
            <Text bold numberOfLines={2}>
              {product.name}
            </Text>
          </SplitRow>
          <Row gap="xs">
            <Stack fill>
              <Text size="small" muted numberOfLines={1}>
                {isBundle(product) && 'Bundle · '}
                {describeProduct(product)}
              </Text>
            </Stack>
            {!product.active && <Badge tone="violet" label="Hidden" />}
            <StockBadge product={product} />
          </Row>
        </Stack>
      </Row>
    </Touchable>
  );
}
