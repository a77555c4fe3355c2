import { ROLE_LABELS } from '@grocer/core/team/roles';
import Plus from 'lucide-react-native/icons/plus';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useAccount, useStore } from '../../data/current-store';
import { useGo } from '../../navigation/use-go';
import { Badge } from '../../ui/Badge';
import { RowGroup, Section } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { useTask } from '../../ui/use-task';

export function StoreList(): ReactElement {
  const go = useGo();
  const { store } = useStore();
  const { account, openStore } = useAccount();
  const [switchTo] = useTask(openStore);

  return (
    <Section title="Your stores">
      <RowGroup>
        {account.memberships.map(({ storeId, storeName, role }) => (
          <ListRow
            key={storeId}
            title={storeName}
            subtitle={ROLE_LABELS[role]}
            leading={<IconTile icon={Store} />}
            {...(storeId === store.id
              ? { trailing: <Badge label="You are here" /> }
              : { onPress: () => switchTo(storeId) })}
          />
        ))}
        <ListRow
          title="Shop at another store"
          leading={<IconTile icon={Plus} />}
          onPress={() => go.to('JoinStore')}
        />
      </RowGroup>
    </Section>
  );
}
