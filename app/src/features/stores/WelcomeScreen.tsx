import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactElement } from 'react';
import { useAccount } from '../../data/current-store';
import { useGo } from '../../navigation/use-go';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { useSignOut } from '../auth/queries';
import { Invitations } from './Invitations';

export function WelcomeScreen(): ReactElement {
  const go = useGo();
  return (
    <Screen
      title="Welcome"
      subtitle={useAccount().account.email}
      actions={<Button label="Sign out" kind="plain" onPress={useSignOut()} />}
    >
      <Invitations />
      <RowGroup>
        <ListRow
          title="Shop at a store"
          subtitle="Enter the code that your grocer gave you"
          leading={<IconTile icon={ShoppingBasket} tone="amber" size={56} />}
          onPress={() => go.to('JoinStore')}
        />
      </RowGroup>
    </Screen>
  );
}
