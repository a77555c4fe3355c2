import type { LiveMessage, Topic } from '@grocer/core/live/messages';
import { MEMBERS } from '@grocer/core/team/roles';
import type { Tx } from '../db/transact';
import type { Audience } from './audience';
import type { Disconnection } from './outbox';

/** Sends messages to the audience's open sockets, on every server, if the transaction commits. */
export function publish(tx: Tx, audience: Audience, messages: LiveMessage | LiveMessage[]): void {
  tx.outbox.push({ audience, messages: [messages].flat() });
}

/** Tells everyone in a store to fetch something again. */
export function announceChange(tx: Tx, storeId: string, topic: Topic): void {
  publish(tx, { storeId, roles: MEMBERS }, { type: 'changed', topic });
}

/** Closes a person's sockets once their session, membership or role has changed. */
export function disconnect(tx: Tx, whose: Disconnection): void {
  tx.outbox.push({ disconnect: whose });
}
