import { type ReactElement, type ReactNode, use } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { HeaderProps } from '../../ui/Header';
import { Screen, SurroundingsContext } from '../../ui/Screen';
import { Row } from '../../ui/Stack';
import { useIsTablet } from '../../ui/theme';
import { space } from '../../ui/tokens';

interface SummaryScreenProps extends HeaderProps {
  summary: ReactNode;
  mainAction: ReactNode;
  children: ReactNode;
}

/** On a phone `summary` follows the content. From tablet width it stays in view beside it. */
export function SummaryScreen({
  summary,
  mainAction,
  children,
  ...header
}: SummaryScreenProps): ReactElement {
  const isTablet = useIsTablet();
  const { secondPane } = use(SurroundingsContext);

  if (!isTablet || secondPane) {
    return (
      <Screen {...header} footer={mainAction}>
        {children}
        {summary}
      </Screen>
    );
  }
  return (
    <Screen {...header} width="page" scroll={false}>
      <Row fill gap="none" align="stretch">
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.main}
          contentContainerStyle={styles.mainContent}
        >
          {children}
        </ScrollView>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.side}
          contentContainerStyle={styles.sideContent}
        >
          {summary}
          {mainAction}
        </ScrollView>
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  main: { flexGrow: 3, flexBasis: 0 },
  mainContent: { gap: space.xl, padding: space.lg, paddingTop: space.sm, paddingBottom: space.xxl },
  side: { flexGrow: 2, flexBasis: 0 },
  sideContent: { gap: space.md, padding: space.lg, paddingTop: space.sm, paddingStart: space.xs },
});
