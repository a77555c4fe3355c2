import { api } from '@grocer/core/api';
import { DAY } from '@grocer/core/clock';
import { signIn } from '@grocer/dev/fixtures/person';
import { openShop } from '@grocer/dev/fixtures/shop';
import { expect, test } from 'vitest';
import { listMailTo } from '../support/mail';
import { site } from '../support/site';

async function inviteRider() {
  const [{ owner, store }, invitee] = await Promise.all([openShop(site), signIn(site)]);
  const { id: invitationId } = await owner.call(api.team.invite, { email: invitee.email, role: 'rider' });
  const acceptInvitation = (person = invitee) => person.call(api.team.acceptInvitation, { invitationId });
  return { owner, store, invitee, invitationId, acceptInvitation };
}

test('accepting moves a person from the invitations to the team', async () => {
  const { owner, invitee, acceptInvitation } = await inviteRider();
  expect((await owner.call(api.team.listInvitations, {})).items).toMatchObject([{ email: invitee.email }]);

  await acceptInvitation();

  expect((await owner.call(api.team.listInvitations, {})).items).toEqual([]);
  expect((await owner.call(api.team.list, {})).items).toContainEqual(
    expect.objectContaining({ userId: invitee.id, role: 'rider' }),
  );
});

test('only the invited address can accept', async () => {
  const { acceptInvitation } = await inviteRider();

  await expect(acceptInvitation(await signIn(site))).rejects.toMatchObject({ code: 'not_found' });
});

test('a revoked invitation cannot be accepted', async () => {
  const { owner, invitationId, acceptInvitation } = await inviteRider();

  await owner.call(api.team.revokeInvitation, { invitationId });

  await expect(acceptInvitation()).rejects.toMatchObject({ code: 'not_found' });
});

test('an invitation expires after 14 days', async () => {
  const { acceptInvitation } = await inviteRider();

  site.clock.advance(14 * DAY);

  await expect(acceptInvitation()).rejects.toMatchObject({ code: 'not_found' });
});

test('resending renews an expired invitation', async () => {
  const { owner, store, invitationId, acceptInvitation } = await inviteRider();
  site.clock.advance(15 * DAY);

  await owner.call(api.team.resendInvitation, { invitationId });

  expect(await acceptInvitation()).toMatchObject({ id: store.id });
});

test('resending mails the invitation again', async () => {
  const { owner, invitee, invitationId } = await inviteRider();

  await owner.call(api.team.resendInvitation, { invitationId });

  const expectedMail = { subject: 'Join the team at Corner Grocer' };
  expect(await listMailTo(invitee.email)).toMatchObject([expectedMail, expectedMail]);
});

test('inviting an address again replaces its role', async () => {
  const { owner, invitee } = await inviteRider();

  await owner.call(api.team.invite, { email: invitee.email.toUpperCase(), role: 'staff' });

  expect((await owner.call(api.team.listInvitations, {})).items).toMatchObject([{ role: 'staff' }]);
});

test('a team member cannot be invited', async () => {
  const { owner, staff } = await openShop(site);

  const request = owner.call(api.team.invite, { email: staff.email, role: 'owner' });

  await expect(request).rejects.toMatchObject({ code: 'duplicate', field: 'email' });
});
