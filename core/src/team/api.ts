import { z } from 'zod';
import { endpoint, nothing } from '../endpoint';
import { email, id } from '../fields';
import { pageOf } from '../page';
import { store } from '../stores/api';
import { OWNERS, ROLES, STAFF } from './roles';

export const teamRole = z.enum(ROLES).exclude(['customer'], 'Choose a role.');

const teamMember = z.object({ userId: id, name: z.string(), email: z.string(), role: z.enum(ROLES) });
export type TeamMember = z.output<typeof teamMember>;

const invitation = z.object({ id, email: z.string(), role: z.enum(ROLES) });
export type Invitation = z.output<typeof invitation>;

export const teamApi = {
  list: endpoint({
    summary: 'List the owners, staff and riders',
    method: 'GET',
    path: '/stores/:storeId/team',
    access: STAFF,
    input: nothing,
    output: pageOf(teamMember),
  }),
  invite: endpoint({
    summary: 'Invite someone to the team by email',
    method: 'POST',
    path: '/stores/:storeId/invitations',
    access: OWNERS,
    input: z.object({ email, role: teamRole }),
    output: invitation,
  }),
  acceptInvitation: endpoint({
    summary: "Accept an invitation sent to the caller's email address",
    method: 'POST',
    path: '/invitations/:invitationId/accept',
    access: 'user',
    input: nothing,
    output: store,
  }),
};
