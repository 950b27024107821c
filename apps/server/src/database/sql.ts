import type { Refusal } from "@hr/rules/refusals/refusal";
import { sql, type RawBuilder } from "kysely";
import pg from "pg";
import type { Json } from "./tables.generated.ts";

/** A value for a `jsonb` column. The driver would write a bare array as a PostgreSQL array. */
export function jsonb(value: unknown): RawBuilder<Json> {
  return sql`${JSON.stringify(value)}::jsonb`;
}

/**
 * For `where(column, "=", anyOf(ids))`, with any number of values, none included.
 * PostgreSQL plans a statement with a list afresh each time, so a single value is sent as itself.
 */
export function anyOf<Value extends string>(values: readonly Value[]): RawBuilder<Value> {
  return values.length === 1 ? sql`${values[0]}` : sql`any(${values})`;
}

/** For `.catch`: turns a breach of the named constraint into a refusal. */
export function refuseBreachOf(constraint: string, refusal: Refusal): (error: unknown) => never {
  return (error) => {
    throw error instanceof pg.DatabaseError && error.constraint === constraint ? refusal : error;
  };
}
