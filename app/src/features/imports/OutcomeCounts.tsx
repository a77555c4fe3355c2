import type { ImportCounts } from '@grocer/core/imports/catalog-import';
import { formatNumber, plural } from '@grocer/core/words';
import type { ReactElement } from 'react';
import { Card } from '../../ui/Card';
import { Grid, useTileColumnCount } from '../../ui/Grid';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useIsTablet, useTheme } from '../../ui/theme';

const TILES = [
  { outcome: 'created', label: 'New', tone: 'green' },
  { outcome: 'updated', label: 'Changed', tone: 'blue' },
  { outcome: 'unchanged', label: 'Unchanged', tone: 'neutral' },
  { outcome: 'skipped', label: 'Skipped', tone: 'red' },
] as const;

export function OutcomeCounts({ counts }: { counts: ImportCounts }): ReactElement {
  const theme = useTheme();
  const columnCount = useTileColumnCount(useIsTablet() ? 4 : 2);
  return (
    <Stack>
      <Grid columnCount={columnCount}>
        {TILES.map(({ outcome, label, tone }) => (
          <Card
            key={outcome}
            gap="none"
            pad="md"
            accessible
            role="group"
            aria-label={`${label}: ${counts[outcome]}`}
          >
            <Text size="display" figures color={counts[outcome] > 0 ? theme.tones[tone].ink : theme.muted}>
              {formatNumber(counts[outcome])}
            </Text>
            <Text size="small" muted>
              {label}
            </Text>
          </Card>
        ))}
      </Grid>
      <Stack gap="xs">
        {listNotes(counts).map((note) => (
          <Text key={note} size="small" muted>
            {note}
          </Text>
        ))}
      </Stack>
    </Stack>
  );
}

function listNotes({
  createdCategories,
  createdInactive,
  createdWithoutStock,
  merged,
}: ImportCounts): string[] {
  return [
    createdCategories > 0 && `${plural(createdCategories, 'new category', 'new categories')}.`,
    createdInactive > 0 &&
      `${plural(createdInactive, 'new product stays', 'new products stay')} hidden, as in the file.`,
    createdWithoutStock > 0 &&
      `${plural(createdWithoutStock, 'new product has', 'new products have')} no stock to sell yet.`,
    merged > 0 && `${plural(merged, 'row adds', 'rows add')} pictures or details to another row.`,
  ].filter((note) => note !== false);
}
