import { formatQuantity } from '@grocer/core/quantity';
import type { ShopProduct } from '@grocer/core/shop/shop-product';
import { describeShortage } from '@grocer/core/stock/shortages';
import type { ReactElement } from 'react';
import { useFormat } from '../../data/use-format';
import { Badge } from '../../ui/Badge';
import { RowGroup } from '../../ui/Card';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { size, space } from '../../ui/tokens';
import { CartStepper } from '../cart/CartStepper';
import { useLiveStock } from '../catalog/use-live-stock';
import { useProductOffers } from '../offers/RunningOffersProvider';
import { describeSize } from './describe-size';
import { OfferDetails } from './OfferDetails';
import { Price } from './Price';

/** The remaining stock is shown once it is at most this many steps. */
const LOW_STOCK_STEPS = 5;

export function ProductDetails({ product }: { product: ShopProduct }): ReactElement {
  const format = useFormat();
  const { stock } = useLiveStock(product);
  const isLowStock = stock > 0 && stock <= LOW_STOCK_STEPS * product.step;
  const facts = listFacts(product);
  const { currentPrice, sale, multibuy } = useProductOffers(product);
  const sizeLabel = describeSize({ ...product, price: currentPrice }, format);

  return (
    <Stack gap="lg">
      <Stack gap="xs" align="flex-start">
        {isLowStock && <Badge tone="amber" label={describeShortage({ line: product, left: stock })} />}
        <Text size="title" role="heading" aria-level={2}>
          {product.name}
        </Text>
        <Text muted>{[product.brand, sizeLabel].filter(Boolean).join(' · ')}</Text>
      </Stack>
      <Row wrap justify="space-between" style={{ minHeight: size.target + space.xs }}>
        <Price product={product} size="display" />
        <CartStepper product={product} variant="page" />
      </Row>
      {sale && <OfferDetails offer={sale} />}
      {multibuy && <OfferDetails offer={multibuy} />}
      {facts.length > 0 && (
        <RowGroup>
          {facts.map(({ title, body }) => (
            <Stack key={title} pad="lg" gap="xs">
              <Text bold role="heading" aria-level={3}>
                {title}
              </Text>
              <Text muted>{body}</Text>
            </Stack>
          ))}
        </RowGroup>
      )}
    </Stack>
  );
}

function listFacts(product: ShopProduct): { title: string; body: string }[] {
  const { description, bundleItems, containedAllergens: allergens, sellByWeight, step } = product;
  const contents = bundleItems.map((item) => `${formatQuantity(item.qty, item)} × ${item.name}`);
  const allergenNote = `Contains ${allergens.join(', ')}. Always check the label.`;
  const weightNote = `Order in steps of ${formatQuantity(step, product)}. We pick as close to that as we can.`;
  return [
    { title: 'About', body: description },
    { title: "What's inside", body: contents.join('\n') },
    { title: 'Allergens', body: allergens.length > 0 ? allergenNote : '' },
    { title: 'Weighed for you', body: sellByWeight ? weightNote : '' },
  ].filter((fact) => fact.body !== '');
}
