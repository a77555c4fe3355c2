import { api } from '@grocer/core/api';
import { newEmail, signIn } from '@grocer/dev/fixtures/person';
import { openShop, type Shop } from '@grocer/dev/fixtures/shop';
import { hire } from '@grocer/dev/fixtures/team';
import { site } from '../../support/site';
import { owners, type Samples, staff } from '../sample';

async function createInvitation({ owner }: Shop) {
  return { invitationId: (await owner.call(api.team.invite, { email: newEmail(), role: 'rider' })).id };
}

export const samples: Samples = {
  list: { who: staff },
  changeRole: { who: owners, args: ({ rider }) => ({ userId: rider.id, role: 'rider' }) },
  removeMember: {
    who: owners,
    args: async ({ owner }) => ({ userId: (await hire(owner, await signIn(site), 'rider')).id }),
  },
  invite: { who: owners, args: () => ({ email: 'new@shop.example', role: 'rider' }) },
  listInvitations: { who: owners },
  resendInvitation: { who: owners, args: createInvitation },
  revokeInvitation: { who: owners, args: createInvitation },
  acceptInvitation: {
    who: 'user',
    async args(_, { email }) {
      const { owner } = await openShop(site);
      return { invitationId: (await owner.call(api.team.invite, { email, role: 'rider' })).id };
    },
  },
};
