import { API_BASE, download } from '@grocer/core/endpoint';
import { Refusal } from '@grocer/core/refusal';
import type { HttpBindings } from '@hono/node-server';
import { once } from 'es-toolkit';
import { Hono } from 'hono';
import { compress } from 'hono/compress';
import { readClientAddress } from '../access/client-address';
import { runRequest } from '../access/concurrency-limit';
import type { Services } from '../context';
import type { Feature } from '../feature';
import { createOpenApiDocument } from '../openapi/create-document';
import { createErrorResponse } from './error-response';
import { createHandler } from './handler';
import { createHealthRoutes } from './health';

export type HttpApp = Hono<{ Bindings: HttpBindings }>;

const getOpenApiJson = once(() => JSON.stringify(createOpenApiDocument()));

export function createHttpApp(services: Services, features: Feature[]): HttpApp {
  const app: HttpApp = new Hono();
  for (const route of features.flatMap((feature) => feature.routes)) {
    const { method, path, output } = route.endpoint;
    if (output === download) app.on(method, API_BASE + path, compress());
    app.on(method, API_BASE + path, createHandler(route, services));
  }
  app.get(`${API_BASE}/openapi.json`, compress(), (c) =>
    c.body(getOpenApiJson(), 200, { 'Content-Type': 'application/json' }),
  );

  // These routes query the database, but have no endpoint declaration, so `createHandler` does not limit them.
  const webhooks = features.flatMap((feature) => feature.createWebhookRoutes?.(services) ?? []);
  const webhookPaths = webhooks.flatMap(({ routes }) => routes.map(({ path }) => API_BASE + path));
  for (const path of new Set(['/healthz', ...webhookPaths])) {
    app.use(path, (c, next) =>
      runRequest(readClientAddress(c.env.incoming, services.settings.proxyHops), next),
    );
  }
  app.route('/', createHealthRoutes(services));
  for (const webhook of webhooks) app.route(API_BASE, webhook);

  app.notFound((c) =>
    createErrorResponse(c, new Refusal('not_found', 'There is nothing at this address.'), services.log),
  );
  app.onError((error, c) => createErrorResponse(c, error, services.log));
  return app;
}
