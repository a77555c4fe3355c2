import { createServer as createHttpServer, type RequestListener, type Server as HttpServer } from 'node:http';
import { createSmtpMailer } from '@grocer/server/adapters/smtp-mailer';
import { createWorkerCatalogParser } from '@grocer/server/adapters/worker-catalog-parser';
import { createWorkerRouteSolver } from '@grocer/server/adapters/worker-route-solver';
import { createServer, type Server } from '@grocer/server/create-server';
import { requestChargeSync } from '@grocer/server/features/cards/request-sync';
import { KEEP_ALIVE_TIMEOUT_MS } from '@grocer/server/http/http-server';
import { listen } from '@grocer/server/http/listen';
import { createLog } from '@grocer/server/log';
import type { PaymentGateway } from '@grocer/server/payment-gateway';
import type { PushSender } from '@grocer/server/ports';
import { getRequestListener } from '@hono/node-server';
import { type FakeGateway, openFakeGateway } from './fake-gateway/fake-gateway';
import { createPaymentPageRoutes } from './fake-gateway/payment-page';
import { instantSignIn } from './instant-sign-in';
import { localGeocoder } from './local-geocoder';
import { createMapStyleRoutes } from './local-map-styles';
import { type Mailbox, openMailbox } from './mailbox';
import { type MovableClock, movableClock } from './movable-clock';
import { offlineImageFetcher } from './offline-image-fetcher';

export interface SiteOptions {
  databaseUrl: string;
  port?: number;
  /** Defaults to the fake gateway. */
  paymentGateway?: PaymentGateway;
  pushSender?: PushSender;
  /** Makes the listener for every request that is not the server's: the web app. */
  web?: (http: HttpServer) => RequestListener | Promise<RequestListener>;
}

/** The product's server on loopback, with stand-ins for everything outside it. */
export interface Site {
  url: string;
  server: Server;
  clock: MovableClock;
  mailbox: Mailbox;
  gateway: FakeGateway;
  close: () => Promise<void>;
}

const CATALOG_WORKER_URL = new URL('../../server/catalog-worker.ts', import.meta.url);
const ROUTE_WORKER_URL = new URL('../../server/route-worker.ts', import.meta.url);
const SERVER_PATHS = /^\/(api\/|dev\/|healthz$)/;

export async function startSite({
  databaseUrl,
  port = 0,
  paymentGateway,
  pushSender,
  web,
}: SiteOptions): Promise<Site> {
  const http = createHttpServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, (_request, response) =>
    response.writeHead(503).end('Starting'),
  );
  const url = `http://127.0.0.1:${await listen(http, port, '127.0.0.1')}`;
  const clock = movableClock();
  const mailbox = await openMailbox();
  const gateway = await openFakeGateway({
    databaseUrl,
    clock,
    pageUrl: `${url}/dev/gateway`,
    onNotification: (chargeKey): Promise<void> => requestChargeSync(server.services, chargeKey),
  });

  const server = await createServer(
    {
      clock,
      geocoder: localGeocoder,
      catalogParser: createWorkerCatalogParser(CATALOG_WORKER_URL, {
        execArgv: ['--import', 'tsx'],
        idleTimeout: 10_000,
      }),
      imageFetcher: offlineImageFetcher,
      routeSolver: createWorkerRouteSolver(ROUTE_WORKER_URL, ['--import', 'tsx']),
      log: createLog('warn'),
      paymentGateway: paymentGateway ?? gateway.port,
      pushSender,
      mailer: createSmtpMailer(mailbox.smtpUrl, 'Grocer <shop@grocer.example>'),
    },
    {
      databaseUrl,
      publicUrl: url,
      secret: 'known to all, and so only for loopback',
      proxyHops: 0,
      storeCreators: 'anyone',
      imageQuotaGb: 200,
      mapStyleUrls: { light: `${url}/dev/map-styles/light`, dark: `${url}/dev/map-styles/dark` },
    },
  );
  server.app.route('/dev/sign-in', instantSignIn(server.services));
  server.app.route('/dev/mail', mailbox.page);
  server.app.route('/dev/gateway', createPaymentPageRoutes(gateway));
  server.app.route('/dev/map-styles', createMapStyleRoutes());

  const answerApi = getRequestListener(server.app.fetch);
  const answerWeb = await web?.(http);
  http.removeAllListeners('request').on('request', (request, response) => {
    if (answerWeb && !SERVER_PATHS.test(request.url ?? '')) answerWeb(request, response);
    else void answerApi(request, response);
  });
  http.on('upgrade', (request, connection, head) => {
    if (SERVER_PATHS.test(request.url ?? '')) server.upgrade(request, connection, head);
  });

  async function close(): Promise<void> {
    http.close().closeAllConnections();
    await server.close();
    await Promise.all([mailbox.close(), gateway.close()]);
  }
  return { url, server, clock, mailbox, gateway, close };
}
