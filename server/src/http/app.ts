import { API_BASE } from '@grocer/core/endpoint';
import { Refusal } from '@grocer/core/refusal';
import type { HttpBindings } from '@hono/node-server';
import { sql } from 'drizzle-orm';
import { Hono } from 'hono';
import type { Services } from '../context';
import { answerError } from './answer-error';
import { handlerFor } from './handler';
import type { Route } from './route';

export type HttpApp = Hono<{ Bindings: HttpBindings }>;

export function createHttpApp(services: Services, routes: Route[]): HttpApp {
  const app: HttpApp = new Hono();
  for (const route of routes) {
    app.on(route.endpoint.method, API_BASE + route.endpoint.path, handlerFor(route, services));
  }
  app.get('/healthz', async (c) => {
    await services.db.execute(sql`select 1`);
    return c.text('ok');
  });
  app.notFound((c) =>
    answerError(new Refusal('not_found', 'There is nothing at this address.'), c, services.log),
  );
  app.onError((error, c) => answerError(error, c, services.log));
  return app;
}
