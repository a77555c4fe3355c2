import type { Branch } from '@grocer/core/stores/api';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { type ReactElement, useState } from 'react';
import { useStore } from '../../data/current-store';
import { EmptyState } from '../../ui/EmptyState';
import { FilterChip } from '../../ui/FilterChip';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { Screen } from '../../ui/Screen';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { StockBranchChip, useStockBranch } from '../catalog/StockBranch';
import { useTransferStock } from './queries';
import { StockLines } from './StockLines';
import { useStockLinesForm } from './use-stock-lines-form';

export function TransferScreen(params: { branchId?: string }): ReactElement {
  const branchId = useStockBranch(params.branchId).id;
  const otherBranches = useStore().store.branches.filter(({ id }) => id !== branchId);
  const [destinationId, setDestinationId] = useState<string>();
  const destination = otherBranches.find(({ id }) => id === destinationId) ?? otherBranches[0];

  if (!destination) {
    return (
      <Screen title="Transfer">
        <EmptyState
          icon={ArrowLeftRight}
          title="There is only one branch"
          detail="An owner can add another under Branches."
        />
      </Screen>
    );
  }
  const options = otherBranches.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <TransferForm
      branchId={branchId}
      destination={destination}
      toolbar={
        <Row wrap>
          <Text muted>From</Text>
          <StockBranchChip branchId={branchId} />
          <Text muted>to</Text>
          <FilterChip
            label="To branch"
            options={options}
            value={destination.id}
            onChange={setDestinationId}
          />
        </Row>
      }
    />
  );
}

interface TransferFormProps {
  branchId: string;
  destination: Branch;
  toolbar: ReactElement;
}

function TransferForm({ branchId, destination, toolbar }: TransferFormProps): ReactElement {
  const transferStock = useTransferStock();
  const form = useStockLinesForm(
    ({ items }) => transferStock({ branchId, toBranchId: destination.id, items }),
    `Moved to ${destination.name}`,
  );
  return (
    <Screen
      title="Transfer"
      toolbar={toolbar}
      footer={<SubmitButton form={form} label={`Move to ${destination.name}`} />}
    >
      <StockLines form={form} emptyTitle="Scan what is leaving" />
    </Screen>
  );
}
