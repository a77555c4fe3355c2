import type { PlaceMatches } from '@grocer/core/addresses/api';
import type { Place } from '@grocer/core/addresses/point';
import type { ReactElement } from 'react';
import { useDebounce } from 'use-debounce';
import type { Query } from '../../data/use-query';
import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { usePlaceSearch } from './queries';

const DEBOUNCE_MS = 300;

interface PlaceSuggestionsProps {
  text: string;
  onSelect: (place: Place) => void;
}

export function PlaceSuggestions({ text, onSelect }: PlaceSuggestionsProps): ReactElement {
  const [debouncedText] = useDebounce(text, DEBOUNCE_MS);
  const query = usePlaceSearch(debouncedText);

  if (!query.data?.items.length) {
    return (
      <Text role="status" size="small" muted>
        {getStatusMessage(query)}
      </Text>
    );
  }
  return (
    <RowGroup>
      {query.data.items.map((place) => (
        <ListRow key={place.address} title={place.address} onPress={() => onSelect(place)} />
      ))}
    </RowGroup>
  );
}

function getStatusMessage({ data, error }: Query<PlaceMatches>): string {
  if (error || data?.searchAvailable === false) return 'Type the whole address, then drop a pin on the door.';
  return data ? "We couldn't find that address. Type it in full, then drop a pin on the door." : 'Searching…';
}
