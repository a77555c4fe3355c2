import { type Page, wholeList } from '@grocer/core/page';
import type { Invitation } from '@grocer/core/team/api';
import { eq } from 'drizzle-orm';
import type { MemberContext } from '../../context';
import { invitations } from '../../db/tables/team';

/** Includes expired invitations, so that the owner can resend them. */
export async function listInvitations({ db, store }: MemberContext): Promise<Page<Invitation>> {
  const rows = await db
    .select()
    .from(invitations)
    .where(eq(invitations.storeId, store.id))
    .orderBy(invitations.email);
  return wholeList(rows.map(presentInvitation));
}

export function presentInvitation(row: typeof invitations.$inferSelect): Invitation {
  return { ...row, expiresAt: row.expiresAt.toISOString() };
}
