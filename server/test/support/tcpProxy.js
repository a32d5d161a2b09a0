import {once} from 'node:events';
import net from 'node:net';
import {pipeline} from 'node:stream';

/** Starts a loopback proxy to PostgreSQL. Stopping it simulates an outage. */
export async function startDatabaseProxy(databaseUrl) {
  const target = new URL(databaseUrl);
  const sockets = new Set();
  const server = net.createServer(socket => {
    sockets.add(socket);
    const upstream = net.connect(target.port || 5432, target.hostname);
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });
  const listenOn = port => once(server.listen(port, '127.0.0.1'), 'listening');

  await listenOn(0);
  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${server.address().port}`;

  return {
    databaseUrl: proxyUrl.href,
    restart: () => listenOn(proxyUrl.port),
    async stop() {
      server.close();
      sockets.forEach(socket => socket.destroy());
      await once(server, 'close');
    },
  };
}
