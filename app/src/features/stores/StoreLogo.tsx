import type { Store } from '@grocer/core/stores/api';
import StoreIcon from 'lucide-react-native/icons/store';
import { type ReactElement, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { usePorts } from '../../ports/ports';
import { Text } from '../../ui/Text';
import { themeFor, useTheme } from '../../ui/theme';
import { lightPalette, radius } from '../../ui/tokens';

export type StoreBrand = Pick<Store, 'name' | 'logoUrl' | 'primaryColor'>;

interface StoreLogoProps {
  store: StoreBrand;
  size?: number;
  /** A picked image that has not been uploaded yet. It takes precedence over `store.logoUrl`. */
  localUri?: string | undefined;
}

/** Falls back to the store's initial on its colour if there is no logo or it fails to load. */
export function StoreLogo({ store, size = 40, localUri }: StoreLogoProps): ReactElement {
  const { serverUrl } = usePorts();
  const { primary, onPrimary } = themeFor(store.primaryColor, useTheme().dark);
  const [failedUri, setFailedUri] = useState<string>();
  const uri = localUri ?? (store.logoUrl && `${serverUrl}${store.logoUrl}?size=small`);
  const [initial] = store.name.trim().toUpperCase();
  const fallback = initial ? (
    <Text size={size >= 56 ? 'display' : 'title'} color={onPrimary} allowFontScaling={false}>
      {initial}
    </Text>
  ) : (
    <StoreIcon size={size / 2} color={onPrimary} />
  );

  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size, backgroundColor: primary }]}>
      {uri && uri !== failedUri ? (
        <Image source={{ uri }} resizeMode="contain" onError={() => setFailedUri(uri)} style={styles.image} />
      ) : (
        fallback
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control, overflow: 'hidden' },
  // Transparent logos are usually drawn for a white background.
  image: { width: '100%', height: '100%', backgroundColor: lightPalette.surface },
});
