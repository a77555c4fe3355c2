import type { MapStyleUrls } from '@grocer/core/addresses/api';
import type { DatadogSettings } from '@grocer/core/monitoring/api';

export interface Settings {
  databaseUrl: string;
  /** Signs session tokens and keys the hashes of sign-in codes. */
  secret: string;
  /** Where people open the app, for links in mail. */
  publicUrl: string;
  /** How many proxies stand in front, each adding to `X-Forwarded-For`. */
  proxyHops: number;
  /** Who may create a store: any signed-in user, or the users with these lowercase email addresses. */
  storeCreators: 'anyone' | string[];
  /** The most that one store's images may occupy, in gigabytes. */
  imageQuotaGb: number;
  mapStyleUrls: MapStyleUrls;
  /** Passed to the phone and web apps. Monitoring is off without it. */
  datadog?: DatadogSettings;
}
