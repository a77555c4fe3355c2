import { api } from '@grocer/core/api';
import { DAY, MINUTE } from '@grocer/core/clock';
import { caller, newEmail, signIn } from '@grocer/dev/fixtures/person';
import { SHOP } from '@grocer/dev/fixtures/places';
import { createReadyOrder } from '@grocer/dev/fixtures/runs';
import { openShop } from '@grocer/dev/fixtures/shop';
import { beforeEach, describe, expect, test } from 'vitest';
import { listen } from './support/listen';
import { overrideSettings, query, site } from './support/site';

const { call } = caller(site);
const PASSWORD = 'plums in the icebox';
const whoIs = (token: string) => call(api.auth.getAccount, {}, { token });

async function mailedCode(email: string) {
  const mailTo = () =>
    site.mailbox.received.filter(
      ({ to, subject }) => to === email.trim().toLowerCase() && subject.endsWith('sign-in code'),
    );
  const earlier = mailTo().length;
  const { challengeId } = await call(api.auth.requestCode, { email });
  await expect.poll(() => mailTo().length).toBe(earlier + 1);
  return { challengeId, code: /\d{6,}/.exec(mailTo()[0].text)![0] };
}

test('a mailed code signs a new user in, once', async () => {
  const email = newEmail();
  const proof = await mailedCode(` ${email.toUpperCase()} `);

  const attempts = await Promise.allSettled([1, 2, 3].map(() => call(api.auth.signInWithCode, proof)));

  const sessions = attempts.filter((attempt) => attempt.status === 'fulfilled');
  expect(sessions).toHaveLength(1);
  expect(await whoIs(sessions[0].value.token)).toMatchObject({ email, memberships: [], hasPassword: false });
});

test('a code expires after ten minutes', async () => {
  const proof = await mailedCode(newEmail());
  site.clock.advance(10 * MINUTE);
  await expect(call(api.auth.signInWithCode, proof)).rejects.toThrow('no longer works');
});

test('five wrong guesses use a code up', async () => {
  const proof = await mailedCode(newEmail());
  const code = proof.code === '000000' ? '111111' : '000000';
  for (let guess = 0; guess < 5; guess++) {
    await expect(call(api.auth.signInWithCode, { ...proof, code })).rejects.toThrow("isn't right");
  }
  await expect(call(api.auth.signInWithCode, proof)).rejects.toThrow('no longer works');
});

test("after a stranger's twenty wrong guesses, the owner signs in with a ten-digit code", async () => {
  const email = newEmail();
  for (let codeCount = 0; codeCount < 4; codeCount++) {
    const { challengeId, code } = await mailedCode(email);
    const wrongGuess = { challengeId, code: code === '000000' ? '111111' : '000000' };
    await Promise.allSettled(Array.from({ length: 5 }, () => call(api.auth.signInWithCode, wrongGuess)));
  }

  const proof = await mailedCode(email);
  expect(proof.code).toHaveLength(10);
  expect(await call(api.auth.signInWithCode, proof)).toMatchObject({ user: { email } });
});

test('codes stay six digits long while each is used', async () => {
  const email = newEmail();
  for (let codeCount = 0; codeCount < 4; codeCount++)
    await call(api.auth.signInWithCode, await mailedCode(email));
  expect((await mailedCode(email)).code).toHaveLength(6);
});

test('neither a code nor a password is stored as typed', async () => {
  const email = newEmail();
  const proof = await mailedCode(email);
  const [challenge] = await query('select code_hash from sign_in_challenges where email = $1', email);
  await call(api.auth.signInWithCode, { ...proof, newPassword: PASSWORD });
  const [user] = await query('select password_hash from users where email = $1', email);

  expect(challenge.code_hash).toMatch(/^[\da-f]{64}$/);
  expect(user.password_hash).toMatch(/^\$argon2id\$/);
});

