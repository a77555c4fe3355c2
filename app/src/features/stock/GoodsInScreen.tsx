import type { ReactElement } from 'react';
import { SubmitButton } from '../../ui/form/SubmitButton';
import { TextField } from '../../ui/form/TextField';
import { Screen } from '../../ui/Screen';
import { StockBranchChip, useStockBranch } from '../catalog/StockBranch';
import { useReceiveStock } from './queries';
import { StockLines } from './StockLines';
import { useStockLinesForm } from './use-stock-lines-form';

export function GoodsInScreen(params: { branchId?: string }): ReactElement {
  const branchId = useStockBranch(params.branchId).id;
  const receiveStock = useReceiveStock();
  const form = useStockLinesForm((values) => receiveStock({ ...values, branchId }), 'Added to stock');

  return (
    <Screen
      title="Goods in"
      toolbar={<StockBranchChip branchId={branchId} />}
      footer={<SubmitButton form={form} label="Add to stock" />}
    >
      <StockLines form={form} emptyTitle="Scan what has arrived" hasUseBy>
        <TextField form={form} name="note" label="Supplier or delivery note (optional)" />
      </StockLines>
    </Screen>
  );
}
