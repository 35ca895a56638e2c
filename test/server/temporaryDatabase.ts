import { randomBytes } from "node:crypto";

import { Client } from "pg";

import { parseConfig } from "../../server/config";
import { applyMigrations } from "../../server/db/applyMigrations";

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Runs one statement on a connection of its own, without the server's timeouts. */
export async function executeStatement<Row>(
  databaseUrl: string,
  statement: string,
): Promise<Row[]> {
  const client = new Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query(statement)).rows;
  } finally {
    await client.end();
  }
}

/** Creates a migrated database beside the one at DATABASE_URL, whose data stays untouched. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const { DATABASE_URL } = parseConfig(process.env);
  const name = `staka_temporary_${randomBytes(6).toString("hex")}`;
  const url = new URL(DATABASE_URL);
  url.pathname = `/${name}`;

  await executeStatement(
    DATABASE_URL,
    `create database ${name} template template0 encoding 'UTF8'`,
  );
  await applyMigrations(url.href);
  return {
    url: url.href,
    async drop() {
      await executeStatement(DATABASE_URL, `drop database ${name} with (force)`);
    },
  };
}
