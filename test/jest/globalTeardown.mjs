export default async function stopWorkerServers() {
  await Promise.all(globalThis.workerServers.map(server => server.stop()));
}
