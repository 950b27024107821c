import type { ProvidedCost, TripDay } from "@hr/rules/trips/provisions";
import type { NotNull } from "kysely";
import type { Db } from "../../database/database.ts";
import { anyOf } from "../../database/sql.ts";

/** The person's meals and lodging that may bear on these days, whether or not they were put on the trip. */
export function loadProvidedCosts(db: Db, memberId: string, days: TripDay[]): Promise<ProvidedCost[]> {
  const dates = anyOf(days.map(({ date }) => date));
  const tripIds = anyOf([...new Set(days.map(({ tripId }) => tripId))]);
  return db
    .selectFrom("expenseParts as part")
    .innerJoin("expenseCategories as category", "category.id", "part.categoryId")
    .select(["part.id as expenseId", "date", "tripId", "provides"])
    .where("memberId", "=", memberId)
    .where("provides", "is not", null)
    .where((eb) => eb("amountBase", ">", 0).or("amountBase", "is", null))
    .where((eb) => eb("date", "=", dates).or("tripId", "=", tripIds))
    .$narrowType<{ expenseId: NotNull; date: NotNull; provides: NotNull }>()
    .execute();
}
