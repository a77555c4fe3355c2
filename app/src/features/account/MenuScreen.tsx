import { isStaff, ROLE_LABELS } from '@grocer/core/team/roles';
import { useRoute } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';
import { useStore } from '../../data/current-store';
import { useDestinations } from '../../navigation/destinations';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { SearchBox } from '../../ui/SearchBox';
import { Row, Stack } from '../../ui/Stack';
import { useIsTablet } from '../../ui/theme';
import { PushToggle } from '../notices/PushToggle';
import { Invitations } from '../stores/Invitations';
import { StoreList } from '../stores/StoreList';
import { StoreLogo } from '../stores/StoreLogo';
import { listMenuGroups, MenuSections } from './MenuSections';
import { OtherWorkspaces, useWorkspaceLinks } from './OtherWorkspaces';
import { ProfileRow } from './ProfileRow';
import { SignOutButton } from './SignOutButton';

const LONG_MENU_ENTRY_COUNT = 12;

/** The last tab of each workspace: the screens that have no tab, and the user's account. */
export function MenuScreen(): ReactElement {
  const { store, role } = useStore();
  const { tabs, screens } = useDestinations();
  const route = useRoute();
  const isTablet = useIsTablet();
  const [searchText, setSearchText] = useState('');
  const { title = '', workspace } = tabs.find((tab) => tab.name === route.name) ?? {};
  const menuScreens = screens.filter(({ menu }) => menu && menu.workspace === workspace);
  const isLongMenu = menuScreens.length >= LONG_MENU_ENTRY_COUNT;
  const isTwoColumn = isTablet && menuScreens.length > 0;
  const membership = `${ROLE_LABELS[role]} at ${store.name}`;

  const menuGroups = listMenuGroups(menuScreens, searchText);
  const workspaceLinks = useWorkspaceLinks(workspace, searchText);
  const menuSections =
    searchText && menuGroups.length === 0 && workspaceLinks.length === 0 ? (
      <EmptyState icon={SearchX} title="Nothing matches" detail="Try another word." />
    ) : (
      <MenuSections groups={menuGroups} isCompact={isLongMenu && !searchText} />
    );
  const leadingSections = (
    <>
      <Invitations />
      {workspace !== 'manage' && <ProfileRow />}
      <OtherWorkspaces links={workspaceLinks} />
    </>
  );
  const sessionSections = (
    <>
      {workspace === 'manage' && <ProfileRow />}
      <PushToggle />
      <StoreList />
      <SignOutButton />
    </>
  );

  return (
    <Screen
      title={title}
      subtitle={isStaff(role) ? `${membership} · Code ${store.code}` : membership}
      actions={<StoreLogo store={store} />}
      width={isTwoColumn ? 'page' : 'form'}
      toolbar={
        isLongMenu && <SearchBox label="Find a setting or task" onSearch={setSearchText} delayMs={0} />
      }
    >
      {isTwoColumn ? (
        <Row gap="xl" align="flex-start">
          <Stack fill gap="xl">
            {menuSections}
          </Stack>
          <Stack fill gap="xl">
            {leadingSections}
            {sessionSections}
          </Stack>
        </Row>
      ) : (
        <>
          {searchText ? <OtherWorkspaces links={workspaceLinks} /> : leadingSections}
          {menuSections}
          {!searchText && sessionSections}
        </>
      )}
    </Screen>
  );
}
