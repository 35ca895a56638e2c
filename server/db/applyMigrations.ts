import path from "node:path";

import { sql } from "drizzle-orm";
import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { Client } from "pg";

export async function applyMigrations(databaseUrl: string): Promise<void> {
  const client = new Client(databaseUrl);
  await client.connect();
  try {
    const database = drizzle(client);
    // Serializes instances that deploy at the same time. The lock ends with the connection.
    await database.execute(sql`select pg_advisory_lock(hashtext('staka_migrations'))`);
    await migrate(database, { migrationsFolder: path.join(__dirname, "migrations") });
  } finally {
    await client.end();
  }
}
