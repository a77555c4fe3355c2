import type { ImportCounts, SampleChange } from '@grocer/core/imports/catalog-import';
import { IMPORT_FIELD_LABELS } from '@grocer/core/imports/fields';
import type { ReactElement } from 'react';
import { useFormat } from '../../data/use-format';
import { RowGroup, Section } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';

interface ChangeSectionProps {
  title: string;
  changes: SampleChange[];
  totalCount: number;
}

export function SampleChanges({
  changes,
  counts,
}: {
  changes: SampleChange[];
  counts: ImportCounts;
}): ReactElement {
  return (
    <Stack gap="xl">
      <ChangeSection
        title="Changed products"
        changes={changes.filter(({ oldPrice }) => oldPrice !== null)}
        totalCount={counts.updated}
      />
      <ChangeSection
        title="New products"
        changes={changes.filter(({ oldPrice }) => oldPrice === null)}
        totalCount={counts.created}
      />
    </Stack>
  );
}

function ChangeSection({ title, changes, totalCount }: ChangeSectionProps): ReactElement | null {
  const format = useFormat();
  if (changes.length === 0) return null;
  return (
    <Section
      title={title}
      action={totalCount > changes.length && <Text size="small" muted>{`The first ${changes.length}`}</Text>}
    >
      <RowGroup>
        {changes.map((change) => (
          <ListRow
            key={change.row}
            title={change.name}
            subtitle={describeChange(change)}
            trailing={
              <Stack gap="none" align="flex-end">
                <Text bold figures>
                  {format.money(change.price)}
                </Text>
                {change.oldPrice !== null && change.oldPrice !== change.price && (
                  <Text size="small" muted figures>{`was ${format.money(change.oldPrice)}`}</Text>
                )}
              </Stack>
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function describeChange({ sku, stock, changedFields }: SampleChange): string {
  const labels = changedFields
    .filter((field) => field !== 'stock')
    .map((field) => IMPORT_FIELD_LABELS[field]);
  return [sku, stock !== null && `${stock} on the shelf`, labels.join(', ')].filter(Boolean).join(' · ');
}
