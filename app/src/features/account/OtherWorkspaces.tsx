import Bike from 'lucide-react-native/icons/bike';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactElement } from 'react';
import { useDestinations } from '../../navigation/destinations';
import type { Workspace } from '../../navigation/routes';
import { useGo } from '../../navigation/use-go';
import { RowGroup, Section } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';

const DOORS = [
  {
    workspace: 'manage',
    icon: LayoutDashboard,
    title: 'Run the store',
    subtitle: 'Orders, products and settings',
  },
  { workspace: 'ride', icon: Bike, title: 'Deliver orders', subtitle: 'The orders assigned to you' },
  { workspace: 'shop', icon: ShoppingBasket, title: 'Go shopping', subtitle: 'The shop as customers see it' },
] as const;

export function OtherWorkspaces({ current }: { current: Workspace | undefined }): ReactElement | null {
  const go = useGo();
  const { tabs } = useDestinations();
  const rows = DOORS.flatMap(({ workspace, icon, ...words }) => {
    const home = workspace !== current && tabs.find((tab) => tab.workspace === workspace);
    return home ? (
      <ListRow
        key={workspace}
        {...words}
        leading={<IconTile icon={icon} />}
        onPress={() => go.toTab(home.name)}
      />
    ) : (
      []
    );
  });

  if (rows.length === 0) return null;
  return (
    <Section title="Switch to">
      <RowGroup>{rows}</RowGroup>
    </Section>
  );
}
