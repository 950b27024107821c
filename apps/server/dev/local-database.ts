import { randomUUID } from "node:crypto";
import { userInfo } from "node:os";
import pg from "pg";
import { checkConnection } from "../src/database/check-connection.ts";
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
  const url = databaseUrl("postgres");
  await checkConnection(url);
  const client = new pg.Client(url);
  await client.connect();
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

/** A new, migrated database for one run of something. */
export async function createThrowawayDatabase(): Promise<{ url: string; drop: () => Promise<unknown> }> {
  const name = `hr_throwaway_${randomUUID().replaceAll("-", "")}`;
  const drop = (): Promise<unknown> => administer(`drop database ${name} with (force)`);
  await createDatabaseIfMissing(name);
  const database = await openDatabase(databaseUrl(name));
  try {
    await migrate(database);
  } catch (error) {
    await drop();
    throw error;
  } finally {
    await database.close();
  }
  return { url: databaseUrl(name), drop };
}
