import { api } from '@grocer/core/api';
import { caller, newEmail } from '@grocer/dev/fixtures/person';
import { openShop } from '@grocer/dev/fixtures/shop';
import { openMailbox } from '@grocer/dev/server/mailbox';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createSmtpMailer } from '../../adapters/smtp-mailer';
import { listMailTo } from '../support/mail';
import { query, site } from '../support/site';

async function getInvitationMail(settings) {
  const { owner } = await openShop(site);
  const email = newEmail();
  await owner.call(api.stores.update, settings);
  await owner.call(api.team.invite, { email, role: 'rider' });
  return (await listMailTo(email))[0];
}

async function getCodeMail(email: string, storeCode?: string) {
  await caller(site).call(api.auth.requestCode, { email, storeCode });
  return (await listMailTo(email)).find(({ subject }) => subject.includes('sign-in code'));
}

describe('branding', () => {
  test("mail is from the store, and replies go to the store's address", async () => {
    const mail = await getInvitationMail({ name: 'Épicerie Zoë', contactEmail: 'hello@zoe.example' });

    expect(mail).toMatchObject({
      from: { name: 'Épicerie Zoë', address: 'shop@grocer.example' },
      replyTo: 'hello@zoe.example',
    });
  });

  test('the text and the HTML carry the same link', async () => {
    const mail = await getInvitationMail({});

    expect(mail.text).toContain(`Accept the invitation: ${site.url}/invitations`);
    expect(mail.html).toContain(`href="${site.url}/invitations"`);
  });

  test.for([
    ['#1d3557', '#ffffff'],
    ['#ffe066', '#000000'],
  ])('text on the brand colour %s is %s', async ([primaryColor, expectedColor]) => {
    const mail = await getInvitationMail({ primaryColor });

    expect(mail.html).toContain(`background:${primaryColor};color:${expectedColor}`);
  });

  test('a sign-in code is branded as the store named in the request', async () => {
    const { store } = await openShop(site);

    expect((await getCodeMail(newEmail(), store.code)).from.name).toBe('Corner Grocer');
  });

  test("a sign-in code is branded as a member's only store", async () => {
    const { customer } = await openShop(site);

    expect((await getCodeMail(customer.email)).from.name).toBe('Corner Grocer');
  });

  test("a sign-in code for a person with no store has the operator's sender name", async () => {
    expect((await getCodeMail(newEmail())).from.name).toBe('Grocer');
  });

  test('a reply to a sign-in code does not go to the store', async () => {
    const { owner, store } = await openShop(site);
    await owner.call(api.stores.update, { contactEmail: 'hello@corner.example' });

    const mail = await getCodeMail(newEmail(), store.code);

    expect(JSON.stringify(mail)).not.toContain('hello@corner.example');
  });
});

describe("users' text", () => {
  test('markup in a store name is escaped in the HTML and unchanged in the text', async () => {
    const mail = await getInvitationMail({ name: 'Fish & <b>"Chips"</b>' });

    expect(mail.html).toContain('Fish &amp; &lt;b&gt;&quot;Chips&quot;&lt;/b&gt;');
    expect(mail.html).not.toContain('<b>');
    expect(mail.text).toContain('Fish & <b>"Chips"</b>');
  });

  test('a line break in a store name adds no header', async () => {
    const mail = await getInvitationMail({ name: 'Deli\r\nReply-To: other@mail.example' });

    expect(mail).toMatchObject({
      subject: 'Join the team at Deli Reply-To: other@mail.example',
      replyTo: undefined,
    });
  });

  test('an address in a store name does not become the sender', async () => {
    const name = 'Deli" <other@mail.example>, "Co';

    expect((await getInvitationMail({ name })).from).toEqual({ name, address: 'shop@grocer.example' });
  });
});

describe('the queue', () => {
  async function inviteWithFailure(responseCode: number) {
    const { owner } = await openShop(site);
    const email = newEmail();
    site.mailbox.failOnce(email, responseCode);
    await owner.call(api.team.invite, { email, role: 'rider' });
    const listJobs = () => query(`select state, retry_count from pgboss.job where data->>'to' = $1`, email);
    return { email, listJobs };
  }

  test('a temporary failure is retried, and the mail arrives once', async () => {
    const { email, listJobs } = await inviteWithFailure(451);

    await expect.poll(listJobs).toEqual([{ state: 'completed', retry_count: 1 }]);
    expect(await listMailTo(email)).toHaveLength(1);
  });

  test('a permanently rejected recipient is not retried', async () => {
    const { email, listJobs } = await inviteWithFailure(550);

    await expect.poll(listJobs).toEqual([{ state: 'completed', retry_count: 0 }]);
    expect(await listMailTo(email)).toEqual([]);
  });
});

describe('the SMTP adapter', () => {
  const mail = { to: 'reader@mail.example', subject: 'Hello', text: 'Hello', html: '<p>Hello</p>' };

  async function connectMailer(host = '127.0.0.1') {
    const mailbox = await openMailbox();
    const mailer = createSmtpMailer(mailbox.smtpUrl.replace('127.0.0.1', host), 'shop@grocer.example');
    onTestFinished(() => {
      mailer.close();
      return mailbox.close();
    });
    return { mailbox, mailer };
  }

  test('requires TLS from a host that is not in its loopback list', async () => {
    // The IPv4-mapped address reaches the same mailbox, which offers no STARTTLS.
    const { mailbox, mailer } = await connectMailer('[::ffff:127.0.0.1]');

    await expect(mailer.send(mail)).rejects.toMatchObject({ code: 'ETLS' });
    expect(mailbox.received).toEqual([]);
  });

  test('sends 20 mails over at most 5 connections', async () => {
    const { mailbox, mailer } = await connectMailer();

    await Promise.all(Array.from({ length: 20 }, () => mailer.send(mail)));

    expect(mailbox.received).toHaveLength(20);
    expect(new Set(mailbox.received.map(({ connectionId }) => connectionId)).size).toBeLessThanOrEqual(5);
  });

  test("leaves the recipient's address out of its error", async () => {
    const { mailbox, mailer } = await connectMailer();
    mailbox.failOnce(mail.to, 451);

    await expect(mailer.send(mail)).rejects.toThrow(
      /^The SMTP server deferred the recipient with response code 451$/,
    );
  });
});
