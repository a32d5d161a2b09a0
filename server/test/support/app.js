import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import supertest from 'supertest';
import {afterAll} from 'vitest';
import {createApp} from '../../src/app.js';
import {closeDatabase, createDatabase} from '../../src/db/client.js';
import {createHttpServer} from '../../src/httpServer.js';
import {createLogger} from '../../src/logger.js';
import {generateToken} from '../../src/modules/auth/tokens.js';
import {startPushListener} from '../../src/modules/push/listener.js';
import {createTestDatabase} from './database.js';

// UTC+4 all year.
export const TIME_ZONE = 'Asia/Dubai';

/** Returns a supertest agent that sends `token`, if given, with every request. */
export function createApiClient(baseUrl, token) {
  const client = supertest.agent(baseUrl);
  return token ? client.auth(token, {type: 'bearer'}) : client;
}

/** Serves the app in this process, with responses checked against openapi.yaml. */
export async function serveApp(config) {
  const logLines = [];
  const logger = createLogger('info', {write: line => logLines.push(line)});
  const db = createDatabase(config.databaseUrl);
  const pushListener = await startPushListener(config.databaseUrl, logger);
  const app = createApp({
    db,
    config,
    logger,
    pushListener,
    validateResponses: true,
  });
  const server = createHttpServer(app).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const baseUrl = `http://127.0.0.1:${server.address().port}`;

  return {
    app,
    baseUrl,
    logLines,
    pushListener,
    createClient: token => createApiClient(baseUrl, token),
    async close() {
      server.close().closeAllConnections();
      await pushListener.close();
      await closeDatabase(db);
    },
  };
}

/** Serves the app on a new database and photo directory. `close` removes both. */
async function createTestApp() {
  const database = await createTestDatabase();
  const config = {
    databaseUrl: database.databaseUrl,
    timeZone: TIME_ZONE,
    photoDirectory: await mkdtemp(path.join(tmpdir(), 'trapline-photos-')),
    urlSigningSecret: generateToken(),
  };
  const server = await serveApp(config);

  async function close() {
    await server.close();
    await database.close();
    await rm(config.photoDirectory, {recursive: true, force: true});
  }
  return {...server, db: database.db, config, close};
}

/** Like `createTestApp`, for the top level of a test file. Closes after its tests. */
export async function setUpTestApp() {
  const testApp = await createTestApp();
  afterAll(testApp.close);
  return testApp;
}
