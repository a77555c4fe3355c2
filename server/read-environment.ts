import { datadogSettings } from '@grocer/core/monitoring/api';
import { z } from 'zod';

const required = z.string('is not set');
const httpUrl = z.url({ protocol: /^https?$/, error: 'must start with http:// or https://' });
const port = z.coerce.number('must be a port number').int().min(0).max(65_535);
const commaSeparated = z.string().transform((list) => list.split(/[\s,]+/).filter(Boolean));

// Browsers allow the camera, location and service workers only in a secure context.
const SECURE_CONTEXT = /^(https:|http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$)/;

const secureOrigin = required
  .pipe(httpUrl)
  .transform((url) => new URL(url))
  .refine((url) => url.href === `${url.origin}/`, 'must have no path')
  .refine((url) => SECURE_CONTEXT.test(url.origin), 'must start with https:// unless its host is localhost')
  .transform((url) => url.origin);

const creatorEmail = z.email('must be "anyone", or email addresses separated by commas').toLowerCase();
const storeCreators = z.union([z.literal('anyone'), commaSeparated.pipe(z.array(creatorEmail))]);

const environmentSchema = z
  .object({
    DATABASE_URL: required.regex(/^postgres(ql)?:\/\//, 'must start with postgresql://'),
    SECRET: required.min(32, 'needs at least 32 characters'),
    PUBLIC_URL: secureOrigin,
    SMTP_URL: required.pipe(z.url({ protocol: /^smtps?$/, error: 'must start with smtp:// or smtps://' })),
    MAIL_FROM: required.includes('@', 'must contain an email address'),
    STORE_CREATORS: storeCreators.default([]),
    IMAGE_QUOTA_GB: z.coerce.number('must be a positive number').positive().default(200),
    STRIPE_API_URL: secureOrigin.optional(),
    OSRM_URL: httpUrl.optional(),
    PHOTON_URL: httpUrl.optional(),
    MAP_STYLE_URL: httpUrl.optional(),
    MAP_DARK_STYLE_URL: httpUrl.optional(),
    MAP_TILE_ORIGINS: commaSeparated.pipe(z.array(httpUrl)).default([]),
    VAPID_PRIVATE_KEY: z
      .string()
      .regex(/^[\w-]{43}$/, 'must be the private key from `npx web-push generate-vapid-keys`')
      .optional(),
    DATADOG_CLIENT_TOKEN: datadogSettings.shape.clientToken.optional(),
    DATADOG_APPLICATION_ID: z.string().optional(),
    DATADOG_SITE: datadogSettings.shape.site.default('datadoghq.com'),
    DATADOG_ENV: z.string().default('production'),
    HOST: z.string().default('127.0.0.1'),
    PORT: port.default(3000),
    PROXY_HOPS: z.coerce.number('must be 0 or a positive integer').int().min(0).default(1),
    METRICS_HOST: z.string().default('127.0.0.1'),
    METRICS_PORT: port.optional(),
    LOG_LEVEL: z
      .enum(['debug', 'info', 'warn', 'error'], 'must be debug, info, warn or error')
      .default('info'),
  })
  .refine((env) => Boolean(env.DATADOG_CLIENT_TOKEN) === Boolean(env.DATADOG_APPLICATION_ID), {
    path: ['DATADOG_CLIENT_TOKEN'],
    error: 'and DATADOG_APPLICATION_ID must be set together',
  });

export type Environment = z.output<typeof environmentSchema>;

export const SETTING_NAMES = Object.keys(environmentSchema.shape);

/** Treats an empty variable as unset. If any is missing or invalid, prints its name and exits with code 1. */
export function readEnvironment(): Environment {
  const variables = Object.fromEntries(SETTING_NAMES.map((name) => [name, process.env[name] || undefined]));
  const { data, error } = environmentSchema.safeParse(variables);
  if (data) return data;
  for (const { path, message } of error.issues) console.error(`${String(path[0])} ${message}.`);
  return process.exit(1);
}
