import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { Button } from './Button';
import { Input } from './Input';
import { useTheme } from './theme';

interface SearchBoxProps {
  label: string;
  /** Called once typing has paused. */
  onSearch: (text: string) => void;
  /** A later value replaces the text, unless the user is typing. */
  initialText?: string | undefined;
  autoFocus?: boolean;
  delayMs?: number;
}

export function SearchBox({
  label,
  onSearch,
  initialText = '',
  autoFocus,
  delayMs = 300,
}: SearchBoxProps): ReactElement {
  const theme = useTheme();
  const [text, setText] = useState(initialText);
  const search = useDebouncedCallback(onSearch, delayMs);
  const [previousInitialText, setPreviousInitialText] = useState(initialText);
  if (initialText !== previousInitialText) {
    setPreviousInitialText(initialText);
    if (!search.isPending() && initialText !== text.trim()) setText(initialText);
  }

  function updateText(typed: string): void {
    setText(typed);
    search(typed.trim());
  }

  return (
    <Input
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={text}
      onChangeText={updateText}
      onSubmitEditing={() => search.flush()}
      maxLength={100}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      style={{ borderColor: theme.border }}
      leading={<Search size={20} color={theme.muted} />}
      trailing={
        text !== '' && (
          <Button label="Clear search" kind="plain" icon={X} iconOnly onPress={() => updateText('')} />
        )
      }
    />
  );
}
