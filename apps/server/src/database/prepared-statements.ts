import type { PostgresPool } from "kysely";
import type pg from "pg";

// Bulk statements differ with the number of their rows, and would fill each connection's memory.
const MAX_PARAMETERS = 40;
const MAX_STATEMENTS = 1000;

const names = new Map<string, string>();

function statementName(text: string, parameterCount: number): string | undefined {
  const worthKeeping = parameterCount > 0 && parameterCount <= MAX_PARAMETERS && names.size < MAX_STATEMENTS;
  if (worthKeeping && !names.has(text)) names.set(text, `statement_${names.size}`);
  return names.get(text);
}

/** Gives each statement a name, so that PostgreSQL parses it once per connection. */
export function withPreparedStatements(pool: pg.Pool): PostgresPool {
  return {
    options: pool.options,
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      return Object.assign(Object.create(null), {
        release: (destroy?: boolean) => client.release(destroy),
        query: (text: string, values: unknown[]) =>
          client.query({ name: statementName(text, values.length), text, values }),
      });
    },
  };
}
