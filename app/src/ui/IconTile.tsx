import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { memoizeStyle } from './memoize-style';
import { useTheme } from './theme';
import { radius, type Tone } from './tokens';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export const IconTile = memo(function IconTile({
  icon: Icon,
  tone = 'neutral',
  size = 40,
}: IconTileProps): ReactElement {
  const { ink, tint } = useTheme().tones[tone];
  return (
    <View style={[styles.tile, getTileStyle(size, tint)]}>
      <Icon size={size / 2} color={ink} />
    </View>
  );
});

const getTileStyle = memoizeStyle((size: number, backgroundColor: string) => ({
  width: size,
  height: size,
  backgroundColor,
}));

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
});
