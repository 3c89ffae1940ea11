import { Failure } from "@osf/core/failure";
import pg from "pg";

const { builtins, getTypeParser } = pg.types;

export function postgresPool(databaseUrl: string): pg.Pool {
  if (!/^postgres(ql)?:\/\//.test(databaseUrl)) {
    throw new Failure(
      "database_url_invalid",
      "The database URL must start with postgres://.",
    );
  }
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
    types: {
      // Every bigint here is a time, a count or a size, far below 2^53.
      getTypeParser: (id, format) =>
        id === builtins.INT8 ? Number : getTypeParser(id, format),
    },
  });
  // A dropped connection fails its query, and must not end the process.
  pool.on("error", () => {});
  pool.on("connect", (client) => client.on("error", () => {}));
  return pool;
}
