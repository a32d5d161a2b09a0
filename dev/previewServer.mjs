import {once} from 'node:events';
import express from 'express';
import {createProxyMiddleware} from 'http-proxy-middleware';
import {resolveProjectPath} from '../scripts/paths.js';

export const BUNDLE_NAMES = ['dev/index', 'dev/panel/index'];

const BUNDLER_PATHS = /^\/assets\/|\.(bundle|map)$/;

/**
 * Serves the preview's pages on loopback, passes bundles and bundled images to
 * `bundleMiddleware`, and proxies every other path to the API at `apiUrl`.
 */
export async function startPreviewServer({port, apiUrl, bundleMiddleware}) {
  const app = express();
  app.use(
    express.static(resolveProjectPath('dev/public'), {extensions: ['html']}),
  );
  app.use('/app-assets', express.static(resolveProjectPath('src/assets')));
  app.get(BUNDLER_PATHS, bundleMiddleware);
  app.use(createProxyMiddleware({target: apiUrl}));

  const server = app.listen(port, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
