import type { PostgresCursor, PostgresPool, PostgresPoolClient, PostgresQueryResult } from "kysely";
import type pg from "pg";

// Bulk statements differ with the number of their rows, and would fill each connection's memory.
const MAX_PARAMETERS = 40;
const MAX_STATEMENTS = 1000;

const names = new Map<string, string>();

function statementName(text: string, parameterCount: number): string | undefined {
  // Other text without parameters may be a migration, which has many statements.
  const isOneStatement = parameterCount > 0 || text.startsWith('select "');
  const worthKeeping = isOneStatement && parameterCount <= MAX_PARAMETERS && names.size < MAX_STATEMENTS;
  if (worthKeeping && !names.has(text)) names.set(text, `statement_${names.size}`);
  return names.get(text);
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
