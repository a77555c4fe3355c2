import type { ComponentRef, ReactElement, Ref } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';
import { useIsTablet } from './theme';
import { space } from './tokens';

/** One scrolling line of chips. It extends through its parent's padding, to the edge of the screen or pane. */
export function ChipScroller(
  props: ScrollViewProps & { ref?: Ref<ComponentRef<typeof ScrollView>> },
): ReactElement {
  const isTablet = useIsTablet();
  return (
    <ScrollView
      {...props}
      horizontal
      // A mouse cannot swipe, so wide screens keep the scroll bar.
      showsHorizontalScrollIndicator={isTablet}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  content: { gap: space.sm, paddingHorizontal: space.lg },
});
