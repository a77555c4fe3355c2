import { useStore } from './current-store';
import type { Option } from '../ui/Chips';

interface BranchOptions {
  branchOptions: Option<string>[];
  defaultBranchId: string | undefined;
  /** A store with one branch is shown no branch controls. */
  hasSeveralBranches: boolean;
}

export function useBranchOptions(): BranchOptions {
  const { branches } = useStore().store;
  return {
    branchOptions: branches.map(({ id, name }) => ({ value: id, label: name })),
    defaultBranchId: branches[0]?.id,
    hasSeveralBranches: branches.length > 1,
  };
}
