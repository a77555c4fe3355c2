import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { useIsTablet } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { DispatchMap, type DispatchMapContent } from './DispatchMap';

const PHONE_MAP_HEIGHT = 280;
const LIST_WIDTH = 420;

type DispatchLayoutProps = ComponentProps<typeof Screen> & { map: DispatchMapContent };

/** On a phone the map scrolls with the runs. On a tablet it stays above them, or beside them in landscape. */
export function DispatchLayout({ map, footer, children, ...screenProps }: DispatchLayoutProps): ReactElement {
  const isTablet = useIsTablet();
  const { width, height } = useWindowDimensions();
  const styles = width > height ? landscapeStyles : portraitStyles;

  if (!isTablet) {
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
      footer={footer && <View style={styles.footer}>{footer}</View>}
    >
      <View style={styles.panes}>
        <View style={styles.map}>
          <DispatchMap {...map} />
        </View>
        <ScrollView keyboardShouldPersistTaps="handled" style={styles.list}>
          <Stack pad="lg">{children}</Stack>
        </ScrollView>
      </View>
    </Screen>
  );
}

const portraitStyles = StyleSheet.create({
  panes: { flex: 1 },
  map: { flex: 2, paddingHorizontal: space.lg, paddingTop: space.sm },
  list: { flexGrow: 3, flexBasis: 0 },
  footer: { width: LIST_WIDTH, alignSelf: 'flex-end' },
});

const landscapeStyles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row-reverse' },
  map: { flex: 1, paddingVertical: space.lg, paddingEnd: space.lg },
  list: { flexGrow: 0, width: LIST_WIDTH },
  footer: { width: LIST_WIDTH - 2 * space.lg },
});
