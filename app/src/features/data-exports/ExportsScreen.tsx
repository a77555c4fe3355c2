import { dataExportsApi } from '@grocer/core/data-exports/api';
import type { LucideIcon } from 'lucide-react-native';
import Boxes from 'lucide-react-native/icons/boxes';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Download from 'lucide-react-native/icons/download';
import Package from 'lucide-react-native/icons/package';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { type ReactElement, useState } from 'react';
import { useDownload } from '../../data/use-download';
import { useFormat } from '../../data/use-format';
import { Button } from '../../ui/Button';
import { RowGroup, Section } from '../../ui/Card';
import { DateRangePicker, formatRange } from '../../ui/form/DateRangePicker';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { getDefaultRange, listPresets } from '../analytics/presets';
import { StockBranchChip, useStockBranch } from '../catalog/StockBranch';

interface ExportRowProps {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  onDownload: () => Promise<void>;
}

export function ExportsScreen(params: { branchId?: string }): ReactElement {
  const today = useFormat().today();
  const branchId = useStockBranch(params.branchId).id;
  const [range, setRange] = useState(() => getDefaultRange(today));
  const downloadProducts = useDownload(dataExportsApi.products);
  const downloadOrders = useDownload(dataExportsApi.orders);
  const downloadOrderItems = useDownload(dataExportsApi.orderItems);
  const downloadStockMoves = useDownload(dataExportsApi.stockMoves);

  return (
    <Screen title="Export" subtitle="Files that open in any spreadsheet.">
      <Section title="Catalog">
        <StockBranchChip branchId={branchId} />
        <RowGroup>
          <ExportRow
            icon={Package}
            title="Products"
            subtitle="Every product and its stock. You can edit the file and import it again."
            onDownload={() => downloadProducts({ branchId })}
          />
        </RowGroup>
      </Section>
      <Section
        title="History"
        action={
          <Text size="small" muted>
            {formatRange(range)}
          </Text>
        }
      >
        <DateRangePicker presets={listPresets(today)} value={range} max={today} onChange={setRange} />
        <RowGroup>
          <ExportRow
            icon={ClipboardList}
            title="Orders"
            subtitle="One row for each order placed."
            onDownload={() => downloadOrders(range)}
          />
          <ExportRow
            icon={ShoppingBasket}
            title="Order items"
            subtitle="One row for each product in an order."
            onDownload={() => downloadOrderItems(range)}
          />
          <ExportRow
            icon={Boxes}
            title="Stock movements"
            subtitle="Sales, goods in, counts, waste and transfers."
            onDownload={() => downloadStockMoves(range)}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}

function ExportRow({ icon, onDownload, ...labels }: ExportRowProps): ReactElement {
  return (
    <ListRow
      {...labels}
      leading={<IconTile icon={icon} />}
      trailing={
        <Button
          label={`Download ${labels.title.toLowerCase()}`}
          kind="soft"
          icon={Download}
          iconOnly
          writes
          onPress={onDownload}
        />
      }
    />
  );
}
