import { MISS_RETENTION_DAYS } from '@grocer/core/search/api';
import { plural } from '@grocer/core/words';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { Button } from '../../ui/Button';
import { RowGroup, Section } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { useSearchMisses, useSynonyms } from './queries';
import { SynonymSheet } from './SynonymSheet';

export function SearchSettingsScreen(): ReactElement {
  const synonyms = useSynonyms();
  const misses = useSearchMisses();
  const [editedGroup, setEditedGroup] = useState<string[]>();

  return (
    <Screen
      title="Shop search"
      addButton={
        <Button label="Add a synonym" icon={Plus} writes opensSheet onPress={() => setEditedGroup([])} />
      }
    >
      <Section title="Searches that found nothing">
        <Loaded query={misses}>
          {({ items }) => (
            <RowGroup>
              {items.length === 0 && (
                <ListRow
                  title="Nothing missed"
                  subtitle={`Every search of the last ${MISS_RETENTION_DAYS} days finds a product.`}
                />
              )}
              {items.map(({ query, searchCount }) => (
                <ListRow
                  key={query}
                  title={query}
                  subtitle={`${plural(searchCount, 'search', 'searches')}. Sold under another name? Add a synonym.`}
                  opensSheet
                  onPress={() => setEditedGroup([query])}
                />
              ))}
            </RowGroup>
          )}
        </Loaded>
      </Section>
      <Section title="Synonyms">
        <Loaded query={synonyms}>
          {({ groups }) => (
            <RowGroup>
              {groups.length === 0 && (
                <ListRow
                  title="No synonyms yet"
                  subtitle="Plurals, accents and typos are found without them."
                />
              )}
              {groups.map((group) => (
                <ListRow
                  key={group.join()}
                  title={group.join(', ')}
                  opensSheet
                  onPress={() => setEditedGroup(group)}
                />
              ))}
            </RowGroup>
          )}
        </Loaded>
      </Section>
      {editedGroup && synonyms.data && (
        <SynonymSheet
          groups={synonyms.data.groups}
          group={editedGroup}
          onClose={() => setEditedGroup(undefined)}
        />
      )}
    </Screen>
  );
}
