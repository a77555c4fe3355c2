import type { ShopCategory } from '@grocer/core/shop/api';
import { type ComponentRef, type ReactElement, useRef } from 'react';
import { type LayoutChangeEvent, type ScrollView, View } from 'react-native';
import { useGo } from '../../navigation/use-go';
import { Chip } from '../../ui/Chips';
import { ChipScroller } from '../../ui/ChipScroller';
import { space } from '../../ui/tokens';

interface CategoryChipsProps {
  categories: ShopCategory[];
  /** The screen's `categoryId` parameter, which the chips update. */
  selectedId: string | undefined;
}

export function CategoryChips({ categories, selectedId }: CategoryChipsProps): ReactElement {
  const go = useGo();
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);

  function scrollIntoView({ nativeEvent }: LayoutChangeEvent): void {
    scrollView.current?.scrollTo({ x: Math.max(0, nativeEvent.layout.x - 2 * space.xxl), animated: false });
  }

  return (
    <ChipScroller ref={scrollView} role="radiogroup" aria-label="Category">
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
    </ChipScroller>
  );
}
