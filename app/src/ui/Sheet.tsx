import { NavigationContext } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, use, useEffect, useState } from 'react';
import { KeyboardAvoidingView, Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './Button';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { themedStyles, useIsTablet } from './theme';
import { Toasts } from './Toasts';
import { radius, space } from './tokens';

const MAX_HEIGHT = '88%';
const IOS_PRESENTATION_DELAY_MS = 50;

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Stays under the title. It also fixes the sheet's height, so that it does not move as the results change. */
  searchBox?: ReactNode;
  /** The main action, which stays in view. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Open for as long as it is rendered: from the bottom edge on a phone, in the middle on a tablet. */
export function Sheet({ title, onClose, searchBox, footer, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const isTablet = useIsTablet();
  const { top, bottom } = useSafeAreaInsets();
  const canPresent = useCanPresentModal();
  const isScreenCovered = useIsScreenCovered();

  return (
    <Modal
      visible={canPresent && !isScreenCovered}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: top }, isTablet && styles.centred]}
      >
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <View
          style={[
            styles.sheet,
            isTablet ? styles.dialog : { paddingBottom: bottom },
            Boolean(searchBox) && styles.fullHeight,
          ]}
        >
          <Row justify="space-between" style={styles.header}>
            <Text size="title" role="heading" aria-level={2} numberOfLines={2}>
              {title}
            </Text>
            <Button label="Close" kind="plain" icon={X} iconOnly onPress={onClose} />
          </Row>
          {searchBox ? <View style={styles.searchBox}>{searchBox}</View> : null}
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer ? (
            <Stack gap="sm" style={styles.footer}>
              {footer}
            </Stack>
          ) : null}
        </View>
      </KeyboardAvoidingView>
      <Toasts />
    </Modal>
  );
}

/** UIKit can drop a presentation that starts during a dismissal, as when one sheet replaces another. */
function useCanPresentModal(): boolean {
  const [canPresent, setCanPresent] = useState(Platform.OS !== 'ios');
  useEffect(() => {
    const timer = setTimeout(() => setCanPresent(true), IOS_PRESENTATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return canPresent;
}

/**
 * A modal would stay above a screen that a link or a notice opens. This follows events instead of `useIsFocused`,
 * because `LeaveGuard` opens its sheet from a screen that may already be covered.
 */
function useIsScreenCovered(): boolean {
  const navigation = use(NavigationContext);
  const [isCovered, setIsCovered] = useState(false);
  useEffect(() => navigation?.addListener('blur', () => setIsCovered(true)), [navigation]);
  useEffect(() => navigation?.addListener('focus', () => setIsCovered(false)), [navigation]);
  return isCovered;
}

const useStyles = themedStyles((theme) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: theme.scrim },
  centred: { justifyContent: 'center', alignItems: 'center' },
  sheet: {
    maxHeight: MAX_HEIGHT,
    backgroundColor: theme.surface,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  fullHeight: { height: MAX_HEIGHT },
  dialog: { width: 512, borderRadius: radius.card },
  header: { paddingStart: space.lg, paddingEnd: space.sm, paddingTop: space.md },
  searchBox: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  content: { padding: space.lg, paddingTop: space.sm, gap: space.lg },
  footer: { padding: space.lg, paddingTop: space.md, borderTopWidth: 1, borderColor: theme.border },
}));
