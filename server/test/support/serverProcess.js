import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {fileURLToPath} from 'node:url';
import {expect, vi} from 'vitest';
import {createApiClient} from './app.js';

export const SERVER_PATH = fileURLToPath(
  new URL('../../src/server.js', import.meta.url),
);

const LOG_TIMEOUT_MS = 25000;

/** Runs src/server.js in a child process, on a free port. */
export async function startServerProcess(config) {
  const child = spawn(process.execPath, [SERVER_PATH], {
    env: {
      ...process.env,
      DATABASE_URL: config.databaseUrl,
      TIME_ZONE: config.timeZone,
      PHOTO_DIRECTORY: config.photoDirectory,
      URL_SIGNING_SECRET: config.urlSigningSecret,
      HOST: '127.0.0.1',
      PORT: '0',
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = once(child, 'exit').then(([code]) => code);
  const logEntries = [];
  createInterface(child.stdout).on('line', line =>
    logEntries.push(JSON.parse(line)),
  );

  function waitForLogEntry(message) {
    return vi.waitFor(() => {
      const entry = logEntries.find(({msg}) => msg === message);
      expect(entry, `log entry "${message}"`).toBeDefined();
      return entry;
    }, LOG_TIMEOUT_MS);
  }

  const {port} = await waitForLogEntry('listening');
  const baseUrl = `http://127.0.0.1:${port}`;
  return {
    baseUrl,
    waitForLogEntry,
    /** Returns `actor` with a client that calls this process. */
    connectActor: actor => ({
      ...actor,
      api: createApiClient(baseUrl, actor.token),
    }),
    /** Sends `signal` and resolves with the exit code. */
    stop(signal) {
      child.kill(signal);
      return exitCode;
    },
  };
}
