import Metro from 'metro';
import {runCommand, SetupError} from '../scripts/setupError.mjs';
import {getDevSettings, prepareDevDatabase} from './backend/devDatabase.mjs';
import {startServerProcess} from './backend/serverProcess.mjs';
import metroConfig from './metro.config.js';
import {BUNDLE_NAMES, startPreviewServer} from './previewServer.mjs';

async function startPreview(apiUrl) {
  const port = Number(process.env.PREVIEW_PORT || 8090);
  const {middleware} = await Metro.createConnectMiddleware(metroConfig, {
    watch: true,
  });
  try {
    return await startPreviewServer({
      port,
      apiUrl,
      bundleMiddleware: middleware,
    });
  } catch (error) {
    throw new SetupError(
      `Cannot start the preview: ${error.message}\nSet PREVIEW_PORT to a free port.`,
    );
  }
}

/** Fills Metro's cache, so that the first page load is fast. */
async function prebuildBundles(previewUrl) {
  for (const name of BUNDLE_NAMES) {
    await fetch(`${previewUrl}/${name}.bundle?platform=web`, {method: 'HEAD'});
  }
}

runCommand(async () => {
  const settings = getDevSettings();
  await prepareDevDatabase(settings);

  const server = await startServerProcess({
    DATABASE_URL: settings.databaseUrl,
    PHOTO_DIRECTORY: settings.photoDirectory,
    TIME_ZONE: settings.timeZone,
    // A debug build on a phone reaches the server over the local network.
    HOST: process.env.HOST || '0.0.0.0',
    PORT: process.env.PORT || '3000',
  });
  process.on('SIGINT', server.stop);
  process.on('SIGTERM', server.stop);
  server.exit.then(([exitCode]) => process.exit(exitCode ?? 1));

  console.log('Building the preview…');
  const preview = await startPreview(server.url);
  await prebuildBundles(preview.url);

  console.log(`
  Preview  ${preview.url}
  API      ${server.url}

The demo accounts are beside the phone. Press Ctrl+C to stop.`);
});
