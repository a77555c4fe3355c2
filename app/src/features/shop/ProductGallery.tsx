import type { ShopProduct } from '@grocer/core/shop/shop-product';
import { type ReactElement, useState } from 'react';
import { Row, Stack } from '../../ui/Stack';
import { themedStyles } from '../../ui/theme';
import { radius } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { ProductPicture } from '../catalog/ProductPicture';

export function ProductGallery({ product }: { product: ShopProduct }): ReactElement {
  const styles = useStyles();
  const { images, categoryIcon } = product;
  const [selectedIndex, setSelectedIndex] = useState(0);

  return (
    <Stack gap="sm">
      <ProductPicture image={images[selectedIndex]} categoryIcon={categoryIcon} width="100%" size="large" />
      {images.length > 1 && (
        <Row wrap gap="xs" role="radiogroup" aria-label="Pictures">
          {images.map((image, index) => (
            <Touchable
              key={image}
              role="radio"
              aria-label={`Picture ${index + 1}`}
              aria-checked={index === selectedIndex}
              onPress={() => setSelectedIndex(index)}
              style={[styles.thumbnail, index === selectedIndex && styles.selected]}
            >
              <ProductPicture image={image} categoryIcon={categoryIcon} />
            </Touchable>
          ))}
        </Row>
      )}
    </Stack>
  );
}

const useStyles = themedStyles((theme) => ({
  thumbnail: { borderWidth: 2, borderColor: 'transparent', borderRadius: radius.control + 2 },
  selected: { borderColor: theme.accent },
}));
