import { isStaff, ROLE_LABELS } from '@grocer/core/team/roles';
import { useRoute } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useStore } from '../../data/current-store';
import { useDestinations } from '../../navigation/destinations';
import { Screen } from '../../ui/Screen';
import { SearchBox } from '../../ui/SearchBox';
import { Row, Stack } from '../../ui/Stack';
import { useIsTablet } from '../../ui/theme';
import { PushToggle } from '../notices/PushToggle';
import { Invitations } from '../stores/Invitations';
import { StoreList } from '../stores/StoreList';
import { StoreLogo } from '../stores/StoreLogo';
import { MenuSections } from './MenuSections';
import { OtherWorkspaces } from './OtherWorkspaces';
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

  const menuSections = <MenuSections screens={menuScreens} searchText={searchText} isCompact={isLongMenu} />;
  const leadingSections = (
    <>
      <Invitations />
      {workspace !== 'manage' && <ProfileRow />}
      <OtherWorkspaces current={workspace} />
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
          {!searchText && leadingSections}
          {menuSections}
          {!searchText && sessionSections}
        </>
      )}
    </Screen>
  );
}
