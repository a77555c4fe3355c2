import { createServer, type Server as HttpServer } from 'node:http';
import { getRequestListener } from '@hono/node-server';
import { Hono } from 'hono';
import type { Pool } from 'pg';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Metrics } from '../src/ports';

interface PrometheusMetrics extends Metrics {
  /** Serves `/metrics`. It is a separate server so that the public proxy never exposes it. */
  createHttpServer: (pool: Pool) => HttpServer;
}

export function createPrometheusMetrics(): PrometheusMetrics {
  const registry = new Registry();
  const requestDuration = new Histogram({
    name: 'grocer_http_request_duration_seconds',
    help: 'Duration of API requests',
    labelNames: ['route', 'status'],
    registers: [registry],
  });

  return {
    observeRequest: ({ route, status, durationMs }) =>
      requestDuration.observe({ route, status }, durationMs / 1000),
    createHttpServer(pool) {
      collectDefaultMetrics({ register: registry });
      registry.registerMetric(createPoolGauge(pool));
      const app = new Hono().get('/metrics', async (c) =>
        c.body(await registry.metrics(), 200, { 'Content-Type': registry.contentType }),
      );
      const listener = getRequestListener(app.fetch);
      return createServer((request, response) => void listener(request, response));
    },
  };
}

function createPoolGauge(pool: Pool): Gauge {
  return new Gauge({
    name: 'grocer_database_pool_clients',
    help: 'Pool connections that are busy or idle, and callers waiting for one',
    labelNames: ['state'],
    registers: [],
    collect() {
      this.set({ state: 'busy' }, pool.totalCount - pool.idleCount);
      this.set({ state: 'idle' }, pool.idleCount);
      this.set({ state: 'waiting' }, pool.waitingCount);
    },
  });
}
