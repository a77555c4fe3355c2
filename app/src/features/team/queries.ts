import type { Page } from '@grocer/core/page';
import { type Invitation, teamApi, type TeamMember } from '@grocer/core/team/api';
import { type Action, useAction } from '../../data/use-action';
import { type Query, useQuery } from '../../data/use-query';

export function useTeam(): Query<Page<TeamMember>> {
  return useQuery(teamApi.list, {}, { refetchOn: ['team'] });
}

export function useInvitations(): Query<Page<Invitation>> {
  return useQuery(teamApi.listInvitations, {}, { refetchOn: ['team'] });
}

export function useInviteMember(): Action<typeof teamApi.invite> {
  return useAction(teamApi.invite, ['team']);
}

export function useResendInvitation(): Action<typeof teamApi.resendInvitation> {
  return useAction(teamApi.resendInvitation, ['team']);
}

export function useRevokeInvitation(): Action<typeof teamApi.revokeInvitation> {
  return useAction(teamApi.revokeInvitation, ['team']);
}

export function useChangeRole(): Action<typeof teamApi.changeRole> {
  return useAction(teamApi.changeRole, ['team']);
}

export function useRemoveMember(): Action<typeof teamApi.removeMember> {
  return useAction(teamApi.removeMember, ['team']);
}
