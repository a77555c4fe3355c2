import { ROLE_LABELS } from '@grocer/core/team/roles';
import Plus from 'lucide-react-native/icons/plus';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactElement } from 'react';
import { useAccount, useStore } from '../../data/current-store';
import { useGo } from '../../navigation/use-go';
import { Badge } from '../../ui/Badge';
import { RowGroup, Section } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { useTask } from '../../ui/use-task';
import { StoreLogo } from './StoreLogo';

export function StoreList(): ReactElement {
  const go = useGo();
  const { store } = useStore();
  const { account, openStore } = useAccount();
  const [switchTo] = useTask(openStore);

  return (
    <Section title="Your stores">
      <RowGroup>
        {account.memberships.map(({ storeId, storeName, role, logoUrl, primaryColor }) => (
          <ListRow
            key={storeId}
            title={storeName}
            subtitle={ROLE_LABELS[role]}
            leading={<StoreLogo store={{ name: storeName, logoUrl, primaryColor }} />}
            {...(storeId === store.id
              ? { trailing: <Badge label="You are here" /> }
              : { onPress: () => switchTo(storeId) })}
          />
        ))}
        <ListRow
          title="Shop at another store"
          leading={<IconTile icon={ShoppingBasket} />}
          onPress={() => go.to('JoinStore')}
        />
        {account.canCreateStore && (
          <ListRow
            title="Create store"
            leading={<IconTile icon={Plus} />}
            onPress={() => go.to('CreateStore')}
          />
        )}
      </RowGroup>
    </Section>
  );
}
