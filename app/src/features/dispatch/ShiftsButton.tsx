import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { useStore } from '../../data/current-store';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { Loaded } from '../../ui/Loaded';
import { Sheet } from '../../ui/Sheet';
import { useRiders } from '../tracking/queries';
import { ShiftRow } from './ShiftRow';

/** A new shift starts at `branchId`, or else at the store's first branch. */
export function ShiftsButton({ branchId }: { branchId?: string }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { branches } = useStore().store;
  const query = useRiders();
  const closeSheet = (): void => setIsSheetOpen(false);

  return (
    <>
      <Button label="Shifts" kind="secondary" icon={Users} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <Sheet
          title="Who is on shift?"
          onClose={closeSheet}
          footer={<Button label="Done" onPress={closeSheet} />}
        >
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
      )}
    </>
  );
}
