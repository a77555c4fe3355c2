import type { Environment } from './read-environment';
import type { Settings } from './src/settings';

export function getSettings(env: Environment): Settings {
  return {
    databaseUrl: env.DATABASE_URL,
    secret: env.SECRET,
    publicUrl: env.PUBLIC_URL,
    proxyHops: env.PROXY_HOPS,
    storeCreators: env.STORE_CREATORS,
    imageQuotaGb: env.IMAGE_QUOTA_GB,
    datadog:
      env.DATADOG_CLIENT_TOKEN && env.DATADOG_APPLICATION_ID
        ? {
            clientToken: env.DATADOG_CLIENT_TOKEN,
            applicationId: env.DATADOG_APPLICATION_ID,
            site: env.DATADOG_SITE,
            env: env.DATADOG_ENV,
          }
        : undefined,
    mapStyleUrls: {
      light: env.MAP_STYLE_URL ?? 'https://tiles.openfreemap.org/styles/positron',
      dark: env.MAP_DARK_STYLE_URL ?? env.MAP_STYLE_URL ?? 'https://tiles.openfreemap.org/styles/dark',
    },
  };
}
