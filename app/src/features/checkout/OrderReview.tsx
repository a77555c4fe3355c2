import type { PricedCart } from '@grocer/core/cart/price-cart';
import { formatQuantity } from '@grocer/core/quantity';
import { plural } from '@grocer/core/words';
import { type ReactElement, useState } from 'react';
import { useFormat } from '../../data/use-format';
import { Button } from '../../ui/Button';
import { Card, Section } from '../../ui/Card';
import { SplitRow } from '../../ui/SplitRow';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { CartTotals } from '../cart/CartTotals';
import type { DeliveryArea } from '../cart/use-delivery-area';
import { ProductPicture } from '../catalog/ProductPicture';

const PREVIEW_LINE_COUNT = 4;

export function OrderReview({ cart, area }: { cart: PricedCart; area: DeliveryArea }): ReactElement {
  const format = useFormat();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleLines = isExpanded ? cart.lines : cart.lines.slice(0, PREVIEW_LINE_COUNT);

  return (
    <Section title="Your order">
      <Card>
        {visibleLines.map((line) => (
          <Row key={line.id} gap="md">
            <ProductPicture image={line.images[0]} categoryIcon={line.categoryIcon} width={36} />
            <SplitRow
              fill
              trailing={
                <Text size="small" figures>
                  {format.money(line.amount)}
                </Text>
              }
            >
              <Text size="small" numberOfLines={2}>
                {formatQuantity(line.qty, line)} × {line.name}
              </Text>
            </SplitRow>
          </Row>
        ))}
        {visibleLines.length < cart.lines.length && (
          <Button
            label={`Show all ${plural(cart.lines.length, 'item')}`}
            kind="secondary"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Card>
      <CartTotals cart={cart} area={area} />
    </Section>
  );
}
