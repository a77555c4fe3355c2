import { hash, randomBytes } from 'node:crypto';
import { Refusal } from '@grocer/core/refusal';
import { and, eq } from 'drizzle-orm';
import type { Services } from '../context';
import { type TillKeyRow, tillKeys } from '../db/tables/tills';

export function generateTillSecret(): string {
  return `till_${randomBytes(20).toString('hex')}`;
}

/** A fast, unsalted hash is sufficient, because a secret has 160 random bits. */
export function hashTillSecret(secret: string): string {
  return hash('sha256', secret);
}

/** Returns the store's key that has this `secret`, and records its use. */
export async function authenticateTill(
  { db, clock }: Services,
  storeId: string,
  secret: string,
): Promise<TillKeyRow> {
  const [tillKey] = await db
    .update(tillKeys)
    .set({ lastUsedAt: clock.now() })
    .where(and(eq(tillKeys.storeId, storeId), eq(tillKeys.secretHash, hashTillSecret(secret))))
    .returning();
  if (!tillKey) throw new Refusal('wrong_credentials', 'This till key is not valid, or has been revoked.');
  return tillKey;
}
