import { signIn } from '@grocer/dev/fixtures/person';
import { hire } from '@grocer/dev/fixtures/team';
import { site } from '../../support/site';
import type { Samples } from '../sample';

export const samples: Samples = {
  exportData: { who: 'user' },
  listDeletionBlockers: { who: 'user' },
  deleteAccount: {
    who: 'user',
    async args({ owner }, person) {
      if (person.id === owner.id) await hire(owner, await signIn(site), 'owner');
      return { email: person.email };
    },
  },
};
