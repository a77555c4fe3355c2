import User from 'lucide-react-native/icons/user';
import { type ReactElement, useState } from 'react';
import { useAccount } from '../../data/current-store';
import { RowGroup, Section } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { NameSheet } from './NameSheet';

export function ProfileRow(): ReactElement {
  const { account } = useAccount();
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <Section title="Signed in as">
      <RowGroup>
        <ListRow
          title={account.name}
          subtitle={account.email}
          leading={<IconTile icon={User} />}
          onPress={() => setIsRenaming(true)}
        />
      </RowGroup>
      {isRenaming && <NameSheet onClose={() => setIsRenaming(false)} />}
    </Section>
  );
}
