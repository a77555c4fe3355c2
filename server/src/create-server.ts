import { createSessionTokens } from './access/session-tokens';
import type { Services } from './context';
import { connect } from './db/connect';
import { forgetOldAnswers } from './db/idempotency';
import { migrateUnderLock } from './db/migrate';
import { analyzeGrownTables } from './db/planner-statistics';
import { features } from './features';
import { createHttpApp, type HttpApp } from './http/app';
import { openJobQueue } from './jobs/queue';
import { repeat } from './jobs/repeat';
import { startSweeps } from './jobs/sweeps';
import { forgetOldEvents } from './live/outbox';
import { createLiveSockets, type UpgradeListener } from './live/sockets';
import { sendMail } from './mail/send-mail';
import type { Ports } from './ports';
import type { Settings } from './settings';

export interface Server {
  /** The API and the health check. An entry may add routes of its own before it listens. */
  app: HttpApp;
  services: Services;
  /** For the HTTP server's `upgrade` event. */
  upgrade: UpgradeListener;
  /** Runs the sweeps and every waiting job now, instead of at their next turn. */
  catchUp: () => Promise<void>;
  /** Disconnects the WebSockets, which would otherwise keep a draining HTTP server open. */
  closeSockets: () => Promise<void>;
  close: () => Promise<void>;
}

const STATISTICS_CHECK_INTERVAL_MS = 1000;

export async function createServer(ports: Ports, settings: Settings): Promise<Server> {
  await migrateUnderLock(settings.databaseUrl);
  const db = connect(settings.databaseUrl, ports.log);
  const jobs = await openJobQueue(settings.databaseUrl, ports.log);
  const services: Services = { ...ports, db, jobs, settings, tokens: createSessionTokens(settings.secret) };

  await jobs.work(services, [sendMail, ...features.flatMap((feature) => feature.jobs ?? [])]);
  const sweeps = startSweeps(services, [
    forgetOldAnswers,
    forgetOldEvents,
    ...features.flatMap((feature) => feature.sweeps ?? []),
  ]);
  const statistics = repeat(
    () => analyzeGrownTables(db),
    STATISTICS_CHECK_INTERVAL_MS,
    (err) => ports.log.warn({ err }, 'Could not analyze a table'),
  );
  const sockets = createLiveSockets(services);

  return {
    app: createHttpApp(services, features),
    services,
    upgrade: sockets.upgrade,
    async catchUp() {
      await sweeps.runNow();
      await jobs.drain();
    },
    closeSockets: sockets.close,
    async close() {
      await Promise.all([sockets.close(), sweeps.stop(), statistics.stop()]);
      await jobs.stop();
      ports.mailer.close();
      await db.$client.end();
    },
  };
}
