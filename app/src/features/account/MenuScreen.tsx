import { ROLE_LABELS } from '@grocer/core/team/roles';
import { type NavigationProp, type ParamListBase, useNavigation, useRoute } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import User from 'lucide-react-native/icons/user';
import { type ReactElement, useState } from 'react';
import { useAccount, useStore } from '../../data/current-store';
import { useDestinations } from '../../navigation/destinations';
import { MENU_SECTIONS } from '../../navigation/routes';
import { RowGroup, Section } from '../../ui/Card';
import { ConfirmButton } from '../../ui/Confirm';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { useSignOut } from '../auth/queries';
import { PushToggle } from '../notices/PushToggle';
import { Invitations } from '../stores/Invitations';
import { StoreList } from '../stores/StoreList';
import { NameSheet } from './NameSheet';
import { OtherWorkspaces } from './OtherWorkspaces';

/** The last tab of each workspace: the screens that have no tab, and the person's own account. */
export function MenuScreen(): ReactElement {
  const { account } = useAccount();
  const { store, role } = useStore();
  const { tabs, screens } = useDestinations();
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const route = useRoute();
  const signOut = useSignOut();
  const [renaming, setRenaming] = useState(false);
  const { title = '', workspace } = tabs.find((tab) => tab.name === route.name) ?? {};

  function rowsOf(section: string): ReactElement[] {
    return screens.flatMap(({ name, title: label, menu }) =>
      menu && menu.workspace === workspace && menu.section === section ? (
        <ListRow
          key={name}
          title={label}
          subtitle={menu.hint}
          leading={<IconTile icon={menu.icon} />}
          onPress={() => navigation.navigate<string>(name)}
        />
      ) : (
        []
      ),
    );
  }

  return (
    <Screen title={title} subtitle={`${ROLE_LABELS[role]} at ${store.name}`}>
      <Invitations />
      <RowGroup>
        <ListRow
          title={account.name}
          subtitle={account.email}
          leading={<IconTile icon={User} />}
          onPress={() => setRenaming(true)}
        />
      </RowGroup>
      {MENU_SECTIONS.map((section) => {
        const rows = rowsOf(section);
        return (
          rows.length > 0 && (
            <Section key={section} title={section}>
              <RowGroup>{rows}</RowGroup>
            </Section>
          )
        );
      })}
      <PushToggle />
      <OtherWorkspaces current={workspace} />
      <StoreList />
      <ConfirmButton
        label="Sign out"
        icon={LogOut}
        kind="secondary"
        writes={false}
        question="Sign out?"
        consequence="Everything saved on this device for offline use is removed."
        onPress={signOut}
      />
      {renaming && <NameSheet onClose={() => setRenaming(false)} />}
    </Screen>
  );
}
