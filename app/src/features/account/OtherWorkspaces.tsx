import Bike from 'lucide-react-native/icons/bike';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactElement } from 'react';
import { useDestinations } from '../../navigation/destinations';
import type { TabDefinition, Workspace } from '../../navigation/routes';
import { useGo } from '../../navigation/use-go';
import { RowGroup, Section } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { matchMenuSearch } from './match-menu-search';

const WORKSPACE_LINKS = [
  {
    workspace: 'manage',
    icon: LayoutDashboard,
    title: 'Run the store',
    subtitle: 'Orders, products and settings',
  },
  { workspace: 'ride', icon: Bike, title: 'Deliver orders', subtitle: 'The orders assigned to you' },
  { workspace: 'shop', icon: ShoppingBasket, title: 'Go shopping', subtitle: 'The shop as customers see it' },
] as const;

type WorkspaceLink = (typeof WORKSPACE_LINKS)[number] & { firstTab: TabDefinition };

/** The links to the user's workspaces other than `current` that match `searchText`. */
export function useWorkspaceLinks(current: Workspace | undefined, searchText: string): WorkspaceLink[] {
  const { tabs } = useDestinations();
  return WORKSPACE_LINKS.flatMap((link) => {
    const firstTab = link.workspace !== current && tabs.find((tab) => tab.workspace === link.workspace);
    return firstTab && matchMenuSearch(`${link.title} ${link.subtitle}`, searchText)
      ? { ...link, firstTab }
      : [];
  });
}

export function OtherWorkspaces({ links }: { links: WorkspaceLink[] }): ReactElement | null {
  const go = useGo();
  if (links.length === 0) return null;
  return (
    <Section title="Switch to">
      <RowGroup>
        {links.map(({ title, subtitle, icon, firstTab }) => (
          <ListRow
            key={title}
            title={title}
            subtitle={subtitle}
            leading={<IconTile icon={icon} />}
            onPress={() => go.toTab(firstTab.name)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
