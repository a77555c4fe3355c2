import type { Invitation } from '@grocer/core/team/api';
import { ROLE_LABELS } from '@grocer/core/team/roles';
import Mail from 'lucide-react-native/icons/mail';
import { type ReactElement, useState } from 'react';
import { showDone } from '../../data/toast';
import { useFormat } from '../../data/use-format';
import { useNow } from '../../data/use-now';
import { Button } from '../../ui/Button';
import { RowGroup, Section } from '../../ui/Card';
import { ConfirmButton } from '../../ui/Confirm';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useInvitations, useResendInvitation, useRevokeInvitation } from './queries';

export function PendingInvitations(): ReactElement | null {
  const format = useFormat();
  const now = useNow();
  const invitations = useInvitations().data?.items ?? [];
  const [selectedId, setSelectedId] = useState<string>();
  const selectedInvitation = invitations.find(({ id }) => id === selectedId);

  function describeInvitation({ role, expiresAt }: Invitation): string {
    const validity = new Date(expiresAt) < now ? 'Expired' : `Until ${format.moment(expiresAt)}`;
    return `${ROLE_LABELS[role]} · ${validity}`;
  }

  if (invitations.length === 0) return null;
  return (
    <Section title="Invited">
      <RowGroup>
        {invitations.map((invitation) => (
          <ListRow
            key={invitation.id}
            title={invitation.email}
            subtitle={describeInvitation(invitation)}
            leading={<IconTile icon={Mail} tone="amber" />}
            opensSheet
            onPress={() => setSelectedId(invitation.id)}
          />
        ))}
      </RowGroup>
      {selectedInvitation && (
        <Sheet
          title="Invitation"
          onClose={() => setSelectedId(undefined)}
          footer={<InvitationActions invitationId={selectedInvitation.id} />}
        >
          <Stack gap="xs">
            <Text bold>{selectedInvitation.email}</Text>
            <Text muted>{describeInvitation(selectedInvitation)}</Text>
          </Stack>
        </Sheet>
      )}
    </Section>
  );
}

function InvitationActions({ invitationId }: { invitationId: string }): ReactElement {
  const resendInvitation = useResendInvitation();
  const revokeInvitation = useRevokeInvitation();
  return (
    <>
      <Button
        label="Send again"
        writes
        onPress={() => resendInvitation({ invitationId }).then(() => showDone('Invitation sent again.'))}
      />
      <ConfirmButton
        label="Cancel invitation"
        question="Cancel this invitation?"
        consequence="They will no longer be able to join with it."
        onPress={() => revokeInvitation({ invitationId })}
      />
    </>
  );
}
