import type { TeamMember, TeamRole } from '@grocer/core/team/api';
import { ROLE_DESCRIPTIONS } from '@grocer/core/team/roles';
import Bike from 'lucide-react-native/icons/bike';
import KeyRound from 'lucide-react-native/icons/key-round';
import User from 'lucide-react-native/icons/user';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactElement, useState } from 'react';
import { useStore } from '../../data/current-store';
import { Button } from '../../ui/Button';
import { RowGroup, Section } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { InviteSheet } from './InviteSheet';
import { MemberSheet } from './MemberSheet';
import { PendingInvitations } from './PendingInvitations';
import { useTeam } from './queries';

const ROLE_GROUPS = [
  { role: 'owner', title: 'Owners', icon: KeyRound, tone: 'violet', inviteLabel: 'Invite an owner' },
  { role: 'staff', title: 'Staff', icon: User, tone: 'blue', inviteLabel: 'Invite your first staff member' },
  { role: 'rider', title: 'Riders', icon: Bike, tone: 'teal', inviteLabel: 'Invite your first rider' },
] as const;

export function TeamScreen(): ReactElement {
  const { userId } = useStore();
  const [inviteRole, setInviteRole] = useState<TeamRole>();
  const [selectedMember, setSelectedMember] = useState<TeamMember>();

  function renderGroup(
    { role, title, icon, tone, inviteLabel }: (typeof ROLE_GROUPS)[number],
    team: TeamMember[],
  ): ReactElement {
    const members = team.filter((member) => member.role === role);
    return (
      <Section key={role} title={title}>
        <RowGroup>
          {members.map((member) => (
            <ListRow
              key={member.userId}
              title={member.userId === userId ? `${member.name} (you)` : member.name}
              subtitle={member.email}
              leading={<IconTile icon={icon} tone={tone} />}
              opensSheet
              onPress={() => setSelectedMember(member)}
            />
          ))}
          {members.length === 0 && (
            <ListRow
              title={inviteLabel}
              subtitle={ROLE_DESCRIPTIONS[role]}
              leading={<IconTile icon={UserPlus} />}
              opensSheet
              onPress={() => setInviteRole(role)}
            />
          )}
        </RowGroup>
      </Section>
    );
  }

  return (
    <Screen
      title="Team"
      addButton={
        <Button
          label="Invite someone"
          icon={UserPlus}
          writes
          opensSheet
          onPress={() => setInviteRole('staff')}
        />
      }
    >
      <PendingInvitations />
      <Loaded query={useTeam()}>
        {({ items }) => ROLE_GROUPS.map((group) => renderGroup(group, items))}
      </Loaded>
      {inviteRole && <InviteSheet defaultRole={inviteRole} onClose={() => setInviteRole(undefined)} />}
      {selectedMember && <MemberSheet member={selectedMember} onClose={() => setSelectedMember(undefined)} />}
    </Screen>
  );
}
