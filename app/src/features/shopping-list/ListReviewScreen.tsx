import type { ListMatch, ListOption } from '@grocer/core/shopping-list/api';
import { plural } from '@grocer/core/words';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';
import { useGo } from '../../navigation/use-go';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { ShoppingListButton } from '../cart/ShoppingListButton';
import { useAddToCart } from '../cart/use-add-to-cart';
import { getAvailableQuantity, type ListSelection, MatchRow } from './MatchRow';
import { useListMatches, useSavedListText } from './queries';

const TITLE = 'Check your list';

export function ListReviewScreen(): ReactElement {
  const query = useListMatches();
  if (query.data?.length) return <ListReview matches={query.data} />;
  return (
    <Screen title={TITLE}>
      <Loaded query={query}>
        {() => (
          <EmptyState
            icon={ClipboardPaste}
            title="Nothing on your list"
            detail="Paste or type what you need, and we find it in the shop."
            action={<ShoppingListButton />}
          />
        )}
      </Loaded>
    </Screen>
  );
}

function ListReview({ matches }: { matches: ListMatch[] }): ReactElement {
  const go = useGo();
  const addToCart = useAddToCart();
  const [, saveText] = useSavedListText();
  const [editsByIndex, setEditsByIndex] = useState<Record<number, ListSelection>>({});

  const rows = matches.map((match, index) => ({
    match,
    selection: editsByIndex[index] ?? selectBestOption(match.options),
  }));
  const additions = rows.flatMap(({ selection }) =>
    selection?.qty ? [{ product: selection.option.product, qty: selection.qty }] : [],
  );
  const missingTexts = matches.filter(({ options }) => options.length === 0).map(({ text }) => text);
  const foundCount = matches.filter(({ options: [best] }) => best?.isLiteralMatch).length;

  async function addSelections(): Promise<void> {
    addToCart(additions);
    go.toTab('Cart');
    const remainingTexts = rows.filter(({ selection }) => !selection?.qty).map(({ match }) => match.text);
    await saveText(() => remainingTexts.join('\n'));
  }

  return (
    <Screen
      title={TITLE}
      subtitle={`${foundCount} of ${matches.length} found`}
      footer={
        <Button
          label={`Add ${plural(additions.length, 'item')} to cart`}
          disabled={additions.length === 0}
          onPress={addSelections}
        />
      }
    >
      <Stack>
        {missingTexts.length > 0 && (
          <Banner
            icon={SearchX}
            title="We couldn't find"
            detail={missingTexts.join(', ')}
            action={<Button label="Edit list" kind="secondary" onPress={go.back} />}
          />
        )}
        {missingTexts.length < matches.length && (
          <RowGroup>
            {rows.map(
              ({ match, selection }, index) =>
                selection && (
                  <MatchRow
                    key={index}
                    match={match}
                    selection={selection}
                    onChange={(edit) => setEditsByIndex((edits) => ({ ...edits, [index]: edit }))}
                  />
                ),
            )}
          </RowGroup>
        )}
      </Stack>
    </Screen>
  );
}

/** An uncertain match is shown, but added only if the shopper chooses it. */
function selectBestOption([option]: ListOption[]): ListSelection | undefined {
  return option && { option, qty: option.isLiteralMatch ? getAvailableQuantity(option) : 0 };
}
