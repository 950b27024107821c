import type { PostgresCursor, PostgresPool, PostgresPoolClient, PostgresQueryResult } from "kysely";
import type pg from "pg";

// Bulk statements differ with the number of their rows, and would fill each connection's memory.
const MAX_PARAMETERS = 40;
const MAX_STATEMENTS = 1000;

const names = new Map<string, string>();

function statementName(text: string, parameterCount: number): string | undefined {
  const known = names.get(text);
  if (known) return known;

  // There is nothing to plan in a `begin` or a `commit`.
  const hasPlan = parameterCount > 0 || text.startsWith("select ");
  if (!hasPlan || parameterCount > MAX_PARAMETERS || names.size >= MAX_STATEMENTS) return undefined;
  const name = `statement_${names.size}`;
  names.set(text, name);
  return name;
}

/** What Kysely asks of a pool's client. It hands over text and values only, so the statement's name is added here. */
class PreparingClient implements PostgresPoolClient {
  readonly #client: pg.PoolClient;

  constructor(client: pg.PoolClient) {
    this.#client = client;
  }

  query<Row>(text: string, values: readonly unknown[]): Promise<PostgresQueryResult<Row>>;
  query<Row>(cursor: PostgresCursor<Row>): PostgresCursor<Row>;
  query(text: string | PostgresCursor<unknown>, values: readonly unknown[] = []): unknown {
    if (typeof text !== "string") throw new Error("Streaming needs pg-cursor, which is not installed.");
    return this.#client.query({ name: statementName(text, values.length), text, values: [...values] });
  }

  release(destroy?: boolean): void {
    this.#client.release(destroy);
  }
}

/** Gives each statement a name, so that PostgreSQL parses it once per connection. */
export function withPreparedStatements(pool: pg.Pool): PostgresPool {
  return {
    options: pool.options,
    connect: async () => new PreparingClient(await pool.connect()),
    end: () => pool.end(),
  };
}
