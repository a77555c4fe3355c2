import type { ComponentRef, ReactElement, Ref } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';
import { useIsTablet } from './theme';
import { space } from './tokens';

/** One line of chips that scrolls through its parent's side padding, to the edge of the screen. */
export function ChipScroller(
  props: ScrollViewProps & { ref?: Ref<ComponentRef<typeof ScrollView>> },
): ReactElement {
  return (
    <ScrollView
      {...props}
      horizontal
      // A mouse cannot swipe, so wide screens keep the scroll bar.
      showsHorizontalScrollIndicator={useIsTablet()}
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
