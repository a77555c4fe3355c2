import type { ReactElement } from 'react';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { TextField } from '../../ui/form/TextField';
import { Screen } from '../../ui/Screen';
import { StockBranchChip, useStockBranch } from '../catalog/StockBranch';
import { useRecordWaste } from './queries';
import { StockLines } from './StockLines';
import { useStockLinesForm } from './use-stock-lines-form';

export function WasteScreen(params: { branchId?: string }): ReactElement {
  const branchId = useStockBranch(params.branchId).id;
  const recordWaste = useRecordWaste();
  const form = useStockLinesForm((values) => recordWaste({ ...values, branchId }), 'Waste recorded');

  return (
    <Screen
      title="Waste"
      toolbar={<StockBranchChip branchId={branchId} />}
      footer={<SubmitButton form={form} label="Record waste" />}
    >
      <StockLines form={form} emptyTitle="Scan what can't be sold">
        <TextField form={form} name="note" label="What happened (optional)" />
      </StockLines>
    </Screen>
  );
}
