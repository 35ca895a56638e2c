import { once } from "node:events";
import type { AddressInfo } from "node:net";

import type { Logger } from "pino";

import { createApp } from "./app";
import type { Config } from "./config";
import { connectDatabase } from "./db/connection";
import { createPostgresRepository } from "./db/postgresRepository";
import { createHttpServer } from "./httpServer";

const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CONNECTION_POLL_INTERVAL_MS = 50;
// Longer than the 60 s for which load balancers commonly reuse an idle connection.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export interface RunningServer {
  port: number;
  /** Stops accepting connections, completes the requests in progress and closes the pool. */
  stop(): Promise<void>;
}

export async function startServer(config: Config, logger: Logger): Promise<RunningServer> {
  const database = connectDatabase(config.DATABASE_URL, config.DATABASE_POOL_SIZE, logger);
  const app = createApp({
    repository: createPostgresRepository(database),
    getCurrentDate: () => new Date(),
    logger,
    trustedProxyCount: config.TRUSTED_PROXY_COUNT,
  });
  const server = createHttpServer(app).listen(config.PORT, config.HOST);
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  await once(server, "listening");

  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      // `close` leaves a keep-alive connection open if it becomes idle afterwards.
      const pollTimer = setInterval(
        () => server.closeIdleConnections(),
        IDLE_CONNECTION_POLL_INTERVAL_MS,
      );
      const shutdownTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      await once(server.close(), "close");
      clearInterval(pollTimer);
      clearTimeout(shutdownTimer);
      await database.$client.end();
    },
  };
}
