import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from './Text';
import { maxFontScales, textSizes } from './tokens';

/** The width of a bold tabular digit, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.6;

interface FigureProps {
  value: string;
  size?: 'display' | 'title';
}

/** A headline number that shrinks to fit its parent's width. `adjustsFontSizeToFit` has no web support. */
export function Figure({ value, size = 'display' }: FigureProps): ReactElement {
  const [width, setWidth] = useState(0);
  const fontScale = Math.min(useWindowDimensions().fontScale, maxFontScales[size]);
  const fittedFontSize = Math.floor(width / (value.length * CHARACTER_WIDTH_RATIO * fontScale));
  const isTooWide = fittedFontSize > 0 && fittedFontSize < textSizes[size].fontSize;
  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Text size={size} figures style={isTooWide && { fontSize: fittedFontSize }}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { alignSelf: 'stretch' } });
