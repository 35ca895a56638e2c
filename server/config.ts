import { z } from "zod";

const DATABASE_URL_MESSAGE = "must be set to a URL such as postgres://user:password@host/database";

// `z.coerce.number` alone reads an empty variable as 0.
const integerSchema = z.string().regex(/^\d+$/, "must be a whole number").transform(Number);

const configSchema = z.object({
  DATABASE_URL: z.string(DATABASE_URL_MESSAGE).regex(/^postgres(ql)?:\/\//, DATABASE_URL_MESSAGE),
  DATABASE_POOL_SIZE: integerSchema.pipe(z.number().min(1)).default(10),
  HOST: z.string().min(1).default("0.0.0.0"),
  PORT: integerSchema.pipe(z.number().max(65_535)).default(8080),
  TRUSTED_PROXY_COUNT: integerSchema.pipe(z.number().max(10)).default(0),
  LOG_LEVEL: z.enum(["error", "warn", "info", "silent"]).default("info"),
});

export type Config = z.infer<typeof configSchema>;

/** Throws a one-line error that names each invalid variable, but not its value. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const result = configSchema.safeParse(environment);
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${issue.path.join()}: ${issue.message}`);
  throw new Error(`Invalid configuration. ${problems.join("; ")}`);
}
