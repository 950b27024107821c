import { Socket } from "node:net";
import type { Role } from "@hr/rules/accounts/roles";
import { sql, type Kysely } from "kysely";
import pg from "pg";
import { StartupError } from "../startup-error.ts";
import { checkConnection } from "./check-connection.ts";
import { queryBuilder } from "./query-builder.ts";
import type { DB } from "./tables.generated.ts";

/** A role is plain text in the database. */
interface Tables extends DB {
  members: Omit<DB["members"], "role"> & { role: Role };
}

export type Db = Kysely<Tables>;

export interface Database {
  /** Sees every organisation. Only for migrations, sign-in, creating an organisation and scheduling jobs. */
  owner: Db;
  ownerPool: pg.Pool;
  /** Sees nothing until a transaction names its organisation. */
  tenant: Db;
  requestConnections: number;
  tenantPool: pg.Pool;
  close: () => Promise<void>;
}

const types = new pg.TypeOverrides();
// A calendar date never passes through a time zone.
types.setTypeParser(pg.types.builtins.DATE, (text) => text);
// Counts and sums of minor units stay far below 2^53.
types.setTypeParser(pg.types.builtins.INT8, Number);

const TENANT_OPTIONS = [
  "role=pg_database_owner",
  "jit=off",
  // The default is a spinning disk's, at which reading a whole table looks cheaper than a few look-ups in its index.
  "random_page_cost=1.1",
  // Starting a parallel worker takes longer than most queries. Only those that read a whole large table gain by it.
  "parallel_setup_cost=20000",
  "statement_timeout=60s",
  // The app has stopped waiting by then, and will try again.
  "lock_timeout=10s",
  // Frees the locks of a server that vanished without closing its connections.
  "idle_in_transaction_session_timeout=120s",
];

/** Longer than any statement or pause that PostgreSQL allows a request. */
const LONGEST_SILENCE_MS = 125_000;

/** A connection that hangs would otherwise keep its place in the pool, and its member's turn. */
function socketThatGivesUp(afterMs: number): Socket {
  const socket = new Socket();
  return socket.setTimeout(afterMs, () => socket.destroy());
}

function openPool(config: pg.PoolConfig): pg.Pool {
  const pool = new pg.Pool({
    ...config,
    types,
    connectionTimeoutMillis: 8000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 30_000,
  });
  // A cut connection already fails the query that uses it. With no listener it would also end the process.
  pool.on("error", () => {});
  pool.on("connect", (client) => client.on("error", () => {}));
  return pool;
}

export async function openDatabase(
  url: string,
  requestConnections = 10,
  silenceMs = LONGEST_SILENCE_MS,
): Promise<Database> {
  await checkConnection(url);
  // Each lane of jobs keeps one of these to itself.
  const ownerPool = openPool({ connectionString: url, max: 8 });
  const tenantPool = openPool({
    connectionString: url,
    max: requestConnections,
    stream: () => socketThatGivesUp(silenceMs),
    options: TENANT_OPTIONS.map((option) => `-c ${option}`).join(" "),
  });
  return {
    owner: queryBuilder(ownerPool),
    ownerPool,
    tenant: queryBuilder(tenantPool),
    requestConnections,
    tenantPool,
    close: async () => {
      await Promise.all([ownerPool.end(), tenantPool.end()]);
    },
  };
}

export async function checkRowSecurity({ tenant }: Database): Promise<void> {
  const { rows } = await sql<{ active: boolean }>`select row_security_active('members') as active`.execute(tenant);
  if (!rows[0]?.active) {
    throw new StartupError(
      "Row-level security is not active: DATABASE_URL must reach PostgreSQL directly and set no `options`.",
    );
  }
}
