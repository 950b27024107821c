import { readdir, readFile } from "node:fs/promises";
import { Logger, runMigrations } from "graphile-worker";
import { Kysely, PostgresDialect, sql } from "kysely";
import { Migrator, type Migration } from "kysely/migration";
import type { Database } from "./database.ts";

const FOLDER = new URL("../../migrations/", import.meta.url);

export async function readMigrations(): Promise<{ name: string; text: string }[]> {
  const names = (await readdir(FOLDER)).toSorted();
  return Promise.all(names.map(async (name) => ({ name, text: await readFile(new URL(name, FOLDER), "utf8") })));
}

async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const { name, text } of await readMigrations()) {
    migrations[name] = {
      async up(db) {
        await sql.raw(text).execute(db);
      },
    };
  }
  return migrations;
}

/** Servers that start together take turns. */
export async function migrate(database: Database): Promise<void> {
  const holder = await database.ownerPool.connect();
  try {
    await holder.query("select pg_advisory_lock(hashtext('migrations'))");
    await applyMigrations(database);
  } finally {
    // Ending the connection releases its lock.
    holder.release(true);
  }
}

async function applyMigrations({ ownerPool }: Database): Promise<void> {
  await runMigrations({ pgPool: ownerPool, logger: new Logger(() => () => {}) });
  // A migration has many statements, so it cannot be prepared as the server's queries are.
  const db = new Kysely({ dialect: new PostgresDialect({ pool: ownerPool }) });
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  if (error) throw new Error("A migration failed.", { cause: error });
}
