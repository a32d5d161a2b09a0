import {execFile} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {sql} from 'drizzle-orm';
import {afterAll, beforeEach, expect} from 'vitest';
import {createApiKey} from '../../src/admin/apiKeys.js';
import {importRows} from '../../src/admin/imports/service.js';
import * as schema from '../../src/db/schema/index.js';
import {setUpTestApp, TIME_ZONE} from '../support/app.js';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const CLI_PATH = fileURLToPath(
  new URL('../../src/admin/cli.js', import.meta.url),
);

// Each table precedes the tables that it references.
const TABLES_IN_DELETE_ORDER = [
  schema.auditEvents,
  schema.apiKeys,
  schema.idempotencyKeys,
  schema.pushMessages,
  schema.sessions,
  schema.photos,
  schema.inspections,
  schema.invoices,
  schema.tariffs,
  schema.refusedTrapJobs,
  schema.ticketJobs,
  schema.trapJobs,
  schema.tickets,
  schema.requestTraps,
  schema.requests,
  schema.traps,
  schema.entities,
  schema.users,
  schema.tankers,
  schema.companies,
];

/** Serves the app on a database that is emptied before each test. */
export async function setUpBackOffice() {
  const testApp = await setUpTestApp();
  const {db, config, createClient} = testApp;

  beforeEach(async () => {
    for (const table of TABLES_IN_DELETE_ORDER) {
      await db.delete(table);
    }
  });

  function runImport(resource, rows, options) {
    const now = new Date();
    return importRows(db, {
      resource,
      rows,
      timeZone: TIME_ZONE,
      now,
      ...options,
    });
  }

  /** Returns the row errors of an import that must be refused. */
  async function getImportErrors(resource, rows) {
    const outcome = await runImport(resource, rows).catch(error => error);
    expect(outcome).toMatchObject({code: 'invalid_import'});
    return outcome.details.errors;
  }

  async function createAdminClient(name = randomUUID()) {
    const key = await createApiKey(db, {name, now: new Date()});
    return createClient().set('X-API-Key', key);
  }

  function runCommand(command, args, {input = '', env} = {}) {
    const settings = {DATABASE_URL: config.databaseUrl, TIME_ZONE};
    return new Promise(resolve => {
      const child = execFile(
        command,
        args,
        {cwd: SERVER_DIRECTORY, env: {...process.env, ...settings, ...env}},
        (error, stdout, stderr) =>
          resolve({exitCode: child.exitCode, stdout, stderr}),
      );
      child.stdin.end(input);
    });
  }

  async function countBlockedQueries() {
    const {rowCount} = await db.execute(
      sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
    );
    return rowCount;
  }

  return {
    ...testApp,
    runImport,
    getImportErrors,
    createAdminClient,
    runCommand,
    runCli: (args, options) =>
      runCommand(process.execPath, [CLI_PATH, ...args], options),
    listRows: (table, orderColumn = table.id) =>
      db.select().from(table).orderBy(orderColumn),
    signIn: (username, password) =>
      createClient().post('/auth/login').send({username, password}),
    waitForBlockedQueries: count =>
      expect.poll(countBlockedQueries).toBe(count),
  };
}

/** Returns a function that writes a temporary file and returns its path. */
export async function setUpInputFiles() {
  const directory = await mkdtemp(path.join(tmpdir(), 'trapline-admin-'));
  afterAll(() => rm(directory, {recursive: true}));

  return async function writeInputFile(content, extension = '.csv') {
    const filePath = path.join(directory, randomUUID() + extension);
    await writeFile(filePath, content);
    return filePath;
  };
}
