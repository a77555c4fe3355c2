import { createServer } from 'node:http';
import { createDeployment } from '@grocer/dev/fixtures/deployment';
import { createMapStyleRoutes } from '@grocer/dev/server/local-map-styles';
import { listen } from '@grocer/server/http/listen';
import { getRequestListener } from '@hono/node-server';
import { expect, test as base } from './test';

async function findFreePort() {
  const server = createServer();
  const port = await listen(server, 0, '127.0.0.1');
  await new Promise((resolve) => server.close(resolve));
  return port;
}

/** Here `site` is the production build, and a Content Security Policy violation fails the test. */
export const test = base.extend({
  site: [
    // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provide) => {
      const deployment = await createDeployment({ includeWebApp: true });
      // On its own origin, as a real tile server is.
      const mapListener = getRequestListener(createMapStyleRoutes().fetch);
      const mapServer = createServer((request, response) => {
        response.setHeader('Access-Control-Allow-Origin', '*');
        void mapListener(request, response);
      });
      const mapPort = await listen(mapServer, 0, '127.0.0.1');
      const port = await findFreePort();
      const server = await deployment.startServer({
        PORT: String(port),
        PUBLIC_URL: `http://127.0.0.1:${port}`,
        MAP_STYLE_URL: `http://127.0.0.1:${mapPort}/light`,
      });
      await provide({ ...deployment, ...server });
      mapServer.close();
      await deployment.close();
    },
    { scope: 'worker' },
  ],

  async open({ open }, provide) {
    const violations: string[] = [];
    await provide(async (person, path = '/', options) => {
      const page = await open(person, 'about:blank', options);
      await page.exposeFunction('reportViolation', (violation: string) => violations.push(violation));
      await page.addInitScript(() =>
        addEventListener('securitypolicyviolation', (event) =>
          (window as any).reportViolation(
            `${event.violatedDirective} ${event.blockedURI} in ${event.sourceFile}`,
          ),
        ),
      );
      // The sandboxed print frame runs no listener, so its violations appear only in the console.
      page.on('console', (message) => {
        if (/Content Security Policy|Permissions.Policy/i.test(message.text()))
          violations.push(message.text());
      });
      await page.goto(path);
      return page;
    });
    expect(violations).toEqual([]);
  },
});
