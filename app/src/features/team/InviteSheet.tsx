import { INVITATION_DAYS, teamApi, type TeamRole } from '@grocer/core/team/api';
import type { ReactElement } from 'react';
import { FormSheet } from '../../ui/form/FormSheet';
import { EmailField } from '../../ui/form/TextField';
import { useForm } from '../../ui/form/use-form';
import { useInviteMember } from './queries';
import { RoleField } from './RoleField';

export function InviteSheet({
  defaultRole,
  onClose,
}: {
  defaultRole: TeamRole;
  onClose: () => void;
}): ReactElement {
  const inviteMember = useInviteMember();
  const form = useForm({
    schema: teamApi.invite.input,
    defaults: { email: '', role: defaultRole },
    onSubmit: (values) => inviteMember(values).then(onClose),
  });

  return (
    <FormSheet title="Invite someone" form={form} submit={{ label: 'Send invitation' }} onClose={onClose}>
      <EmailField
        form={form}
        name="email"
        label="Email"
        hint={`They have ${INVITATION_DAYS} days to sign in with it and accept.`}
      />
      <RoleField form={form} name="role" />
    </FormSheet>
  );
}
