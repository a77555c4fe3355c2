import { importsApi } from '@grocer/core/imports/api';
import type { CatalogImport } from '@grocer/core/imports/catalog-import';
import { plural } from '@grocer/core/words';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useDownload } from '../../data/use-download';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { RowGroup, Section } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Stack } from '../../ui/Stack';
import type { Tone } from '../../ui/tokens';

interface ProblemSectionProps {
  title: string;
  tone: Tone;
  groups: CatalogImport['problemGroups'];
}

export function ProblemList({
  catalogImport: { id, problemGroups },
}: {
  catalogImport: CatalogImport;
}): ReactElement | null {
  const downloadProblems = useDownload(importsApi.exportProblems);
  if (problemGroups.length === 0) return null;
  return (
    <Stack gap="lg">
      <ProblemSection
        title="Why rows are skipped"
        tone="red"
        groups={problemGroups.filter(({ isSkipped }) => isSkipped)}
      />
      <ProblemSection
        title="Not skipped, but worth a look"
        tone="amber"
        groups={problemGroups.filter(({ isSkipped }) => !isSkipped)}
      />
      <Button
        label="Download problem rows"
        kind="secondary"
        icon={Download}
        writes
        onPress={() => downloadProblems({ importId: id })}
      />
    </Stack>
  );
}

function ProblemSection({ title, tone, groups }: ProblemSectionProps): ReactElement | null {
  if (groups.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {groups.map(({ reason, rowCount, firstRow, firstMessage }) => (
          <ListRow
            key={reason}
            title={reason}
            subtitle={`Row ${firstRow} · ${firstMessage}`}
            trailing={<Badge label={plural(rowCount, 'row')} tone={tone} />}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
