import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactElement } from 'react';
import { useAccount } from '../../data/current-store';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { Invitations } from './Invitations';

/** The target of the link in an invitation mail. */
export function InvitationsScreen(): ReactElement {
  const { account } = useAccount();
  return (
    <Screen title="Invitations" subtitle={account.email}>
      {account.invitations.length > 0 ? (
        <Invitations />
      ) : (
        <EmptyState
          icon={MailOpen}
          title="No invitations"
          detail="Sign in with the address that the invitation was sent to. If it has expired, ask the owner to send it again."
        />
      )}
    </Screen>
  );
}
