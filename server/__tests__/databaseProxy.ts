import { once } from "node:events";
import { connect, createServer } from "node:net";
import { pipeline } from "node:stream";

import { Client } from "pg";

/** A loopback proxy whose `stop` and `start` look like a database restart to its clients. */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port } = new Client(databaseUrl);
  const target = host.startsWith("/") ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set();
  const server = createServer((socket) => {
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  const proxyPort = server.address().port;
  const url = new URL(databaseUrl);
  url.searchParams.set("host", "127.0.0.1");
  url.searchParams.set("port", String(proxyPort));

  return {
    url: url.href,
    start: () => once(server.listen(proxyPort, "127.0.0.1"), "listening"),
    stop() {
      server.close();
      for (const socket of sockets) socket.destroy();
    },
  };
}
