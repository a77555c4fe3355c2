import type { ReactElement } from 'react';
import { Section } from '../../ui/Card';
import { useTask } from '../../ui/use-task';
import { CollectionBranchList } from './CollectionBranchList';
import { useCollectionBranches, useDestination } from './use-destination';
import { useSetCollectionBranch } from './use-device-destination';

/** Makes a branch the shopper's destination. Renders nothing if no branch offers collection. */
export function CollectionSection({ onSelected }: { onSelected: () => void }): ReactElement | null {
  const branches = useCollectionBranches();
  const selectedId = useDestination()?.collectionBranch?.id;
  const setCollectionBranch = useSetCollectionBranch();
  const [selectBranch] = useTask((branchId: string) => setCollectionBranch(branchId).then(onSelected));

  if (branches.length === 0) return null;
  return (
    <Section title="Or collect it, for free">
      <CollectionBranchList selectedId={selectedId} onSelect={selectBranch} />
    </Section>
  );
}
