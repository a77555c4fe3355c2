import { formatQuantity, type Quantity } from '@grocer/core/quantity';
import type { ListMatch, ListOption } from '@grocer/core/shopping-list/api';
import { describeShortage } from '@grocer/core/stock/shortages';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { Sheet } from '../../ui/Sheet';
import { Row, Stack } from '../../ui/Stack';
import { Stepper } from '../../ui/Stepper';
import { Text } from '../../ui/Text';
import { size, space } from '../../ui/tokens';
import { OptionRow, ProductSummary } from './OptionRow';

export interface ListSelection {
  option: ListOption;
  qty: Quantity;
}

interface MatchRowProps {
  match: ListMatch;
  selection: ListSelection;
  onChange: (selection: ListSelection) => void;
}

export function getAvailableQuantity({ product, qty }: ListOption): Quantity {
  return Math.max(0, Math.min(qty, product.stock));
}

export function MatchRow({ match, selection: { option, qty }, onChange }: MatchRowProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { product } = option;

  function swapOption(alternative: ListOption): void {
    onChange({ option: alternative, qty: getAvailableQuantity(alternative) });
    setIsSheetOpen(false);
  }

  return (
    <Stack role="group" aria-label={match.text} gap="none">
      <Row style={styles.heading}>
        <Row fill wrap>
          <Text size="small" muted>
            “{match.text}”
          </Text>
          <OptionBadge option={option} />
        </Row>
        {match.options.length > 1 && (
          <Button label="Swap" kind="plain" opensSheet onPress={() => setIsSheetOpen(true)} />
        )}
      </Row>
      <Row style={styles.product}>
        <ProductSummary
          product={product}
          trailing={
            <Stepper
              collapsible
              label={product.name}
              value={qty}
              step={product.step}
              max={product.stock}
              formatValue={(value) => formatQuantity(value, product)}
              onChange={(nextQty) =>
                onChange({ option, qty: qty === 0 ? getAvailableQuantity(option) : nextQty })
              }
            />
          }
        />
      </Row>
      {isSheetOpen && (
        <Sheet title="Choose another" onClose={() => setIsSheetOpen(false)}>
          <RowGroup>
            {match.options
              .filter((alternative) => alternative.product.id !== product.id)
              .map((alternative) => (
                <OptionRow
                  key={alternative.product.id}
                  option={alternative}
                  onPress={() => swapOption(alternative)}
                />
              ))}
          </RowGroup>
        </Sheet>
      )}
    </Stack>
  );
}

/** Shows only the most important remark. */
function OptionBadge({
  option: { product, qty, isApproximate, isPreferred, isLiteralMatch },
}: {
  option: ListOption;
}): ReactElement | null {
  if (product.stock <= 0) return <Badge label="Sold out" tone="red" />;
  if (!isLiteralMatch) return <Badge label="Closest we found" tone="amber" />;
  if (product.stock < qty)
    return <Badge label={describeShortage({ line: product, left: product.stock })} tone="amber" />;
  if (isApproximate) return <Badge label="Check the amount" tone="amber" />;
  return isPreferred ? <Badge label="Bought before" tone="green" /> : null;
}

const styles = StyleSheet.create({
  heading: { minHeight: size.target, paddingStart: space.md },
  product: { paddingHorizontal: space.md, paddingBottom: space.md },
});
