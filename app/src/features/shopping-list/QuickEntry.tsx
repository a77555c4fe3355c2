import { type ListOption, shoppingListApi } from '@grocer/core/shopping-list/api';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';
import { useDebounce } from 'use-debounce';
import { showFailure } from '../../data/toast';
import { useApi } from '../../data/use-api';
import { useQuery } from '../../data/use-query';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { Input } from '../../ui/Input';
import { ListRow } from '../../ui/ListRow';
import { Loaded } from '../../ui/Loaded';
import { Skeleton } from '../../ui/Skeleton';
import { Stack } from '../../ui/Stack';
import { useTheme } from '../../ui/theme';
import { useTask } from '../../ui/use-task';
import { useAddToCart } from '../cart/use-add-to-cart';
import { OptionRow } from './OptionRow';

const DEBOUNCE_MS = 300;

/** Adds typed entries such as "2 milk" to the cart. Enter takes the best matches, and keeps the focus. */
export function QuickEntry({ branchId }: { branchId: string | undefined }): ReactElement {
  const theme = useTheme();
  const call = useApi();
  const addToCart = useAddToCart();
  const [text, setText] = useState('');
  // A list, so that someone who keeps typing does not miss an entry that failed.
  const [failedTexts, setFailedTexts] = useState<string[]>([]);
  const reportFailed = (texts: string[]): void => setFailedTexts((previous) => [...previous, ...texts]);

  async function addBestMatches(): Promise<void> {
    setText('');
    try {
      const { items } = await call(shoppingListApi.match, { text, branchId });
      addToCart(items.flatMap(({ options: [best] }) => (best?.isLiteralMatch ? [best] : [])));
      reportFailed(items.filter(({ options: [best] }) => !best?.isLiteralMatch).map((match) => match.text));
    } catch (error) {
      reportFailed([text]);
      showFailure(error);
    }
  }

  const [addOption] = useTask(async (option: ListOption) => {
    addToCart([option]);
    setText('');
  });

  return (
    <Stack gap="sm">
      <Input
        aria-label="Add a product"
        placeholder="Add a product, like “2 milk”"
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => void addBestMatches()}
        submitBehavior="submit"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="enter"
        leading={<Search size={20} color={theme.muted} />}
      />
      {text.trim() !== '' && (
        <Suggestions text={text} branchId={branchId} onAdd={addOption} onAddAll={addBestMatches} />
      )}
      {failedTexts.length > 0 && (
        <Banner
          icon={SearchX}
          title="Not added"
          detail={failedTexts.join(', ')}
          action={<Button label="Dismiss" kind="secondary" onPress={() => setFailedTexts([])} />}
        />
      )}
    </Stack>
  );
}

interface SuggestionsProps {
  text: string;
  branchId: string | undefined;
  onAdd: (option: ListOption) => void;
  onAddAll: () => Promise<void>;
}

function Suggestions({ text, branchId, onAdd, onAddAll }: SuggestionsProps): ReactElement {
  const [debouncedText] = useDebounce(text, DEBOUNCE_MS);
  const query = useQuery(shoppingListApi.match, { text: debouncedText, branchId }, { keepPrevious: true });
  const matches = query.data?.items;

  if (!matches) return <Loaded query={query} skeleton={<Skeleton rows={1} height={80} />} />;
  if (matches.length > 1)
    return <Button label={`Add all ${matches.length}`} kind="soft" writes onPress={onAddAll} />;
  const options = matches[0]?.options ?? [];
  return (
    <RowGroup>
      {options.map((option) => (
        <OptionRow key={option.product.id} option={option} onPress={() => onAdd(option)} />
      ))}
      {options.length === 0 && <ListRow title="No products match" />}
    </RowGroup>
  );
}
