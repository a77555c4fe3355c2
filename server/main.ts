import { createServer as createHttpServer } from 'node:http';
import { getRequestListener } from '@hono/node-server';
import { createOsrmRouter } from './adapters/osrm-router';
import { createPhotonGeocoder } from './adapters/photon-geocoder';
import { createSmtpMailer } from './adapters/smtp-mailer';
import { createWebPushSender } from './adapters/web-push-sender';
import { createWorkerRouteSolver } from './adapters/worker-route-solver';
import { readEnvironment } from './read-environment';
import { createServer } from './src/create-server';
import { listen } from './src/http/listen';
import { createLog } from './src/log';

const env = readEnvironment();
const log = createLog(env.LOG_LEVEL);
const server = await createServer(
  {
    log,
    routeSolver: createWorkerRouteSolver(new URL('route-worker.js', import.meta.url)),
    clock: { now: () => new Date() },
    mailer: createSmtpMailer(env.SMTP_URL, env.MAIL_FROM),
    pushSender: env.VAPID_PRIVATE_KEY
      ? createWebPushSender({ subject: env.PUBLIC_URL, privateKey: env.VAPID_PRIVATE_KEY })
      : undefined,
    geocoder: env.PHOTON_URL ? createPhotonGeocoder(env.PHOTON_URL) : undefined,
    roadRouter: env.OSRM_URL ? createOsrmRouter(env.OSRM_URL) : undefined,
  },
  {
    databaseUrl: env.DATABASE_URL,
    secret: env.SECRET,
    publicUrl: env.PUBLIC_URL,
    proxyHops: env.PROXY_HOPS,
    datadog:
      env.DATADOG_CLIENT_TOKEN && env.DATADOG_APPLICATION_ID
        ? {
            clientToken: env.DATADOG_CLIENT_TOKEN,
            applicationId: env.DATADOG_APPLICATION_ID,
            site: env.DATADOG_SITE,
            env: env.DATADOG_ENV,
          }
        : undefined,
    mapStyleUrls: {
      light: env.MAP_STYLE_URL ?? 'https://tiles.openfreemap.org/styles/positron',
      dark: env.MAP_DARK_STYLE_URL ?? env.MAP_STYLE_URL ?? 'https://tiles.openfreemap.org/styles/dark',
    },
  },
);

const answer = getRequestListener(server.app.fetch);
const http = createHttpServer((request, response) => void answer(request, response)).on(
  'upgrade',
  server.upgrade,
);
log.info({ port: await listen(http, env.PORT, env.HOST) }, 'Listening');
