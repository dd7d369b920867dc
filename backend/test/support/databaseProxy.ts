import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { afterAll } from 'vitest';

/** A TCP proxy in front of a test database, which simulates its outages. Call it at the top level of the file. */
export async function startDatabaseProxy(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set();
  const server = createServer((socket) => {
    sockets.add(socket);
    pipeline(socket, connect(Number(port || 5432), hostname), socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const proxyPort = server.address().port;

  function stopProxy() {
    server.close();
    for (const socket of sockets) socket.destroy();
  }
  afterAll(stopProxy);

  return {
    databaseUrl: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${proxyPort}` }).href,
    stopProxy,
    async restartProxy() {
      if (!server.listening) await once(server.listen(proxyPort, '127.0.0.1'), 'listening');
    },
    /** The open connections discard what they are sent, as after a failover. New ones work. */
    dropTraffic() {
      for (const socket of sockets) socket.unpipe().resume();
    },
  };
}
