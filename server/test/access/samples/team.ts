import { api } from '@grocer/core/api';
import { openShop } from '@grocer/dev/fixtures/shop';
import { site } from '../../support/site';
import { owners, type Samples, staff } from '../sample';

export const samples: Samples = {
  list: { who: staff },
  invite: { who: owners, args: () => ({ email: 'new@shop.example', role: 'rider' }) },
  acceptInvitation: {
    who: 'user',
    async args(_, { email }) {
      const { owner } = await openShop(site);
      return { invitationId: (await owner.call(api.team.invite, { email, role: 'rider' })).id };
    },
  },
};
