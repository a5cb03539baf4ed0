import { userInfo } from "node:os";
import pg from "pg";
import QueryStream from "pg-query-stream";

// pg reads $USER, which services and containers lack; psql asks the system.
pg.defaults.user ??= userInfo().username;

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.NUMERIC, Number);
// A date stays text, or the time zone would move it by a day.
types.setTypeParser(pg.types.builtins.DATE, String);

const queriesOn = (connection) => {
  const all = async (sql, values) => (await connection.query(sql, values)).rows;
  return { all, one: async (sql, values) => (await all(sql, values))[0] };
};

export const connectDatabase = (url) => {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: 4000,
    options: `-c TimeZone=${timeZone} -c jit=off`,
    types,
  });
  // A lost connection fails its own query; an unheard event would end the process.
  pool.on("error", () => {});
  pool.on("connect", (client) => client.on("error", () => {}));

  const withClient = async (work) => {
    const client = await pool.connect();
    return work(client).finally(() => client.release());
  };

  const transaction = (work) =>
    withClient(async (client) => {
      const inside = {
        ...queriesOn(client),
        transaction: (nested) => nested(inside),
      };
      await client.query("BEGIN");
      try {
        const result = await work(inside);
        await client.query("COMMIT");
        return result;
      } catch (error) {
        await client.query("ROLLBACK");
        throw error;
      }
    });

  const stream = (sql, values, consume) =>
    withClient((client) =>
      consume(
        client.query(new QueryStream(sql, values, { batchSize: 500, types })),
      ),
    );

  return {
    ...queriesOn(pool),
    withClient,
    transaction,
    stream,
    close: () => pool.end(),
  };
};

/** Whether an error means that PostgreSQL is down, restarting or out of reach. */
export const isDatabaseDown = (error) =>
  /^(08|53|57P|ECONN|EPIPE|ENOTFOUND|EAI_|ETIMEDOUT|EHOST|ENET)/.test(
    error.code,
  ) ||
  error.syscall === "connect" ||
  /Connection terminated|timeout exceeded when|not queryable/.test(
    error.message,
  );
