import Store from 'lucide-react-native/icons/store';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useStore } from '../../../data/current-store';
import { type MapMarker, MapView } from '../../../ui/map/MapView';
import { Row, Stack } from '../../../ui/Stack';
import { useIsTablet } from '../../../ui/theme';
import { space } from '../../../ui/tokens';

const PANEL_WIDTH = 360;
const PHONE_MAP_HEIGHT_RATIO = 0.42;

interface ZoneMapLayoutProps {
  map: Omit<ComponentProps<typeof MapView>, 'height' | 'markers'>;
  children: ReactNode;
}

/** A map with the store's branches: above `children` on a phone, and beside them on a tablet. */
export function ZoneMapLayout({ map, children }: ZoneMapLayoutProps): ReactElement {
  const isTablet = useIsTablet();
  const phoneMapHeight = Math.round(useWindowDimensions().height * PHONE_MAP_HEIGHT_RATIO);
  const markers = useStore().store.branches.map(({ id, name, lat, lng }): MapMarker => ({
    id,
    label: name,
    lat,
    lng,
    icon: Store,
    hideLabel: true,
  }));

  return (
    <Row fill gap="none" align="stretch">
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={isTablet && styles.panel}
        contentContainerStyle={styles.content}
      >
        {!isTablet && <MapView {...map} markers={markers} height={phoneMapHeight} />}
        {children}
      </ScrollView>
      {isTablet && (
        <Stack fill style={styles.mapPane}>
          <MapView {...map} markers={markers} />
        </Stack>
      )}
    </Row>
  );
}

/** Keeps a screen's footer buttons as wide as the panel above them. */
export function PanelFooter({ children }: { children: ReactNode }): ReactElement {
  return <Stack style={useIsTablet() && styles.footer}>{children}</Stack>;
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, flexShrink: 0, width: PANEL_WIDTH },
  content: { flexGrow: 1, gap: space.lg, padding: space.lg, paddingTop: space.sm },
  mapPane: { padding: space.lg, paddingTop: space.sm, paddingStart: space.none },
  footer: { width: PANEL_WIDTH - 2 * space.lg },
});
