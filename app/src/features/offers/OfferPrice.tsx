import type { Money } from '@grocer/core/money';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../data/use-format';
import { Row } from '../../ui/Stack';
import { Text, type TextProps } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { space } from '../../ui/tokens';

interface OfferPriceProps extends Pick<TextProps, 'size'> {
  price: Money;
  regularPrice: Money;
  /** For a price by weight, such as "kg". */
  unit?: string | undefined;
}

/** A price, followed by `regularPrice` struck through if that is higher. */
export function OfferPrice({ price, regularPrice, unit, size }: OfferPriceProps): ReactElement {
  const { money } = useFormat();
  const { red } = useTheme().tones;
  const isReduced = price < regularPrice;
  const regularPriceSize = size === 'display' ? 'body' : 'caption';

  return (
    <View style={styles.prices}>
      <Row gap="none" align="baseline">
        <Text size={size} bold figures color={isReduced ? red.ink : undefined}>
          {money(price)}
        </Text>
        {unit ? (
          <Text size="small" muted>
            /{unit}
          </Text>
        ) : null}
      </Row>
      {isReduced && (
        <Text size={regularPriceSize} muted figures>
          was{' '}
          <Text size={regularPriceSize} muted style={styles.regularPrice}>
            {money(regularPrice)}
          </Text>
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  prices: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  regularPrice: { textDecorationLine: 'line-through' },
});
