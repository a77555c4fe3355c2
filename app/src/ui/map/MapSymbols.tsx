import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../Text';
import { themedStyles, useTheme } from '../theme';
import { radius, size, space } from '../tokens';
import { getToneColor, type MapHandle, type MapMarker } from './map-content';
import { CAPTION_HEIGHT, type CaptionSide, DISC_SIZE, MAX_CAPTION_WIDTH } from './symbol-layout';

export function MarkerSymbol({
  marker,
  captionSide,
}: {
  marker: MapMarker;
  captionSide: CaptionSide;
}): ReactElement {
  const { label, icon: Icon = MapPin, text, tone, hideLabel } = marker;
  const theme = useTheme();
  const styles = useStyles();
  return (
    <View style={hideLabel ? styles.target : styles[captionSide]}>
      <View style={[styles.disc, { backgroundColor: getToneColor(theme, tone) }]}>
        {text ? (
          <Text size="small" bold figures color={theme.surface} allowFontScaling={false}>
            {text}
          </Text>
        ) : (
          <Icon size={18} color={theme.surface} />
        )}
      </View>
      {!hideLabel && <MapCaption text={label} />}
    </View>
  );
}

export function MapCaption({ text, color }: { text: string; color?: string }): ReactElement {
  return (
    <View style={useStyles().caption}>
      <Text size="caption" bold color={color} numberOfLines={1} maxFontSizeMultiplier={1.25}>
        {text}
      </Text>
    </View>
  );
}

export function HandleSymbol({ kind }: Pick<MapHandle, 'kind'>): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  return (
    <View style={kind === 'midpoint' ? styles.midpointTarget : styles.target}>
      <View style={[styles.vertex, styles[kind]]}>
        {kind === 'midpoint' && <Plus size={12} color={theme.accent} />}
      </View>
    </View>
  );
}

const centered = { alignItems: 'center', justifyContent: 'center' } as const;

const useStyles = themedStyles((theme) => ({
  target: { ...centered, width: size.target, height: size.target },
  // Smaller than a vertex's target, so that it does not cover the vertices of a short edge.
  midpointTarget: { ...centered, width: space.xl, height: space.xl },
  // The padding offsets the caption, so that the disc stays centred on the position.
  below: { ...centered, paddingTop: CAPTION_HEIGHT },
  above: { ...centered, paddingBottom: CAPTION_HEIGHT, flexDirection: 'column-reverse' },
  disc: {
    ...centered,
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: DISC_SIZE / 2,
    borderWidth: 2,
    borderColor: theme.surface,
    boxShadow: '0 1px 4px rgba(0, 0, 0, 0.3)',
  },
  caption: {
    ...centered,
    height: CAPTION_HEIGHT,
    maxWidth: MAX_CAPTION_WIDTH,
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.surface,
  },
  vertex: {
    ...centered,
    width: 22,
    height: 22,
    borderRadius: radius.card,
    borderWidth: 4,
    borderColor: theme.accent,
    backgroundColor: theme.surface,
  },
  selectedVertex: { width: 28, height: 28, borderColor: theme.surface, backgroundColor: theme.accent },
  midpoint: { width: 18, height: 18, borderWidth: 1 },
}));
