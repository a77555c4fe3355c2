import type { LucideIcon } from 'lucide-react-native';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import type { PagedQuery } from '../../data/use-paged-query';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { useIsTablet } from '../../ui/theme';

interface PromotionListScreenProps<Item> {
  title: string;
  addLabel: string;
  emptyState: { icon: LucideIcon; title: string; detail: string };
  query: PagedQuery<Item>;
  renderCard: (item: Item, onPress: () => void) => ReactElement;
  /** `item` is undefined when the user is adding one. */
  renderSheet: (item: Item | undefined, onClose: () => void) => ReactElement;
}

/** A list of offers or discount codes, each edited in a sheet. */
export function PromotionListScreen<Item extends { id: string }>({
  title,
  addLabel,
  emptyState,
  query,
  renderCard,
  renderSheet,
}: PromotionListScreenProps<Item>): ReactElement {
  const isTablet = useIsTablet();
  const [sheet, setSheet] = useState<{ item?: Item }>();
  const addButton = <Button label={addLabel} icon={Plus} writes opensSheet onPress={() => setSheet({})} />;

  return (
    <Screen title={title} width="page" scroll={false} addButton={Boolean(query.data?.length) && addButton}>
      <PagedList
        query={query}
        columns={isTablet ? 2 : 1}
        empty={<EmptyState {...emptyState} action={addButton} />}
        renderItem={(item) => renderCard(item, () => setSheet({ item }))}
      />
      {sheet && renderSheet(sheet.item, () => setSheet(undefined))}
    </Screen>
  );
}
