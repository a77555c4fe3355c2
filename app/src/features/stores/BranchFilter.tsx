import type { ReactElement } from 'react';
import { useStore } from '../../data/current-store';
import { FilterChip } from '../../ui/FilterChip';

interface BranchFilterProps {
  value: string | undefined;
  onChange: (branchId: string | undefined) => void;
}

/** A store with one branch never sees it. */
export function BranchFilter(props: BranchFilterProps): ReactElement | null {
  const { branches } = useStore().store;
  if (branches.length < 2) return null;
  const options = [
    { value: undefined, label: 'All branches' },
    ...branches.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return <FilterChip label="Branch" options={options} {...props} />;
}
