import type { Clock } from '@grocer/core/clock';
import { type AuditEvent, auditEvents } from '../../db/tables/audit';
import type { Tx } from '../../db/transact';

/** A `MemberContext` satisfies this. */
interface AuditActor {
  store: { id: string };
  userId: string;
  clock: Clock;
}

export async function recordAuditEvent(
  tx: Tx,
  { store, userId, clock }: AuditActor,
  event: AuditEvent,
): Promise<void> {
  await tx.insert(auditEvents).values({ storeId: store.id, event, userId, at: clock.now() });
}
