import type { ReactElement } from 'react';
import { useStore } from '../../data/current-store';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { Loaded } from '../../ui/Loaded';
import { Sheet } from '../../ui/Sheet';
import { useRiders } from '../tracking/queries';
import { ShiftRow } from './ShiftRow';

interface ShiftsSheetProps {
  /** The branch of a new shift. Defaults to the store's first branch. */
  branchId: string | undefined;
  onClose: () => void;
}

export function ShiftsSheet({ branchId, onClose }: ShiftsSheetProps): ReactElement {
  const { branches } = useStore().store;
  const query = useRiders();
  return (
    <Sheet title="Who is on shift?" onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
      <Loaded query={query}>
        {({ items }) => (
          <RowGroup>
            {items.map((rider) => (
              <ShiftRow key={rider.riderId} rider={rider} defaultBranchId={branchId ?? branches[0]?.id} />
            ))}
          </RowGroup>
        )}
      </Loaded>
    </Sheet>
  );
}
