import { formatQuantity } from '@grocer/core/quantity';
import { DEFAULT_EXPIRY_DAYS, type ExpiringLot } from '@grocer/core/stock/api';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { type ReactElement, useState } from 'react';
import { useGo } from '../../navigation/use-go';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { FilterChip } from '../../ui/FilterChip';
import { ListRow } from '../../ui/ListRow';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { Row } from '../../ui/Stack';
import { ProductPicture } from '../catalog/ProductPicture';
import { StockBranchChip, useStockBranch } from '../catalog/StockBranch';
import { ExpiryBadge } from './ExpiryBadge';
import { LotSheet } from './LotSheet';
import { useExpiringLots } from './queries';

const PERIOD_OPTIONS = [DEFAULT_EXPIRY_DAYS, 7, 14, 30].map((days) => ({
  value: days,
  label: `Next ${days} days`,
}));

export function ExpiringScreen(params: { branchId?: string }): ReactElement {
  const go = useGo();
  const branchId = useStockBranch(params.branchId).id;
  const [days, setDays] = useState(DEFAULT_EXPIRY_DAYS);
  const [openLot, setOpenLot] = useState<ExpiringLot>();

  return (
    <Screen
      title="Expiring soon"
      scroll={false}
      toolbar={
        <Row wrap>
          <StockBranchChip branchId={branchId} />
          <FilterChip label="Use by" options={PERIOD_OPTIONS} value={days} onChange={setDays} />
        </Row>
      }
    >
      <PagedList
        grouped
        query={useExpiringLots({ branchId, days })}
        renderItem={(lot) => (
          <ListRow
            title={lot.name}
            subtitle={`About ${formatQuantity(lot.qty, lot)} left${lot.shelf && ` · ${lot.shelf}`}`}
            leading={<ProductPicture image={lot.image} categoryIcon={lot.categoryIcon} />}
            trailing={<ExpiryBadge useBy={lot.useBy} />}
            opensSheet
            onPress={() => setOpenLot(lot)}
          />
        )}
        empty={
          <EmptyState
            icon={CalendarClock}
            title="Nothing is expiring"
            detail="Enter use-by dates when goods come in, and they are listed here as the date nears."
            action={
              <Button
                label="Record goods in"
                kind="secondary"
                onPress={() => go.to('GoodsIn', { branchId })}
              />
            }
          />
        }
      />
      {openLot && <LotSheet lot={openLot} onClose={() => setOpenLot(undefined)} />}
    </Screen>
  );
}
