import { datadogSettings } from '@grocer/core/monitoring/api';
import { z } from 'zod';

const required = z.string('is not set').min(1, 'is not set');
const httpUrl = z.url({ protocol: /^https?$/, error: 'must start with http:// or https://' });

const environment = z
  .object({
    DATABASE_URL: required,
    SECRET: required.min(32, 'needs at least 32 characters'),
    PUBLIC_URL: required.pipe(z.url('is not a web address')),
    SMTP_URL: required.pipe(z.url({ protocol: /^smtps?$/, error: 'must start with smtp:// or smtps://' })),
    MAIL_FROM: required,
    OSRM_URL: httpUrl.optional(),
    PHOTON_URL: httpUrl.optional(),
    MAP_STYLE_URL: httpUrl.optional(),
    MAP_DARK_STYLE_URL: httpUrl.optional(),
    VAPID_PRIVATE_KEY: z
      .string()
      .regex(/^[\w-]{43}$/, 'must be the private key from `npx web-push generate-vapid-keys`')
      .optional(),
    DATADOG_CLIENT_TOKEN: datadogSettings.shape.clientToken.optional(),
    DATADOG_APPLICATION_ID: required.optional(),
    DATADOG_SITE: datadogSettings.shape.site.default('datadoghq.com'),
    DATADOG_ENV: required.default('production'),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().default(3000),
    PROXY_HOPS: z.coerce.number().int().min(0).default(1),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error']).default('info'),
  })
  .refine((env) => Boolean(env.DATADOG_CLIENT_TOKEN) === Boolean(env.DATADOG_APPLICATION_ID), {
    path: ['DATADOG_CLIENT_TOKEN'],
    error: 'and DATADOG_APPLICATION_ID must be set together',
  });

/** Ends the process, naming each setting that is missing or wrong. */
export function readEnvironment(): z.output<typeof environment> {
  const { data, error } = environment.safeParse(process.env);
  if (data) return data;
  for (const { path, message } of error.issues) console.error(`${path.join('.')} ${message}.`);
  return process.exit(1);
}
