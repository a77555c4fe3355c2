import { api } from '@grocer/core/api';
import { caller } from '@grocer/dev/fixtures/person';
import { listMailTo } from '../../support/mail';
import { site } from '../../support/site';
import { type Samples, unique } from '../sample';

const { call } = caller(site);
const newEmail = () => `${unique('visitor')}@shop.example`;

async function proofOf(email: string) {
  const { challengeId } = await call(api.auth.requestCode, { email });
  const [mail] = await listMailTo(email);
  return { challengeId, code: mail.subject.slice(0, 6) };
}

export const samples: Samples = {
  requestCode: { who: 'public', args: () => ({ email: newEmail() }) },
  signInWithCode: { who: 'public', args: () => proofOf(newEmail()) },
  signInWithPassword: {
    who: 'public',
    async args() {
      const [email, password] = [newEmail(), 'plums in the icebox'];
      await call(api.auth.signInWithCode, { ...(await proofOf(email)), newPassword: password });
      return { email, password };
    },
  },
  signOut: { who: 'user' },
  getAccount: { who: 'user' },
  updateAccount: { who: 'user', args: () => ({ name: 'New name' }) },
};
