import type { Services } from '../context';
import { repeat } from '../jobs/repeat';
import { deliverEvents, type Listener } from './listeners';
import { readOutbox } from './outbox';

export interface Relay {
  /** Resolves once every later commit is certain to reach the listener. */
  add: (listener: Listener) => Promise<void>;
  stop: () => Promise<void>;
}

// Polling keeps NOTIFY's cluster-wide lock out of checkout, and batches events when the shop is busy.
const POLL_MS = 50;

/** Carries committed events, whichever server wrote them, to this server's sockets. */
export function startRelay({ db, log }: Services): Relay {
  const listeners = new Set<Listener>();
  let since: string | null = null;

  async function relay(): Promise<void> {
    if (listeners.size === 0) {
      since = null;
      return;
    }
    const { snapshot, events } = await readOutbox(db, since);
    since = snapshot;
    if (events.length > 0) deliverEvents(listeners, events);
  }

  const polling = repeat(relay, POLL_MS, (err) => {
    log.warn({ err }, 'Could not read live events');
    // Clients must not go on believing that they are up to date.
    for (const { socket } of listeners) socket.terminate();
  });

  return {
    async add(listener) {
      listeners.add(listener);
      listener.socket.once('close', () => listeners.delete(listener));
      if (since === null) await polling.runNow();
    },
    stop: polling.stop,
  };
}
