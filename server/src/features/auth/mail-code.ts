import { CODE_LENGTH, CODE_LIFE_MINUTES, LONG_CODE_LENGTH } from '@grocer/core/auth/api';
import { and, eq, gt } from 'drizzle-orm';
import type { Db } from '../../db/connect';
import { signInChallenges, users } from '../../db/tables/auth';
import { type StoreRow, stores } from '../../db/tables/stores';
import { memberships } from '../../db/tables/team';
import type { Job } from '../../jobs/job';
import { composeMail, getMailBrand } from '../../mail/compose-mail';
import type { MailContent } from '../../mail/mail-content';
import { MAIL_CONCURRENCY, sendMail } from '../../mail/send-mail';
import { findStoreByCode } from '../stores/load-store';
import { generateCode, hashCode } from './codes';

/** Generates the code when it is sent, so that the queue never holds it unhashed. */
export const mailCode: Job<{ challengeId: string; storeCode: string | undefined; isLong: boolean }> = {
  name: 'mail-code',
  concurrency: MAIL_CONCURRENCY,
  async run(services, { challengeId, storeCode, isLong }) {
    const { db, clock, settings } = services;
    const code = generateCode(isLong ? LONG_CODE_LENGTH : CODE_LENGTH);
    const [challenge] = await db
      .update(signInChallenges)
      .set({ codeHash: hashCode(settings.secret, challengeId, code) })
      .where(and(eq(signInChallenges.id, challengeId), gt(signInChallenges.expiresAt, clock.now())))
      .returning();
    if (!challenge) return;

    const store = await findBrandingStore(db, challenge.email, storeCode);
    // The contact details are left out, because a reply would disclose the code to the store.
    const brand = store && { ...getMailBrand(store, settings), contactEmail: '', contactPhone: '' };
    await sendMail.run(services, composeMail(challenge.email, getCodeContent(code), brand));
  },
};

/** The store with `storeCode` if given, and otherwise the only store that `email` is a member of. */
async function findBrandingStore(
  db: Db,
  email: string,
  storeCode: string | undefined,
): Promise<StoreRow | undefined> {
  if (storeCode) return findStoreByCode(db, storeCode);
  const rows = await db
    .select({ store: stores })
    .from(users)
    .innerJoin(memberships, and(eq(memberships.userId, users.id), memberships.active))
    .innerJoin(stores, eq(stores.id, memberships.storeId))
    .where(eq(users.email, email))
    .limit(2);
  return rows.length === 1 ? rows[0]?.store : undefined;
}

function getCodeContent(code: string): MailContent {
  return {
    subject: `${code} is your sign-in code`,
    heading: 'Your sign-in code',
    blocks: [
      { type: 'code', code },
      {
        type: 'paragraph',
        text: `It works once, for ${CODE_LIFE_MINUTES} minutes. Keep it to yourself: no shop will ever ask you for it.`,
      },
      { type: 'paragraph', text: "If you didn't ask for it, you can ignore this email." },
    ],
  };
}
