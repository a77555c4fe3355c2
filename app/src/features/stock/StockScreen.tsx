import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import type { ReactElement } from 'react';
import { useStore } from '../../data/current-store';
import { useGo } from '../../navigation/use-go';
import { RowGroup, Section } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { MOVE_REASON_ICONS } from './move-reason-icons';

export function StockScreen(): ReactElement {
  const go = useGo();
  const { branches } = useStore().store;
  return (
    <Screen title="Stock">
      <Section title="Record">
        <RowGroup>
          <ListRow
            title="Goods in"
            subtitle="Add a supplier's delivery to stock"
            leading={<IconTile {...MOVE_REASON_ICONS.restock} />}
            onPress={() => go.to('GoodsIn')}
          />
          <ListRow
            title="Shelf count"
            subtitle="Make stock match what is there"
            leading={<IconTile {...MOVE_REASON_ICONS.count} />}
            onPress={() => go.to('ShelfCount')}
          />
          <ListRow
            title="Waste"
            subtitle="Write off what is spoiled or damaged"
            leading={<IconTile {...MOVE_REASON_ICONS.waste} />}
            onPress={() => go.to('Waste')}
          />
          {branches.length > 1 && (
            <ListRow
              title="Transfer"
              subtitle="Move stock to another branch"
              leading={<IconTile {...MOVE_REASON_ICONS.transfer} />}
              onPress={() => go.to('Transfer')}
            />
          )}
        </RowGroup>
      </Section>
      <Section title="Check">
        <RowGroup>
          <ListRow
            title="Expiring soon"
            subtitle="Near or past its use-by date"
            leading={<IconTile icon={CalendarClock} tone="amber" />}
            onPress={() => go.to('Expiring')}
          />
          <ListRow
            title="Low stock"
            subtitle="What to order next"
            leading={<IconTile icon={TrendingDown} tone="amber" />}
            onPress={() => go.toTab('Products', { stockStatus: 'low', state: 'active' })}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}
