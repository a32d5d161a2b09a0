import {once} from 'node:events';
import {createApp} from './app.js';
import {loadConfig} from './config.js';
import {closeDatabase, createDatabase} from './db/client.js';
import {createHttpServer} from './httpServer.js';
import {createLogger} from './logger.js';
import {warmUpRenderer} from './modules/documents/renderPool.js';
import {startPushListener} from './modules/push/listener.js';

const DRAIN_TIMEOUT_MS = 25000;
const IDLE_CHECK_INTERVAL_MS = 100;

/** Stops accepting connections, and resolves when the open ones have finished. */
async function drainServer(server) {
  server.prependListener('request', (req, res) =>
    res.setHeader('Connection', 'close'),
  );
  const idleTimer = setInterval(
    () => server.closeIdleConnections(),
    IDLE_CHECK_INTERVAL_MS,
  );
  const drainTimer = setTimeout(
    () => server.closeAllConnections(),
    DRAIN_TIMEOUT_MS,
  );
  await once(server.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(drainTimer);
}

async function runServer() {
  const config = loadConfig();
  const logger = createLogger(config.logLevel);
  const db = createDatabase(config.databaseUrl);
  const pushListener = await startPushListener(config.databaseUrl, logger);
  const server = createHttpServer(
    createApp({db, config, logger, pushListener}),
  );
  const stopSignal = Promise.race([
    once(process, 'SIGTERM'),
    once(process, 'SIGINT'),
  ]);

  await once(server.listen(config.port, config.host), 'listening');
  // With PORT=0 this line is the only source of the port, so it ignores LOG_LEVEL.
  const lifecycleLogger = logger.child({}, {level: 'info'});
  lifecycleLogger.info(
    {host: config.host, port: server.address().port},
    'listening',
  );
  warmUpRenderer(config.timeZone).catch(error =>
    logger.error({err: error}, 'PDF renderer failed to start'),
  );

  await stopSignal;
  lifecycleLogger.info('draining');
  await Promise.all([drainServer(server), pushListener.close()]);
  await closeDatabase(db);
}

try {
  await runServer();
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
