import { formatItem } from '@grocer/core/picking/item-changes';
import type { WalkLine } from '@grocer/core/picking/walk';
import type { ReactElement } from 'react';
import { RowGroup, Section } from '../../../ui/Card';
import { ListRow } from '../../../ui/ListRow';
import { ProductPicture } from '../../catalog/ProductPicture';
import { CrateBadge } from './CrateBadge';
import { describePick } from './describe-pick';

interface LineListProps {
  title: string;
  lines: WalkLine[];
  currentLine: WalkLine | undefined;
  /** Whether the walk has several orders, so that each row must name its crate. */
  hasCrates: boolean;
  onSelect: (line: WalkLine) => void;
}

export function LineList({
  title,
  lines,
  currentLine,
  hasCrates,
  onSelect,
}: LineListProps): ReactElement | null {
  if (lines.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {lines.map((line) => {
          const { order, item, product } = line;
          const isUnpicked = item.pickedQty === null;
          return (
            <ListRow
              key={item.id}
              title={isUnpicked ? formatItem(item.qty, item) : item.name}
              subtitle={isUnpicked ? product.shelf : describePick(line)}
              selected={line === currentLine}
              leading={<ProductPicture image={item.image} categoryIcon={item.categoryIcon} width={40} />}
              trailing={hasCrates ? <CrateBadge order={order} /> : undefined}
              onPress={() => onSelect(line)}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
