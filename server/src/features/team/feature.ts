import { teamApi } from '@grocer/core/team/api';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { acceptInvitation } from './accept-invitation';
import { changeRole } from './change-role';
import { inviteMember, resendInvitation } from './invite-member';
import { listInvitations } from './list-invitations';
import { listTeam } from './list-team';
import { removeMember } from './remove-member';
import { revokeInvitation } from './revoke-invitation';

export const team: Feature = {
  routes: [
    route(teamApi.list, listTeam),
    route(teamApi.changeRole, changeRole),
    route(teamApi.removeMember, removeMember),
    route(teamApi.invite, inviteMember),
    route(teamApi.listInvitations, listInvitations),
    route(teamApi.resendInvitation, resendInvitation),
    route(teamApi.revokeInvitation, revokeInvitation),
    route(teamApi.acceptInvitation, acceptInvitation),
  ],
};
