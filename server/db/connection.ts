import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import { Pool, type PoolClient } from "pg";
import type { Logger } from "pino";

import { describeError } from "./errors";

export type Database = NodePgDatabase & { $client: Pool };
/** The connection of an open transaction. */
export type Transaction = PoolClient;

// A stalled database yields a 503 within the app's request timeout of 8 s.
const CONNECTION_TIMEOUT_MS = 2000;
const STATEMENT_TIMEOUT_MS = 2500;
const QUERY_TIMEOUT_MS = 3000;

export function connectDatabase(databaseUrl: string, poolSize: number, logger: Logger): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    // Releases the row locks of an instance that stalls in a transaction.
    idle_in_transaction_session_timeout: QUERY_TIMEOUT_MS,
  });

  // An "error" event without a listener ends the process. The pool emits one only for idle
  // clients, so the clients do the logging.
  pool.on("error", () => undefined);
  pool.on("connect", (client) => {
    client.on("error", (error) => {
      logger.warn({ error: describeError(error) }, "Database connection lost");
    });
  });
  return drizzle(pool);
}

/**
 * Used instead of `database.transaction`, which cannot reuse prepared statements and never releases
 * its client if BEGIN fails, as it can during a restart.
 */
export async function runTransaction(
  database: Database,
  operation: (transaction: Transaction) => Promise<void>,
): Promise<void> {
  const client = await database.$client.connect();
  try {
    await client.query("begin");
    await operation(client);
    await client.query("commit");
    client.release();
  } catch (error) {
    // Destroys the connection, whose state is unknown after a timeout. That also rolls back.
    client.release(true);
    throw error;
  }
}
