import type { Product } from '@grocer/core/catalog/product';
import { quoteOrder } from '@grocer/core/checkout/quote-order';
import { formatQuantity, type Quantity } from '@grocer/core/quantity';
import type { RuleFields } from '@grocer/core/rules/rule';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useStore } from '../../data/current-store';
import { useFormat } from '../../data/use-format';
import { Button } from '../../ui/Button';
import { Card, Section } from '../../ui/Card';
import { Row } from '../../ui/Stack';
import { Stepper } from '../../ui/Stepper';
import { Text } from '../../ui/Text';
import { ProductPickerSheet } from '../catalog/ProductPickerSheet';
import { useRunningOffers } from '../offers/RunningOffersProvider';
import { SampleFactFields, type SampleFacts } from './SampleFactFields';
import { SampleResult } from './SampleResult';
import type { RuleOptions } from './use-rule-options';

interface SampleCartProps {
  /** Undefined while the form is incomplete. */
  rule: RuleFields | undefined;
  options: RuleOptions;
}

/** Prices an imaginary order with today's offers and this one rule, through the function that checkout uses. */
export function SampleCart({ rule, options }: SampleCartProps): ReactElement {
  const { billing } = useStore().store;
  const offers = useRunningOffers().index;
  const [items, setItems] = useState<(Product & { qty: Quantity })[]>([]);
  const [selectedFacts, setSelectedFacts] = useState<Partial<SampleFacts>>({});
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const zone = options.zones.find(({ id }) => id === selectedFacts.zoneId) ?? options.zones[0];
  const facts: SampleFacts = {
    zoneId: zone?.id,
    branchId: zone?.branchId,
    paymentMethodId: options.idOptions.payment_method[0]?.value,
    slot: { date: useFormat().today(), start: '10:00' },
    ...selectedFacts,
  };
  const lines = items.map((item) => ({ ...item, productId: item.id, components: item.bundleItems }));
  const rules = rule ? [{ ...rule, id: 'sample' }] : [];
  const quote = quoteOrder(lines, zone ?? null, billing, { offers, code: undefined, rules, facts });

  function addProduct(product: Product): void {
    if (!items.some(({ id }) => id === product.id)) setItems([...items, { ...product, qty: 1 }]);
  }

  function setQuantity(productId: string, qty: Quantity): void {
    setItems(
      items.map((item) => (item.id === productId ? { ...item, qty } : item)).filter((item) => item.qty > 0),
    );
  }

  return (
    <Section title="Try it on a sample cart">
      <Card>
        {items.map((item) => (
          <Row key={item.id} justify="space-between">
            <Text size="small">{item.name}</Text>
            <Stepper
              collapsible
              label={item.name}
              value={item.qty}
              step={item.step}
              formatValue={(qty) => formatQuantity(qty, item)}
              onChange={(qty) => setQuantity(item.id, qty)}
            />
          </Row>
        ))}
        <Button
          label="Add to the sample"
          kind="secondary"
          icon={Plus}
          opensSheet
          onPress={() => setIsPickerOpen(true)}
        />
        {rule && items.length > 0 ? (
          <SampleFactFields
            conditions={rule.conditions}
            facts={facts}
            options={options}
            onChange={(changes) => setSelectedFacts({ ...selectedFacts, ...changes })}
          />
        ) : (
          <Text size="small" muted>
            {rule ? 'Add a product' : 'Finish the rule'} to see what a customer would get. Nothing is ordered.
          </Text>
        )}
      </Card>
      {rule && items.length > 0 && <SampleResult rule={rule} quote={quote} facts={facts} options={options} />}
      {isPickerOpen && (
        <ProductPickerSheet includesBundles onPick={addProduct} onClose={() => setIsPickerOpen(false)} />
      )}
    </Section>
  );
}
