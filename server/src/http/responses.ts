import { constants, gzipSync } from 'node:zlib';
import type { Download } from '@grocer/core/endpoint';
import type { Context } from 'hono';
import { accepts } from 'hono/accepts';

// @hono/node-server writes a plain header object directly. `c.json` and middleware would each convert it
// to `Headers`, and the `compress` middleware would convert the body to a stream.

const SECURITY_HEADERS = {
  'Content-Security-Policy': "default-src 'none'; frame-ancestors 'none'",
  'X-Content-Type-Options': 'nosniff',
};
const JSON_HEADERS = { ...SECURITY_HEADERS, 'Content-Type': 'application/json', 'Cache-Control': 'no-store' };
const GZIP_JSON_HEADERS = { ...JSON_HEADERS, 'Content-Encoding': 'gzip', Vary: 'Accept-Encoding' };

// Compressing a shorter body saves at most two packets.
const MIN_COMPRESSIBLE_LENGTH = 4096;

export function createJsonResponse(c: Context, json: string | Buffer<ArrayBuffer>, status = 200): Response {
  if (json.length < MIN_COMPRESSIBLE_LENGTH || !isGzipAccepted(c)) {
    return new Response(json, { status, headers: JSON_HEADERS });
  }
  // Synchronous, because the thread pool can be busy with image encoding and password hashing.
  const body = gzipSync(json, { level: constants.Z_BEST_SPEED });
  return new Response(body, { status, headers: GZIP_JSON_HEADERS });
}

function isGzipAccepted(c: Context): boolean {
  return (
    accepts(c, { header: 'Accept-Encoding', supports: ['gzip', 'identity'], default: 'identity' }) === 'gzip'
  );
}

export function createFileResponse({ body, contentType, fileName, immutable }: Download): Response {
  const headers = {
    ...SECURITY_HEADERS,
    'Content-Type': contentType,
    'Cache-Control': immutable ? 'public, max-age=31536000, immutable' : 'no-store',
    ...(fileName && {
      'Content-Disposition': `attachment; filename*=UTF-8''${encodeURIComponent(fileName)}`,
    }),
  };
  return new Response(body, { headers });
}
