import { teamApi, type TeamMember, teamRole } from '@grocer/core/team/api';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useStore } from '../../data/current-store';
import { Banner } from '../../ui/Banner';
import { ConfirmButton } from '../../ui/Confirm';
import { FormSheet } from '../../ui/form/FormSheet';
import { useForm } from '../../ui/form/use-form';
import { Text } from '../../ui/Text';
import { useChangeRole, useRemoveMember } from './queries';
import { RoleField } from './RoleField';

export function MemberSheet({ member, onClose }: { member: TeamMember; onClose: () => void }): ReactElement {
  const { userId } = member;
  const isSelf = useStore().userId === userId;
  const changeRole = useChangeRole();
  const removeMember = useRemoveMember();
  const form = useForm({
    schema: teamApi.changeRole.input,
    defaults: { role: teamRole.parse(member.role) },
    onSubmit: (values) => changeRole({ userId, ...values }).then(onClose),
  });
  const role = useWatch({ control: form.control, name: 'role' });

  return (
    <FormSheet title={member.name} form={form} submit={{ label: 'Save' }} onClose={onClose}>
      <Text muted>{member.email}</Text>
      <RoleField form={form} name="role" />
      {isSelf && role !== 'owner' && (
        <Banner title="You will no longer be an owner" detail="Only another owner can change that back." />
      )}
      <ConfirmButton
        label={isSelf ? 'Leave the team' : 'Remove from the team'}
        icon={UserMinus}
        question={isSelf ? 'Leave the team?' : `Remove ${member.name}?`}
        consequence={`Access to this store ends at once, on every device. Orders that ${isSelf ? 'you' : 'they'} still had to deliver will need a new rider.`}
        onPress={() => removeMember({ userId }).then(onClose)}
      />
    </FormSheet>
  );
}
