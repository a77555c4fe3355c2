import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useState } from 'react';
import { RowGroup } from './Card';
import type { ChoiceProps } from './Chips';
import { ListRow } from './ListRow';
import { SearchBox } from './SearchBox';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { useTheme } from './theme';

const SEARCH_FROM = 16;
const MAX_SHOWN = 60;

export function OptionSheet<Value>({
  label,
  options,
  value,
  onChange,
  onClose,
}: ChoiceProps<Value> & { onClose: () => void }): ReactElement {
  const theme = useTheme();
  const [search, setSearch] = useState('');
  const isSearchable = options.length >= SEARCH_FROM;
  // In a long list the selected option comes first, because it would otherwise be out of view.
  const sortedOptions = isSearchable
    ? [
        ...options.filter((option) => option.value === value),
        ...options.filter((option) => option.value !== value),
      ]
    : options;
  const matches = sortedOptions.filter((option) =>
    `${option.label} ${option.detail ?? ''}`.toLowerCase().includes(search.toLowerCase()),
  );

  return (
    <Sheet
      title={label}
      onClose={onClose}
      searchBox={isSearchable && <SearchBox label="Search" onSearch={setSearch} delayMs={0} />}
    >
      <RowGroup>
        {matches.slice(0, MAX_SHOWN).map((option) => (
          <ListRow
            key={String(option.value)}
            title={option.label}
            subtitle={option.detail}
            selected={option.value === value}
            trailing={option.value === value && <Check size={20} color={theme.accent} />}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        ))}
        {matches.length === 0 && <ListRow title="Nothing matches" />}
      </RowGroup>
      {matches.length > MAX_SHOWN && (
        <Text size="small" muted align="center">
          Search to see the rest.
        </Text>
      )}
    </Sheet>
  );
}
