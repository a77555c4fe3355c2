import { authApi } from '@grocer/core/auth/api';
import { forgetOldTries } from '../../access/rate-limit';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { forgetExpiredSignIns } from './forget-expired-sign-ins';
import { getAccount } from './get-account';
import { mailCode } from './mail-code';
import { requestCode } from './request-code';
import { signInWithCode } from './sign-in-with-code';
import { signInWithPassword } from './sign-in-with-password';
import { signOut } from './sign-out';
import { updateAccount } from './update-account';

export const auth: Feature = {
  routes: [
    route(authApi.requestCode, requestCode),
    route(authApi.signInWithCode, signInWithCode),
    route(authApi.signInWithPassword, signInWithPassword),
    route(authApi.signOut, signOut),
    route(authApi.getAccount, getAccount),
    route(authApi.updateAccount, updateAccount),
  ],
  jobs: [mailCode],
  sweeps: [forgetExpiredSignIns, forgetOldTries],
};
