import type { Product } from '@grocer/core/catalog/product';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Minus from 'lucide-react-native/icons/minus';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import type { ScreenParams } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { EmptyState } from '../../ui/EmptyState';
import { Loaded } from '../../ui/Loaded';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useProduct } from '../catalog/queries';
import { StockBranchChip, useStockBranch } from '../catalog/StockBranch';
import { AdjustStockSheet } from './AdjustStockSheet';
import { CountSheet } from './CountSheet';
import { useStockMoves } from './queries';
import { StockMoveRow } from './StockMoveRow';
import { StockSummary } from './StockSummary';

export function ProductStockScreen({ productId, ...params }: ScreenParams['ProductStock']): ReactElement {
  const branchId = useStockBranch(params.branchId).id;
  const productQuery = useProduct(productId, branchId);
  const movesQuery = useStockMoves(productId, branchId);

  return (
    <Screen
      title="Adjust stock"
      subtitle={productQuery.data?.name}
      scroll={false}
      toolbar={<StockBranchChip branchId={branchId} />}
      footer={productQuery.data && <StockActions product={productQuery.data} branchId={branchId} />}
    >
      <Loaded query={productQuery}>
        {(product) => (
          <PagedList
            grouped
            query={movesQuery}
            header={
              <Stack gap="xl">
                <StockSummary product={product} branchId={branchId} />
                <Text bold role="heading" aria-level={2}>
                  History
                </Text>
              </Stack>
            }
            renderItem={(move) => <StockMoveRow move={move} product={product} />}
            empty={
              <EmptyState
                icon={PackagePlus}
                title="No stock yet"
                detail="Every delivery, sale and count will be listed here."
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}

function StockActions(props: { product: Product; branchId: string }): ReactElement {
  const [openSheet, setOpenSheet] = useState<'add' | 'remove' | 'count'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  return (
    <>
      <ButtonRow>
        <Button
          label="Count"
          kind="secondary"
          icon={ClipboardCheck}
          writes
          opensSheet
          onPress={() => setOpenSheet('count')}
        />
        <Button
          label="Remove"
          kind="secondary"
          icon={Minus}
          writes
          opensSheet
          onPress={() => setOpenSheet('remove')}
        />
        <Button label="Add" icon={Plus} writes opensSheet onPress={() => setOpenSheet('add')} />
      </ButtonRow>
      {openSheet === 'count' && <CountSheet {...props} onClose={closeSheet} />}
      {(openSheet === 'add' || openSheet === 'remove') && (
        <AdjustStockSheet {...props} direction={openSheet} onClose={closeSheet} />
      )}
    </>
  );
}
