import type { Page } from '@grocer/core/page';
import type { LucideIcon } from 'lucide-react-native';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, type ReactNode, useState } from 'react';
import type { Query } from '../../../data/use-query';
import { Button } from '../../../ui/Button';
import { RowGroup } from '../../../ui/Card';
import { EmptyState } from '../../../ui/EmptyState';
import { ListRow } from '../../../ui/ListRow';
import { Loaded } from '../../../ui/Loaded';
import { MoveButtons } from '../../../ui/MoveButtons';
import { Screen } from '../../../ui/Screen';

interface SortedListScreenProps<Item> {
  title: string;
  addLabel: string;
  emptyState: { icon: LucideIcon; title: string; detail: string };
  query: Query<Page<Item>>;
  getRowContent: (item: Item) => { leading: ReactNode; subtitle?: string };
  /** `item` is undefined when the user is adding one. */
  renderSheet: (item: Item | undefined, onClose: () => void) => ReactElement;
  onReorder: (args: { ids: string[] }) => Promise<unknown>;
}

/** A short list whose items the user adds, edits in a sheet, and reorders. */
export function SortedListScreen<Item extends { id: string; name: string }>({
  title,
  addLabel,
  emptyState,
  query,
  getRowContent,
  renderSheet,
  onReorder,
}: SortedListScreenProps<Item>): ReactElement {
  const [sheet, setSheet] = useState<{ item?: Item }>();
  // Undefined unless the list is being reordered.
  const [draftOrder, setDraftOrder] = useState<Item[]>();

  async function saveOrder(items: Item[]): Promise<void> {
    await onReorder({ ids: items.map(({ id }) => id) });
    await query.refetch();
    setDraftOrder(undefined);
  }

  return (
    <Screen
      title={title}
      actions={
        (query.data?.items.length ?? 0) > 1 && (
          <Button
            label={draftOrder ? 'Cancel' : 'Reorder'}
            kind="secondary"
            onPress={() => setDraftOrder(draftOrder ? undefined : query.data?.items)}
          />
        )
      }
      footer={draftOrder && <Button label="Save order" writes onPress={() => saveOrder(draftOrder)} />}
      addButton={
        !draftOrder && <Button label={addLabel} icon={Plus} writes opensSheet onPress={() => setSheet({})} />
      }
    >
      <Loaded query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState {...emptyState} />
          ) : (
            <RowGroup>
              {(draftOrder ?? items).map((item) => (
                <ListRow
                  key={item.id}
                  title={item.name}
                  {...getRowContent(item)}
                  trailing={
                    draftOrder && (
                      <MoveButtons
                        label={item.name}
                        items={draftOrder}
                        item={item}
                        onChange={setDraftOrder}
                      />
                    )
                  }
                  opensSheet
                  onPress={draftOrder ? undefined : () => setSheet({ item })}
                />
              ))}
            </RowGroup>
          )
        }
      </Loaded>
      {sheet && renderSheet(sheet.item, () => setSheet(undefined))}
    </Screen>
  );
}
