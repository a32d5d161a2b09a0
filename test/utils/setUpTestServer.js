import {startTestServer} from './testServer.mjs';

/**
 * Call at the top level of a test file. The file gets one server, and each test
 * starts from the default fixtures.
 *
 * @returns {Awaited<ReturnType<typeof startTestServer>>} Filled before the first test.
 */
export function setUpTestServer(options) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
  });
  beforeEach(() => server.loadFixtures());
  afterAll(() => server.stop());
  return server;
}
