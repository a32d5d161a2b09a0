import {startTestServer} from '../utils/testServer.mjs';

/** Starts one server per Jest worker. Workers read the connection details from the environment. */
export default async function startWorkerServers({maxWorkers}) {
  const servers = await Promise.all(
    Array.from({length: maxWorkers}, () =>
      startTestServer({timeZone: process.env.TZ}),
    ),
  );
  globalThis.workerServers = servers;
  process.env.WORKER_SERVER_CONNECTIONS = JSON.stringify(
    servers.map(server => server.connection),
  );
}
