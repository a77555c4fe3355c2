import ShieldUser from 'lucide-react-native/icons/shield-user';
import User from 'lucide-react-native/icons/user';
import { type ReactElement, useState } from 'react';
import { useAccount } from '../../data/current-store';
import { useGo } from '../../navigation/use-go';
import { RowGroup, Section } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { NameSheet } from './NameSheet';

export function ProfileRow(): ReactElement {
  const go = useGo();
  const { account } = useAccount();
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <Section title="Signed in as">
      <RowGroup>
        <ListRow
          title={account.name}
          subtitle={account.email}
          leading={<IconTile icon={User} />}
          opensSheet
          onPress={() => setIsRenaming(true)}
        />
        <ListRow
          title="Your data"
          subtitle="Get a copy, or delete your account"
          leading={<IconTile icon={ShieldUser} />}
          onPress={() => go.to('YourData')}
        />
      </RowGroup>
      {isRenaming && <NameSheet onClose={() => setIsRenaming(false)} />}
    </Section>
  );
}
