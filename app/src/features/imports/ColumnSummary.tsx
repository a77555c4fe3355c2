import type { FileLayout } from '@grocer/core/imports/catalog-import';
import { IMPORT_FIELD_LABELS } from '@grocer/core/imports/fields';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';

export function ColumnSummary({ layout, onEdit }: { layout: FileLayout; onEdit: () => void }): ReactElement {
  const filledColumns = layout.columns.filter(({ samples }) => samples.length > 0);
  const usedLabels = filledColumns.flatMap(({ field }) => (field ? IMPORT_FIELD_LABELS[field] : []));
  const unusedHeaders = filledColumns.flatMap(({ field, header }) => (field ? [] : header || '(no heading)'));
  return (
    <Row gap="md" align="flex-start">
      <Stack fill gap="none">
        <Text>{layout.formatName ? `${layout.formatName} export` : 'Columns'}</Text>
        <Text size="small" muted>
          {usedLabels.join(', ')}
        </Text>
        {!layout.formatName && unusedHeaders.length > 0 && (
          <Text size="small" muted numberOfLines={3}>{`Left out: ${unusedHeaders.join(', ')}`}</Text>
        )}
      </Stack>
      <Button label="Change" kind="secondary" onPress={onEdit} />
    </Row>
  );
}
