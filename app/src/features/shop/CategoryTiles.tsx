import type { ShopCategory } from '@grocer/core/shop/api';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useGo } from '../../navigation/use-go';
import { Grid } from '../../ui/Grid';
import { Text } from '../../ui/Text';
import { useIsTablet } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useDeferredItems } from '../../ui/use-deferred-items';
import { ProductPicture } from '../catalog/ProductPicture';
import { useColumnCount } from './use-shop-layout';

const TILE_WIDTH = 116;
const COMPACT_TILE_WIDTH = 90;

interface CategoryTilesProps {
  categories: ShopCategory[];
  maxRows?: number;
}

export function CategoryTiles({ categories, maxRows }: CategoryTilesProps): ReactElement {
  const go = useGo();
  const isCompact = !useIsTablet() && maxRows !== undefined;
  const columnCount = useColumnCount(isCompact ? COMPACT_TILE_WIDTH : TILE_WIDTH);

  const rowsPerScreen = Math.ceil(useWindowDimensions().height / TILE_WIDTH);
  const visibleCategories = useDeferredItems(
    maxRows ? categories.slice(0, columnCount * maxRows) : categories,
    columnCount * rowsPerScreen,
  );
  return (
    <Grid columnCount={columnCount} gap="sm">
      {visibleCategories.map(({ id, name, image, icon }) => (
        <Touchable
          key={id}
          role="link"
          onPress={() => go.to('Browse', { categoryId: id })}
          style={styles.tile}
        >
          <ProductPicture image={image} categoryIcon={icon} width="100%" />
          <Text size={isCompact ? 'caption' : 'small'} bold align="center" numberOfLines={2}>
            {name}
          </Text>
        </Touchable>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  tile: { gap: space.xs, paddingBottom: space.xs },
});
