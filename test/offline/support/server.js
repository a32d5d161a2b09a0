import {buildFixtures} from '../../utils/fixtures.mjs';
import {connectToWorkerServer} from '../../utils/setUpTestServer';

// Each creation inserts its idempotency key first, so the lock waits for the
// calls of a killed app that the server is still handling.
const DELETE_FIELD_WORK_SQL = `
  lock table idempotency_keys;
  delete from invoices; delete from push_messages; delete from ticket_jobs;
  delete from photos; delete from inspections; delete from trap_jobs;
  delete from tickets; delete from request_traps; delete from requests`;

export async function resetFieldWork(server, requests) {
  await server.runSql(DELETE_FIELD_WORK_SQL);
  await server.importRows('requests', requests);
}

/**
 * Like setUpTestServer, but keeps the accounts and the registry between tests,
 * because importing them takes longer than most of these tests.
 */
export function setUpFieldWorkServer() {
  const server = connectToWorkerServer();
  beforeAll(() => server.loadFixtures({requests: []}));
  beforeEach(() => resetFieldWork(server, buildFixtures().requests));

  return server;
}
