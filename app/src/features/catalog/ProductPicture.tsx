import type { CategoryIcon } from '@grocer/core/catalog/category';
import type { ImageSize } from '@grocer/core/images/image-url';
import { memo, type ReactElement, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { usePorts } from '../../ports/ports';
import { memoizeStyle } from '../../ui/memoize-style';
import { useTheme } from '../../ui/theme';
import { radius } from '../../ui/tokens';
import { CATEGORY_LOOKS } from './category-looks';

interface ProductPictureProps {
  image: string | null | undefined;
  categoryIcon: CategoryIcon | null;
  width?: number | '100%';
  size?: ImageSize;
}

/** A square photo, or a tile with the category's icon when there is none or it cannot load. */
export const ProductPicture = memo(function ProductPicture({
  image,
  categoryIcon,
  width = 48,
  size = 'small',
}: ProductPictureProps): ReactElement {
  const { serverUrl } = usePorts();
  const [broken, setBroken] = useState<string>();
  const { icon: Icon, tone } = CATEGORY_LOOKS[categoryIcon ?? 'basket'];
  const { ink, tint } = useTheme().tones[tone];

  return (
    <View aria-hidden style={[styles.frame, getTileStyle(width, tint)]}>
      {image && image !== broken ? (
        <Image
          source={{ uri: `${serverUrl}${image}?size=${size}` }}
          onError={() => setBroken(image)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon size="44%" strokeWidth={1.5} color={ink} />
      )}
    </View>
  );
});

const getTileStyle = memoizeStyle((width: number | '100%', backgroundColor: string) => ({
  width,
  backgroundColor,
}));

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    overflow: 'hidden',
  },
});
