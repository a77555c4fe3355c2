import { Hono } from 'hono';
import { expect, test } from 'vitest';
import { createSecurityHeaders } from '../../src/http/security-headers';

async function getHeaders(options = {}) {
  const middleware = createSecurityHeaders({ publicUrl: 'https://shop.example', mapUrls: [], ...options });
  return (await new Hono().use(middleware).request('/')).headers;
}

const getDirectives = async (options?: object) =>
  (await getHeaders(options)).get('Content-Security-Policy').split('; ');

test("only the app's own scripts and WebAssembly may run", async () => {
  expect(await getDirectives()).toContain("script-src 'self' 'wasm-unsafe-eval'");
});

test('connect-src lists each map origin once', async () => {
  const mapUrls = ['https://maps.example/light?key=1', 'https://maps.example/dark', 'https://tiles.example'];
  expect(await getDirectives({ mapUrls })).toContain(
    "connect-src 'self' wss://shop.example https://maps.example https://tiles.example",
  );
});

test.for([
  ['datadoghq.eu', 'https://browser-intake-datadoghq.eu'],
  ['us3.datadoghq.com', 'https://browser-intake-us3-datadoghq.com'],
])('the Datadog site %s adds %s to connect-src', async ([datadogSite, expectedOrigin]) => {
  expect(await getDirectives({ datadogSite })).toContain(
    `connect-src 'self' wss://shop.example ${expectedOrigin}`,
  );
});

test('the app may use the camera, location and wake lock', async () => {
  expect((await getHeaders()).get('Permissions-Policy')).toBe(
    'camera=(self), geolocation=(self), screen-wake-lock=(self), microphone=()',
  );
});
