import type { Language, Translated } from "@hr/rules/language";
import { sql, type RawBuilder } from "kysely";

/** The language of the member whom the transaction is for. Null in a job that no member asked for. */
export const READER_LANGUAGE = sql<Language | null>`nullif(current_setting('app.language', true), '')`;

/** A category's name as the member reads it. Takes the table's name or alias. */
export function shownName(table: string): RawBuilder<string> {
  return sql`coalesce(${sql.table(table)}.translations ->> ${READER_LANGUAGE}, ${sql.table(table)}.name)`;
}

/** A category's name in every language. */
export function everyName(table: string): RawBuilder<Translated> {
  const row = sql.table(table);
  return sql`coalesce(${row}.translations, jsonb_build_object('en', ${row}.name, 'it', ${row}.name))`;
}
