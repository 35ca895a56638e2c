import { once } from "node:events";

import { pino } from "pino";

import { parseConfig } from "./config";
import { runCommand } from "./runCommand";
import { startServer } from "./startServer";

runCommand(async () => {
  const config = parseConfig(process.env);
  // The default base fields include the host name, which often contains an address.
  const logger = pino({ level: config.LOG_LEVEL, base: { pid: process.pid } });
  const server = await startServer(config, logger);
  logger.info({ port: server.port }, "Server started");

  await Promise.race([once(process, "SIGTERM"), once(process, "SIGINT")]);
  await server.stop();
  logger.info("Server stopped");
});
