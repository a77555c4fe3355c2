import { fileURLToPath } from 'node:url';
import closeWithGrace from 'close-with-grace';
import { createHttpImageFetcher } from './adapters/http-image-fetcher';
import { createOsrmRouter } from './adapters/osrm-router';
import { createPhotonGeocoder } from './adapters/photon-geocoder';
import { createPrometheusMetrics } from './adapters/prometheus-metrics';
import { createSmtpMailer } from './adapters/smtp-mailer';
import { createStripeGateway } from './adapters/stripe/stripe-gateway';
import { createWebPushSender } from './adapters/web-push-sender';
import { createWorkerCatalogParser } from './adapters/worker-catalog-parser';
import { createWorkerRouteSolver } from './adapters/worker-route-solver';
import { getSettings } from './get-settings';
import { readEnvironment } from './read-environment';
import { createServer } from './src/create-server';
import { createHttpServer, drainHttpServer } from './src/http/http-server';
import { listen } from './src/http/listen';
import { createWebApp } from './src/http/web-app';
import { createLog } from './src/log';
import type { Ports } from './src/ports';

const SHUTDOWN_TIMEOUT_MS = 25_000;

const env = readEnvironment();
const settings = getSettings(env);
const log = createLog(env.LOG_LEVEL);
const metrics = env.METRICS_PORT === undefined ? undefined : createPrometheusMetrics();

const ports: Ports = {
  log,
  metrics,
  catalogParser: createWorkerCatalogParser(new URL('catalog-worker.js', import.meta.url)),
  imageFetcher: createHttpImageFetcher(),
  routeSolver: createWorkerRouteSolver(new URL('route-worker.js', import.meta.url)),
  clock: { now: () => new Date() },
  mailer: createSmtpMailer(env.SMTP_URL, env.MAIL_FROM),
  paymentGateway: createStripeGateway(env.STRIPE_API_URL),
  pushSender: env.VAPID_PRIVATE_KEY
    ? createWebPushSender({ subject: env.PUBLIC_URL, privateKey: env.VAPID_PRIVATE_KEY })
    : undefined,
  geocoder: env.PHOTON_URL ? createPhotonGeocoder(env.PHOTON_URL) : undefined,
  roadRouter: env.OSRM_URL ? createOsrmRouter(env.OSRM_URL) : undefined,
};

const server = await createServer(ports, settings).catch((err: unknown) => {
  log.fatal({ err }, 'Could not connect to or migrate the database at DATABASE_URL');
  return process.exit(1);
});
const webApp = createWebApp(fileURLToPath(new URL('web', import.meta.url)), {
  publicUrl: settings.publicUrl,
  mapUrls: [settings.mapStyleUrls.light, settings.mapStyleUrls.dark, ...env.MAP_TILE_ORIGINS],
  datadogSite: settings.datadog?.site,
});
const http = createHttpServer(server, webApp);

closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: log }, async ({ err, signal }) => {
  if (err) log.fatal({ err }, 'Shutting down after an uncaught error');
  else log.info({ signal }, 'Shutting down');
  await Promise.all([drainHttpServer(http), server.closeSockets()]);
  await server.close();
});

if (metrics && env.METRICS_PORT !== undefined) {
  const metricsServer = metrics.createHttpServer(server.services.db.$client);
  log.info({ port: await listen(metricsServer, env.METRICS_PORT, env.METRICS_HOST) }, 'Serving metrics');
}
if (env.STORE_CREATORS.length === 0) log.warn('STORE_CREATORS is not set, so no user can create a store');
log.info({ port: await listen(http, env.PORT, env.HOST) }, 'Listening');
