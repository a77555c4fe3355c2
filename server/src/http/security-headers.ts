import type { MiddlewareHandler } from 'hono';
import { secureHeaders } from 'hono/secure-headers';

export interface SecurityOptions {
  publicUrl: string;
  /** A URL on each origin that serves map styles, tiles, glyphs or sprites. */
  mapUrls: string[];
  datadogSite?: string | undefined;
}

const SELF = "'self'";
const NONE = "'none'";

export function createSecurityHeaders({
  publicUrl,
  mapUrls,
  datadogSite,
}: SecurityOptions): MiddlewareHandler {
  const mapOrigins = new Set(mapUrls.map((url) => new URL(url).origin));
  const datadogOrigins = datadogSite ? [getDatadogIntakeOrigin(datadogSite)] : [];
  // In older Safari versions, 'self' does not match WebSocket URLs.
  const socketOrigin = publicUrl.replace(/^http/, 'ws');

  return secureHeaders({
    contentSecurityPolicy: {
      defaultSrc: [SELF],
      // The barcode scanner is WebAssembly.
      scriptSrc: [SELF, "'wasm-unsafe-eval'"],
      // react-native-web injects its style sheet, and printed documents embed theirs.
      styleSrc: [SELF, "'unsafe-inline'"],
      imgSrc: [SELF, 'blob:', 'data:', ...mapOrigins],
      connectSrc: [SELF, socketOrigin, ...mapOrigins, ...datadogOrigins],
      workerSrc: [SELF],
      objectSrc: [NONE],
      baseUri: [NONE],
      formAction: [SELF],
      frameAncestors: [NONE],
    },
    permissionsPolicy: { camera: ['self'], geolocation: ['self'], screenWakeLock: ['self'], microphone: [] },
    // Tile servers identify a site by its Referer header.
    referrerPolicy: 'strict-origin',
    // Without includeSubDomains, because the operator's other hosts are not this server's to configure.
    strictTransportSecurity: 'max-age=31536000',
    xFrameOptions: 'DENY',
  });
}

/** Maps `us3.datadoghq.com` to `https://browser-intake-us3-datadoghq.com`. */
function getDatadogIntakeOrigin(site: string): string {
  return `https://browser-intake-${site.replace(/\.(?=.*\.)/g, '-')}`;
}
