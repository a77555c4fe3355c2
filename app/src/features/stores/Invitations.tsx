import { ROLE_LABELS } from '@grocer/core/team/roles';
import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactElement } from 'react';
import { useAccount } from '../../data/current-store';
import { Button } from '../../ui/Button';
import { RowGroup, Section } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { useAcceptInvitation } from './queries';

export function Invitations(): ReactElement | null {
  const { account, openStore } = useAccount();
  const accept = useAcceptInvitation();

  if (account.invitations.length === 0) return null;
  return (
    <Section title="You're invited">
      <RowGroup>
        {account.invitations.map(({ id, storeName, role }) => (
          <ListRow
            key={id}
            title={storeName}
            subtitle={`Your role: ${ROLE_LABELS[role]}`}
            leading={<IconTile icon={MailOpen} tone="blue" />}
            trailing={
              <Button
                label="Accept"
                writes
                onPress={async () => openStore((await accept({ invitationId: id })).id)}
              />
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
