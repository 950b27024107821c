import type { Translated } from "@hr/rules/language";
import type { PayItem } from "@hr/rules/schedules/pay-items";
import { sql } from "kysely";
import type { Db } from "../../../database/database.ts";
import { jsonb } from "../../../database/sql.ts";

export function loadPayItems(db: Db): Promise<PayItem[]> {
  return db
    .selectFrom("payItems")
    .select(["key", "item", "code", sql<Translated>`name`.as("name")])
    .orderBy("position")
    .execute();
}

/** An item that is there already keeps its code and name. */
export async function addPayItems(db: Db, items: PayItem[]): Promise<void> {
  await db
    .insertInto("payItems")
    .values(items.map((item) => ({ ...item, name: jsonb(item.name) })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function writePayItem(db: Db, item: PayItem): Promise<void> {
  const row = { ...item, name: jsonb(item.name) };
  await db
    .insertInto("payItems")
    .values(row)
    .onConflict((conflict) => conflict.columns(["orgId", "key"]).doUpdateSet(row))
    .execute();
}

export async function setPayItemCode(db: Db, key: string, code: string): Promise<void> {
  await db.updateTable("payItems").set({ code }).where("key", "=", key).execute();
}

export async function deletePayItem(db: Db, key: string): Promise<void> {
  await db.deleteFrom("payItems").where("key", "=", key).execute();
}
