import { randomUUID } from "node:crypto";
import { userInfo } from "node:os";
import pg from "pg";
import { connect } from "../src/database/check-connection.ts";
import { openDatabase } from "../src/database/database.ts";
import { migrate } from "../src/database/migrate.ts";
import { StartupError } from "../src/startup-error.ts";

const MAY_NOT_CREATE = "42501";

/**
 * The address of a database on the server that DATABASE_URL names. Without it, the system user connects
 * through the local socket: TCP would ask for a password on a stock Debian.
 */
export function databaseUrl(name: string): string {
  const socket = process.platform === "darwin" ? "/tmp" : "/var/run/postgresql";
  const local = `postgres:///?${new URLSearchParams({ host: socket, user: userInfo().username }).toString()}`;
  const url = new URL(process.env.DATABASE_URL ?? local);
  url.pathname = `/${name}`;
  return url.href;
}

async function administer(statement: string, values: string[] = []): Promise<pg.QueryResult> {
  const client = await connect(databaseUrl("postgres"));
  try {
    return await client.query(statement, values);
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === MAY_NOT_CREATE)) throw error;
    throw new StartupError(
      `The role "${client.user}" may not create databases: run \`sudo -u postgres psql -c 'alter role "${client.user}" createdb'\`.`,
    );
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(name: string): Promise<void> {
  const { rowCount } = await administer("select from pg_database where datname = $1", [name]);
  if (rowCount === 0)
    await administer(`create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`);
}

/** `drop database … with (force)` is refused to an ordinary role while autovacuum works in the database. */
async function dropDatabase(name: string): Promise<void> {
  await administer(
    "select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = session_user",
    [name],
  );
  await administer(`drop database ${pg.escapeIdentifier(name)}`);
}

interface ThrowawayDatabase {
  url: string;
  drop: () => Promise<void>;
}

/** A new database with no tables, for one run of something. */
export async function createEmptyDatabase(): Promise<ThrowawayDatabase> {
  const name = `hr_throwaway_${randomUUID().replaceAll("-", "")}`;
  await createDatabaseIfMissing(name);
  return { url: databaseUrl(name), drop: () => dropDatabase(name) };
}

/** A dump changes the settings of its connection, so it gets one of its own. */
async function loadDump(url: string, dump: string): Promise<void> {
  const client = await connect(url);
  try {
    await client.query(dump);
  } finally {
    await client.end();
  }
}

/** A new, migrated database for one run of something. The SQL in `dump` is loaded before the migrations run. */
export async function createThrowawayDatabase(dump?: string): Promise<ThrowawayDatabase> {
  const throwaway = await createEmptyDatabase();
  const database = await openDatabase(throwaway.url);
  try {
    if (dump) await loadDump(throwaway.url, dump);
    await migrate(database);
  } catch (error) {
    await throwaway.drop();
    throw error;
  } finally {
    await database.close();
  }
  return throwaway;
}
