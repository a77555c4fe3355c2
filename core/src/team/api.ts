import { z } from 'zod';
import { endpoint, nothing } from '../endpoint';
import { email, id, instant } from '../fields';
import { pageOf } from '../page';
import { store } from '../stores/api';
import { OWNERS, ROLES, STAFF } from './roles';

export const INVITATION_DAYS = 14;

export const teamRole = z.enum(ROLES).exclude(['customer'], 'Choose a role.');
export type TeamRole = z.output<typeof teamRole>;

const teamMember = z.object({ userId: id, name: z.string(), email: z.string(), role: z.enum(ROLES) });
export type TeamMember = z.output<typeof teamMember>;

const invitation = z.object({ id, email: z.string(), role: z.enum(ROLES), expiresAt: instant });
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
  changeRole: endpoint({
    summary: "Change a team member's role",
    method: 'PATCH',
    path: '/stores/:storeId/team/:userId',
    access: OWNERS,
    input: z.object({ role: teamRole }),
    output: teamMember,
  }),
  removeMember: endpoint({
    summary: 'Remove someone from the team, and unassign their open orders',
    method: 'DELETE',
    path: '/stores/:storeId/team/:userId',
    access: OWNERS,
    input: nothing,
    output: teamMember.extend({ unassignedOrderCount: z.int() }),
  }),
  invite: endpoint({
    summary: 'Invite someone to the team by email',
    method: 'POST',
    path: '/stores/:storeId/invitations',
    access: OWNERS,
    input: z.object({ email, role: teamRole }),
    output: invitation,
  }),
  listInvitations: endpoint({
    summary: 'List the invitations that have not been accepted',
    method: 'GET',
    path: '/stores/:storeId/invitations',
    access: OWNERS,
    input: nothing,
    output: pageOf(invitation),
  }),
  resendInvitation: endpoint({
    summary: 'Mail an invitation again, and renew its expiry',
    method: 'POST',
    path: '/stores/:storeId/invitations/:invitationId/resend',
    access: OWNERS,
    input: nothing,
    output: invitation,
  }),
  revokeInvitation: endpoint({
    summary: 'Revoke an invitation',
    method: 'DELETE',
    path: '/stores/:storeId/invitations/:invitationId',
    access: OWNERS,
    input: nothing,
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
