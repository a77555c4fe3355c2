import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { type ReactElement, Suspense } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { themedStyles, useTheme } from '../theme';
import { radius } from '../tokens';
import { InteractiveMap, type InteractiveMapProps } from './InteractiveMap';

export type { MapHandle, MapMarker, MapRoute, MapZone } from './map-content';

interface MapViewProps extends Omit<InteractiveMapProps, 'cooperativeGestures'> {
  /** The accessible name. */
  label: string;
  /** For a map inside scrolling content. Without it, the map fills its parent. */
  height?: number | undefined;
}

export function MapView({ label, height, ...content }: MapViewProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="group" aria-label={label} style={[styles.frame, height ? { height } : styles.fill]}>
      <ErrorBoundary FallbackComponent={MapUnavailable}>
        <Suspense>
          <InteractiveMap {...content} cooperativeGestures={Boolean(height) && !content.onPress} />
        </Suspense>
      </ErrorBoundary>
    </View>
  );
}

function MapUnavailable(): ReactElement {
  return (
    <Stack fill pad="lg" gap="sm" align="center" justify="center">
      <MapPinOff size={28} color={useTheme().muted} />
      <Text muted align="center">
        The map can't be shown right now.
      </Text>
    </Stack>
  );
}

const useStyles = themedStyles((theme) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.sunken,
  },
  fill: { flex: 1, minHeight: 160 },
}));
