import {connectToServer} from './testServer.mjs';

/** Returns the server that test/jest/globalSetup.mjs started for this worker. */
export function connectToWorkerServer() {
  const connections = JSON.parse(process.env.WORKER_SERVER_CONNECTIONS);
  return connectToServer(connections[process.env.JEST_WORKER_ID - 1]);
}

/** Call at the top level of a test file. Each test starts from the default fixtures. */
export function setUpTestServer() {
  const server = connectToWorkerServer();
  beforeEach(() => server.loadFixtures());
  return server;
}
