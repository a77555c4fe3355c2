import { teamApi } from '@grocer/core/team/api';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { acceptInvitation } from './accept-invitation';
import { inviteMember } from './invite-member';
import { listTeam } from './list-team';

export const team: Feature = {
  routes: [
    route(teamApi.list, listTeam),
    route(teamApi.invite, inviteMember),
    route(teamApi.acceptInvitation, acceptInvitation),
  ],
};
