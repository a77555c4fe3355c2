import { z } from 'zod';
import { endpoint, nothing } from '../endpoint';
import { email, id, requiredText, storable, text } from '../fields';
import { ROLES } from '../team/roles';

export const CODE_LENGTH = 6;
/** For an email address whose codes someone may be guessing. */
export const LONG_CODE_LENGTH = 10;
export const CODE_LIFE_MINUTES = 10;

const password = z.string('Enter a password.').max(128, 'Use at most 128 characters.').check(storable);
const newPassword = password.min(8, 'Use at least 8 characters.');
const code = z
  .string('Enter the code from the email.')
  .trim()
  .regex(
    new RegExp(`^(\\d{${CODE_LENGTH}}|\\d{${LONG_CODE_LENGTH}})$`),
    'Enter all the digits from the email.',
  );

const user = z.object({ id, email: z.string(), name: z.string() });
export type User = z.output<typeof user>;

const session = z.object({ token: z.string(), user });
export type Session = z.output<typeof session>;

const role = z.enum(ROLES);
const account = user.extend({
  hasPassword: z.boolean(),
  canCreateStore: z.boolean(),
  memberships: z.array(
    z.object({
      storeId: id,
      storeName: z.string(),
      logoUrl: z.string().nullable(),
      primaryColor: z.string(),
      role,
    }),
  ),
  invitations: z.array(z.object({ id, storeName: z.string(), role })),
});
export type Account = z.output<typeof account>;

export const authApi = {
  requestCode: endpoint({
    summary: 'Mail a sign-in code',
    method: 'POST',
    path: '/auth/codes',
    access: 'public',
    input: z.object({
      email,
      /** Sends the mail in this store's branding. */
      storeCode: text(20).toUpperCase().optional(),
    }),
    output: z.object({ challengeId: id }),
  }),
  signInWithCode: endpoint({
    summary: 'Sign in with a mailed code, and optionally set a new password',
    method: 'POST',
    path: '/auth/sign-in/code',
    access: 'public',
    input: z.object({ challengeId: id, code, newPassword: newPassword.optional() }),
    output: session,
  }),
  signInWithPassword: endpoint({
    summary: 'Sign in with a password',
    method: 'POST',
    path: '/auth/sign-in/password',
    access: 'public',
    input: z.object({ email, password: password.min(1, 'Enter your password.') }),
    output: session,
  }),
  signOut: endpoint({
    summary: "End the caller's session",
    method: 'POST',
    path: '/auth/sign-out',
    access: 'user',
    input: nothing,
    output: nothing,
  }),
  getAccount: endpoint({
    summary: "Get the caller's account, stores and invitations",
    method: 'GET',
    path: '/me',
    access: 'user',
    input: nothing,
    output: account,
  }),
  updateAccount: endpoint({
    summary: "Change the caller's name",
    method: 'PATCH',
    path: '/me',
    access: 'user',
    input: z.object({ name: requiredText(80, 'Enter your name.') }),
    output: account,
  }),
};
