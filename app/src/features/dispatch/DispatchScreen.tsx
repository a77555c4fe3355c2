import type { DispatchSlot, SlotKey } from '@grocer/core/dispatch/api';
import type { Draft } from '@grocer/core/dispatch/draft';
import Route from 'lucide-react-native/icons/route';
import { type ReactElement, useState } from 'react';
import { EmptyState } from '../../ui/EmptyState';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { DraftEditor } from './DraftEditor';
import { useDispatchSlots } from './queries';
import { isSameSlot } from './run-views';
import { ShiftsButton } from './ShiftsButton';
import { SlotBoard } from './SlotBoard';

export function DispatchScreen(selectedKey: Partial<SlotKey>): ReactElement {
  const query = useDispatchSlots();
  const [editing, setEditing] = useState<{ slot: DispatchSlot; initialDraft: Draft }>();
  const slots = query.data?.items ?? [];
  const slot = slots.find((candidate) => isSameSlot(candidate, selectedKey)) ?? slots[0];

  if (editing) return <DraftEditor {...editing} onClose={() => setEditing(undefined)} />;
  if (slot)
    return (
      <SlotBoard slot={slot} slots={slots} onDraft={(initialDraft) => setEditing({ slot, initialDraft })} />
    );
  return (
    <Screen title="Dispatch" width="full" actions={<ShiftsButton />}>
      <Loaded query={query}>
        {() => (
          <EmptyState
            icon={Route}
            title="No orders to send out"
            detail="Each slot appears here with its orders as customers book it."
          />
        )}
      </Loaded>
    </Screen>
  );
}
