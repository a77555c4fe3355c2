import type { Branch } from '@grocer/core/stores/api';
import type { ReactElement } from 'react';
import { useStore } from '../../data/current-store';
import { useBranchOptions } from '../../data/use-branch-options';
import { useSaved } from '../../data/use-saved';
import { useGo } from '../../navigation/use-go';
import { FilterChip } from '../../ui/FilterChip';
import { Row } from '../../ui/Stack';

const STORAGE_KEY = 'stock-branch';

/** Returns the branch whose stock a screen shows: `branchId`, else the last chosen on this device, else the first. */
export function useStockBranch(branchId: string | undefined): Branch {
  const { branches } = useStore().store;
  const [savedBranchId] = useSaved(STORAGE_KEY, '');
  const branch = branches.find(({ id }) => id === (branchId ?? savedBranchId)) ?? branches[0];
  if (!branch) throw new Error('store.branches is empty');
  return branch;
}

/** Sets the screen's `branchId` parameter and saves the choice. Hidden in a store with one branch. */
export function StockBranchChip({ branchId }: { branchId: string }): ReactElement | null {
  const go = useGo();
  const { branchOptions, hasSeveralBranches } = useBranchOptions();
  const [, saveBranchId] = useSaved(STORAGE_KEY, '');
  if (!hasSeveralBranches) return null;
  return (
    <Row>
      <FilterChip
        label="Branch"
        options={branchOptions}
        value={branchId}
        onChange={(selectedId) => {
          go.setParams({ branchId: selectedId });
          void saveBranchId(() => selectedId);
        }}
      />
    </Row>
  );
}
