import { type Invitation, INVITATION_DAYS } from '@grocer/core/team/api';
import { ROLE_DESCRIPTIONS, ROLE_LABELS } from '@grocer/core/team/roles';
import type { MemberContext } from '../../context';
import { composeMail, getMailBrand } from '../../mail/compose-mail';
import type { MailContent } from '../../mail/mail-content';
import type { Mail } from '../../ports';

export function composeInvitationMail({ store, settings }: MemberContext, { email, role }: Invitation): Mail {
  const content: MailContent = {
    subject: `Join the team at ${store.name}`,
    heading: "You're invited",
    blocks: [
      { type: 'paragraph', text: `${store.name} has invited you to its team.` },
      { type: 'paragraph', text: `Your role: ${ROLE_LABELS[role]}. ${ROLE_DESCRIPTIONS[role]}.` },
      {
        type: 'button',
        label: 'Accept the invitation',
        url: new URL('/invitations', settings.publicUrl).href,
      },
      { type: 'paragraph', text: `Sign in as ${email} within ${INVITATION_DAYS} days.` },
    ],
  };
  return composeMail(email, content, getMailBrand(store, settings));
}
