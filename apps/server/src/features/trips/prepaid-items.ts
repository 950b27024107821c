import type { PrepaidItemInput } from "@hr/rules/trips/trip-request";
import { notAllowed } from "../../context/permissions.ts";
import { shownName } from "../../context/reader-language.ts";
import type { Db } from "../../database/database.ts";

export interface PrepaidItem extends PrepaidItemInput {
  categoryName: string;
}

export function loadPrepaidItems(db: Db, tripId: string): Promise<PrepaidItem[]> {
  return db
    .selectFrom("tripPrepaidItems")
    .innerJoin("expenseCategories", "expenseCategories.id", "tripPrepaidItems.categoryId")
    .select(["description", "categoryId", shownName("expenseCategories").as("categoryName"), "amount"])
    .where("tripId", "=", tripId)
    .orderBy("tripPrepaidItems.position")
    .execute();
}

export async function replacePrepaidItems(db: Db, tripId: string, items: PrepaidItemInput[]): Promise<void> {
  await db.deleteFrom("tripPrepaidItems").where("tripId", "=", tripId).execute();
  if (items.length === 0) return;

  // Mileage and allowances are priced from HR's rates, so nobody may name an amount for them.
  const purchases = await db.selectFrom("expenseCategories").select("id").where("kind", "=", "purchase").execute();
  if (!items.every(({ categoryId }) => purchases.some(({ id }) => id === categoryId))) throw notAllowed();

  await db
    .insertInto("tripPrepaidItems")
    .values(items.map((item, position) => ({ ...item, tripId, position })))
    .execute();
}
