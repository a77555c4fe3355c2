import type { ImportState } from '@grocer/core/imports/catalog-import';
import type { ReactElement } from 'react';
import { useFormat } from '../../data/use-format';
import { useGo } from '../../navigation/use-go';
import { Badge } from '../../ui/Badge';
import { RowGroup, Section } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Loaded } from '../../ui/Loaded';
import { Skeleton } from '../../ui/Skeleton';
import type { Tone } from '../../ui/tokens';
import { useImports } from './queries';

const STATE_BADGES: Record<ImportState, { label: string; tone: Tone }> = {
  needs_input: { label: 'Needs an answer', tone: 'amber' },
  ready: { label: 'Not started', tone: 'neutral' },
  running: { label: 'Importing', tone: 'blue' },
  done: { label: 'Done', tone: 'green' },
  failed: { label: 'Stopped', tone: 'red' },
};

export function RecentImports(): ReactElement {
  const go = useGo();
  const format = useFormat();
  return (
    <Loaded query={useImports()} skeleton={<Skeleton rows={1} />}>
      {({ items }) =>
        items.length > 0 && (
          <Section title="In the last week">
            <RowGroup>
              {items.map(({ id, fileName, state, createdAt }) => (
                <ListRow
                  key={id}
                  title={fileName}
                  subtitle={format.moment(createdAt)}
                  trailing={<Badge {...STATE_BADGES[state]} />}
                  onPress={() => go.to('Import', { importId: id })}
                />
              ))}
            </RowGroup>
          </Section>
        )
      }
    </Loaded>
  );
}
