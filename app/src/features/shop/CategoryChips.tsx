import type { ShopCategory } from '@grocer/core/shop/api';
import { type ComponentRef, type ReactElement, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native';
import { useGo } from '../../navigation/use-go';
import { Chip } from '../../ui/Chips';
import { useIsTablet } from '../../ui/theme';
import { space } from '../../ui/tokens';

interface CategoryChipsProps {
  categories: ShopCategory[];
  /** The screen's `categoryId` parameter, which the chips update. */
  selectedId: string | undefined;
}

export function CategoryChips({ categories, selectedId }: CategoryChipsProps): ReactElement {
  const go = useGo();
  const isTablet = useIsTablet();
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);

  function scrollIntoView({ nativeEvent }: LayoutChangeEvent): void {
    scrollView.current?.scrollTo({ x: Math.max(0, nativeEvent.layout.x - 2 * space.xxl), animated: false });
  }

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      role="radiogroup"
      aria-label="Category"
      // A mouse cannot swipe, so wide screens keep the scroll bar.
      showsHorizontalScrollIndicator={isTablet}
      style={styles.fullBleed}
      contentContainerStyle={styles.content}
    >
      {[{ id: undefined, name: 'All' }, ...categories].map(({ id, name }) => (
        <View key={id ?? name} onLayout={id === selectedId ? scrollIntoView : undefined}>
          <Chip
            role="radio"
            label={name}
            selected={id === selectedId}
            onPress={() => go.setParams({ categoryId: id })}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fullBleed: { flexGrow: 0, marginHorizontal: -space.lg },
  content: { gap: space.sm, paddingHorizontal: space.lg },
});
