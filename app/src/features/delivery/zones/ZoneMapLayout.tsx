import Store from 'lucide-react-native/icons/store';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useStore } from '../../../data/current-store';
import { type MapMarker, MapView } from '../../../ui/map/MapView';
import { Row, Stack } from '../../../ui/Stack';
import { space } from '../../../ui/tokens';

const PANEL_WIDTH = 360;
const STACKED_MAP_HEIGHT_RATIO = 0.44;
/** Below this window width, a map beside the panel would be too narrow to draw on. */
const SIDE_BY_SIDE_WIDTH = 960;

interface ZoneMapLayoutProps {
  map: Omit<ComponentProps<typeof MapView>, 'height' | 'markers'>;
  children: ReactNode;
}

/** A map with the store's branches: above `children`, or beside them in a wide window. */
export function ZoneMapLayout({ map, children }: ZoneMapLayoutProps): ReactElement {
  const isSideBySide = useIsSideBySide();
  const stackedMapHeight = Math.round(useWindowDimensions().height * STACKED_MAP_HEIGHT_RATIO);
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
        style={isSideBySide && styles.panel}
        contentContainerStyle={styles.content}
      >
        {!isSideBySide && <MapView {...map} markers={markers} height={stackedMapHeight} />}
        {children}
      </ScrollView>
      {isSideBySide && (
        <Stack fill style={styles.mapPane}>
          <MapView {...map} markers={markers} />
        </Stack>
      )}
    </Row>
  );
}

/** Keeps a screen's footer buttons as wide as the panel above them. */
export function PanelFooter({ children }: { children: ReactNode }): ReactElement {
  return <Stack style={useIsSideBySide() && styles.footer}>{children}</Stack>;
}

function useIsSideBySide(): boolean {
  return useWindowDimensions().width >= SIDE_BY_SIDE_WIDTH;
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, flexShrink: 0, width: PANEL_WIDTH },
  content: { flexGrow: 1, gap: space.lg, padding: space.lg, paddingTop: space.sm },
  mapPane: { padding: space.lg, paddingTop: space.sm, paddingStart: space.none },
  footer: { width: PANEL_WIDTH - 2 * space.lg },
});
