import type { Branch } from '@grocer/core/stores/api';
import Plus from 'lucide-react-native/icons/plus';
import Store from 'lucide-react-native/icons/store';
import { type ReactElement, useState } from 'react';
import { useStore } from '../../data/current-store';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Card, RowGroup } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { MapView } from '../../ui/map/MapView';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useIsTablet } from '../../ui/theme';
import { BranchSheet } from './BranchSheet';

export function BranchesScreen(): ReactElement {
  const { branches } = useStore().store;
  const isTablet = useIsTablet();
  const [sheet, setSheet] = useState<{ branch?: Branch }>();
  const markers = branches.map((branch) => ({
    ...branch,
    label: branch.name,
    icon: Store,
    tone: branch.open ? undefined : ('neutral' as const),
  }));

  return (
    <Screen
      title="Branches"
      addButton={<Button label="Add a branch" icon={Plus} writes opensSheet onPress={() => setSheet({})} />}
    >
      <Card pad="none">
        <MapView label="Map of your branches" height={isTablet ? 360 : 220} markers={markers} />
      </Card>
      <RowGroup>
        {branches.map((branch) => (
          <ListRow
            key={branch.id}
            title={branch.name}
            subtitle={branch.offersCollection ? `${branch.address} · Offers collection` : branch.address}
            leading={<IconTile icon={Store} />}
            trailing={branch.open ? <Badge label="Open" tone="green" /> : <Badge label="Closed" />}
            opensSheet
            onPress={() => setSheet({ branch })}
          />
        ))}
      </RowGroup>
      <Text size="small" muted>
        Each branch has its own stock, delivery zones and time slots. Products and prices are shared.
      </Text>
      {sheet && <BranchSheet branch={sheet.branch} onClose={() => setSheet(undefined)} />}
    </Screen>
  );
}
