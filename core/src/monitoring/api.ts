import { z } from 'zod';
import { endpoint, nothing } from '../endpoint';

/** The browser SDK names a site by its domain, and the React Native SDK by its region. */
export const DATADOG_REGION_BY_SITE = {
  'datadoghq.com': 'US1',
  'us3.datadoghq.com': 'US3',
  'us5.datadoghq.com': 'US5',
  'datadoghq.eu': 'EU1',
  'ap1.datadoghq.com': 'AP1',
  'ap2.datadoghq.com': 'AP2',
} as const;

export const datadogSettings = z.object({
  /** A client token can only submit events, and Datadog intends it to be public. */
  clientToken: z
    .string()
    .startsWith('pub', 'must be a client token, which starts with "pub", not an API key'),
  applicationId: z.string(),
  site: z.enum(
    Object.keys(DATADOG_REGION_BY_SITE) as (keyof typeof DATADOG_REGION_BY_SITE)[],
    'is not a Datadog site',
  ),
  env: z.string(),
});
export type DatadogSettings = z.output<typeof datadogSettings>;

export const monitoringApi = {
  getSettings: endpoint({
    summary: "Get the app's Datadog settings, which are null while monitoring is off",
    method: 'GET',
    path: '/monitoring',
    access: 'public',
    input: nothing,
    output: z.object({ datadog: datadogSettings.nullable() }),
  }),
};
