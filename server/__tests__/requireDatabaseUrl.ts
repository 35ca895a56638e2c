/** The global set-up of `npm run test:db`. It fails once, instead of in every test file. */
export function setup(): void {
  if (!process.env.DATABASE_URL) {
    throw new Error("DATABASE_URL must name a PostgreSQL server and a role with CREATEDB.");
  }
}
