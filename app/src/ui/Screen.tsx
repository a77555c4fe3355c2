import WifiOff from 'lucide-react-native/icons/wifi-off';
import { createContext, type ReactElement, type ReactNode, use } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useConnection } from '../data/connection';
import { Banner } from './Banner';
import { Header, type HeaderProps } from './Header';
import { Stack } from './Stack';
import { themedStyles, useIsTablet } from './theme';
import { size, space } from './tokens';

/** What surrounds a screen, which decides what the screen must draw for itself. */
export interface Surroundings {
  goBack?: () => void;
  aboveTabBar?: boolean;
  /** It is the detail beside a list. */
  secondPane?: boolean;
}

export const SurroundingsContext = createContext<Surroundings>({});

const widthStyles = StyleSheet.create({
  form: { maxWidth: size.formWidth },
  page: { maxWidth: size.pageWidth },
  full: {},
});

interface ScreenProps extends HeaderProps {
  /** Stays under the title while the rest scrolls: a search box, filters. */
  toolbar?: ReactNode;
  /** Stays at the bottom, within a thumb's reach: the main action. */
  footer?: ReactNode;
  /** Creates an item of the screen's list: in the footer on a phone, and beside the title on a tablet. */
  addButton?: ReactNode;
  width?: keyof typeof widthStyles;
  /** False when the content scrolls by itself, as a list does, or fills the screen, as a map does. */
  scroll?: boolean;
  children?: ReactNode;
}

/** Owns the safe area, the keyboard, scrolling and the offline banner, so that no screen has to. */
export function Screen({
  toolbar,
  addButton,
  actions,
  footer: ownFooter,
  width = 'form',
  scroll = true,
  children,
  ...header
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { online } = useConnection();
  const { goBack, aboveTabBar, secondPane } = use(SurroundingsContext);
  const isTablet = useIsTablet();
  const footer = (!isTablet && addButton) || ownFooter;
  const headerActions =
    isTablet && addButton ? (
      <>
        {actions}
        {addButton}
      </>
    ) : (
      actions
    );
  const column = [styles.column, widthStyles[width]];
  const paddingBottom = aboveTabBar ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      <Stack gap="sm" style={[column, styles.top]}>
        <Header onBack={goBack} isSecondPane={secondPane} actions={headerActions} {...header} />
        {!online && !secondPane && (
          <Banner
            icon={WifiOff}
            title="Offline"
            detail="Showing what was last saved. Changes need a connection."
          />
        )}
        {toolbar}
      </Stack>
      {scroll ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[column, styles.content]}>
          {children}
        </ScrollView>
      ) : (
        <Stack fill gap="none" style={column}>
          {children}
        </Stack>
      )}
      <View style={[Boolean(footer) && styles.footer, { paddingBottom }]}>
        {footer ? (
          <Stack gap="sm" style={[column, styles.actions]}>
            {footer}
          </Stack>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((theme) => ({
  screen: { flex: 1, backgroundColor: theme.background },
  column: { width: '100%', alignSelf: 'center' },
  top: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  content: { flexGrow: 1, gap: space.xl, padding: space.lg, paddingTop: space.sm, paddingBottom: space.xxl },
  footer: { backgroundColor: theme.surface, borderTopWidth: 1, borderColor: theme.border },
  actions: { paddingHorizontal: space.lg, paddingVertical: space.md },
}));
