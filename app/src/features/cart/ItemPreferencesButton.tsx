import type { CartItem } from '@grocer/core/cart/api';
import { DEFAULT_ITEM_PREFERENCES } from '@grocer/core/orders/item-preferences';
import Ban from 'lucide-react-native/icons/ban';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Repeat from 'lucide-react-native/icons/repeat';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { createLazyComponent } from '../../ui/lazy-component';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { size, space } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

const PreferencesSheet = createLazyComponent(
  'PreferencesSheet',
  async () => (await import('./PreferencesSheet')).PreferencesSheet,
);

export function ItemPreferencesButton({ item }: { item: CartItem }): ReactElement {
  const theme = useTheme();
  const [isEditing, setIsEditing] = useState(false);
  const { allowSubstitute, pickerNote } = { ...DEFAULT_ITEM_PREFERENCES, ...item };
  const Icon = allowSubstitute ? Repeat : Ban;
  return (
    <>
      <Touchable opensSheet onPress={() => setIsEditing(true)} style={styles.button}>
        <Icon size={16} color={theme.muted} />
        <Text size="small" muted numberOfLines={1}>
          If sold out: {allowSubstitute ? 'something similar' : 'nothing'}
          {pickerNote !== '' && ` · “${pickerNote}”`}
        </Text>
        <ChevronRight size={16} color={theme.muted} />
      </Touchable>
      {isEditing && (
        <PreferencesSheet
          item={item}
          defaults={{ allowSubstitute, pickerNote }}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.target,
    marginTop: -space.md,
    paddingHorizontal: space.md,
  },
});
