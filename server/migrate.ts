import { parseConfig } from "./config";
import { applyMigrations } from "./db/applyMigrations";
import { runCommand } from "./runCommand";

runCommand(async () => {
  await applyMigrations(parseConfig(process.env).DATABASE_URL);
  console.log("The database schema is up to date.");
});