test('a password reset by code replaces the password and ends other sessions', async () => {
  const email = newEmail();
  await call(api.auth.signInWithCode, { ...(await mailedCode(email)), newPassword: 'the first passphrase' });
  const earlier = await call(api.auth.signInWithPassword, { email, password: 'the first passphrase' });

  await call(api.auth.signInWithCode, { ...(await mailedCode(email)), newPassword: PASSWORD });

  await expect(whoIs(earlier.token)).rejects.toMatchObject({ code: 'not_signed_in' });
  await expect(
    call(api.auth.signInWithPassword, { email, password: 'the first passphrase' }),
  ).rejects.toThrow("don't match");
  const { user } = await call(api.auth.signInWithPassword, { email, password: PASSWORD });
  expect(user).toEqual({ id: earlier.user.id, email, name: 'person' });
});

test("a password reset takes the rider's position off the staff's map", async () => {
  const shop = await openShop(site);
  await createReadyOrder(shop);
  await shop.rider.call(api.riders.startRun, {});
  await shop.rider.call(api.tracking.reportLocation, SHOP);
  const staff = await listen(site, shop.store.id, shop.staff);

  await call(api.auth.signInWithCode, { ...(await mailedCode(shop.rider.email)), newPassword: PASSWORD });

  await expect.poll(() => staff.from('rider_locations').at(-1)).toMatchObject({ eventType: 'DELETE' });
});

test('a common password is refused, and the code still works', async () => {
  const proof = await mailedCode(newEmail());
  await expect(call(api.auth.signInWithCode, { ...proof, newPassword: 'Password1' })).rejects.toMatchObject({
    field: 'newPassword',
  });
  expect(await call(api.auth.signInWithCode, proof)).toHaveProperty('token');
});

test('a wrong password reads the same whether or not the account exists', async () => {
  for (const email of [newEmail(), (await signIn(site)).email]) {
    await expect(call(api.auth.signInWithPassword, { email, password: PASSWORD })).rejects.toThrow(
      "don't match",
    );
  }
});

describe.for([
  { name: 'codes', endpoint: api.auth.requestCode, clientLimit: 5, emailLimit: 50 },
  { name: 'password guesses', endpoint: api.auth.signInWithPassword, clientLimit: 10, emailLimit: 30 },
])('$name for one email address', ({ endpoint, clientLimit, emailLimit }) => {
  beforeEach(() => overrideSettings({ proxyHops: 1 }));

  async function countAdmitted(email: string, clientAddresses: string[]) {
    const responses = await Promise.all(
      clientAddresses.map((address) =>
        caller(site, {}, { 'X-Forwarded-For': address }).send(endpoint, { email, password: PASSWORD }),
      ),
    );
    return responses.filter(({ status }) => status !== 429).length;
  }

  test('are limited for one client, without locking another out', async () => {
    const email = newEmail();
    expect(await countAdmitted(email, Array(emailLimit).fill('198.51.100.1'))).toBe(clientLimit);
    expect(await countAdmitted(email, ['198.51.100.2'])).toBe(1);
  });

  test('are limited across all clients', async () => {
    const clientAddresses = Array.from({ length: emailLimit + 1 }, (_, index) => `203.0.113.${index}`);
    expect(await countAdmitted(newEmail(), clientAddresses)).toBe(emailLimit);
  });
});

test('a token stops working when it is altered, signed out or thirty days old', async () => {
  const [leaving, staying] = [await signIn(site), await signIn(site)];
  const [header, , signature] = staying.token.split('.');
  await expect(whoIs([header, leaving.token.split('.')[1], signature].join('.'))).rejects.toThrow('sign in');

  await leaving.call(api.auth.signOut, {});
  await expect(whoIs(leaving.token)).rejects.toThrow('sign in');
  expect(await whoIs(staying.token)).toMatchObject({ id: staying.id });

  site.clock.advance(30 * DAY);
  await expect(whoIs(staying.token)).rejects.toThrow('sign in');
});
