import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Screen } from '../../ui/Screen';
import { Row, Stack } from '../../ui/Stack';
import { useIsTablet } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { DispatchMap, type DispatchMapContent } from './DispatchMap';

const PHONE_MAP_HEIGHT = 280;

type DispatchLayoutProps = ComponentProps<typeof Screen> & { map: DispatchMapContent };

/** Places the map above the runs on a phone, and beside them on a tablet. */
export function DispatchLayout({ map, footer, children, ...screenProps }: DispatchLayoutProps): ReactElement {
  if (!useIsTablet()) {
    return (
      <Screen {...screenProps} footer={footer}>
        <DispatchMap {...map} height={PHONE_MAP_HEIGHT} />
        <Stack>{children}</Stack>
      </Screen>
    );
  }
  return (
    <Screen
      {...screenProps}
      width="full"
      scroll={false}
      footer={footer && <Stack style={styles.footer}>{footer}</Stack>}
    >
      <Row fill gap="none" align="stretch">
        <ScrollView style={styles.list} contentContainerStyle={styles.listContent}>
          {children}
        </ScrollView>
        <Stack fill style={styles.map}>
          <DispatchMap {...map} />
        </Stack>
      </Row>
    </Screen>
  );
}

const LIST_WIDTH = 400;

const styles = StyleSheet.create({
  list: { flexGrow: 0, width: LIST_WIDTH },
  listContent: { gap: space.md, padding: space.lg, paddingTop: space.sm },
  map: { paddingTop: space.sm, paddingEnd: space.lg, paddingBottom: space.lg },
  footer: { width: LIST_WIDTH - 2 * space.lg },
});
