import { API_BASE, download } from '@grocer/core/endpoint';
import { Refusal } from '@grocer/core/refusal';
import type { HttpBindings } from '@hono/node-server';
import { once } from 'es-toolkit';
import { Hono } from 'hono';
import { compress } from 'hono/compress';
import type { Services } from '../context';
import { createOpenApiDocument } from '../openapi/create-document';
import { createErrorResponse } from './error-response';
import { createHandler } from './handler';
import { createHealthRoutes } from './health';
import type { Route } from './route';

export type HttpApp = Hono<{ Bindings: HttpBindings }>;

const getOpenApiJson = once(() => JSON.stringify(createOpenApiDocument()));

export function createHttpApp(services: Services, routes: Route[]): HttpApp {
  const app: HttpApp = new Hono();
  for (const route of routes) {
    const { method, path, output } = route.endpoint;
    if (output === download) app.on(method, API_BASE + path, compress());
    app.on(method, API_BASE + path, createHandler(route, services));
  }
  app.get(`${API_BASE}/openapi.json`, compress(), (c) =>
    c.body(getOpenApiJson(), 200, { 'Content-Type': 'application/json' }),
  );
  app.route('/', createHealthRoutes(services));
  app.notFound((c) =>
    createErrorResponse(c, new Refusal('not_found', 'There is nothing at this address.'), services.log),
  );
  app.onError((error, c) => createErrorResponse(c, error, services.log));
  return app;
}
