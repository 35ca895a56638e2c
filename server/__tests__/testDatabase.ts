import { pino } from "pino";
import { afterAll, beforeAll, beforeEach } from "vitest";

import { createTemporaryDatabase } from "@test/server/temporaryDatabase";

import { connectDatabase } from "../db/connection";
import { createPostgresRepository } from "../db/postgresRepository";

/** Gives the test file a temporary database, which is emptied before each test. */
export function setUpTestDatabase() {
  let temporaryDatabase, database;

  beforeAll(async () => {
    temporaryDatabase = await createTemporaryDatabase();
    database = connectDatabase(temporaryDatabase.url, 10, pino({ level: "silent" }));
  });

  beforeEach(async () => {
    await database.execute(
      "delete from devices; delete from rank_buckets; delete from rate_limit_counters",
    );
  });

  afterAll(async () => {
    await database.$client.end();
    await temporaryDatabase.drop();
  });

  return {
    getUrl: () => temporaryDatabase.url,
    getRepository: () => createPostgresRepository(database),
    queryRows: async (statement) => (await database.execute(statement)).rows,
  };
}
