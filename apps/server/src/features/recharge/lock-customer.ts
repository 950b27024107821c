import type { Db } from "../../database/database.ts";

/** Makes billing a customer and undoing their statements take turns, until the transaction ends. */
export async function lockCustomer(db: Db, customerId: string): Promise<void> {
  await db.selectFrom("customers").select("id").where("id", "=", customerId).forNoKeyUpdate().execute();
}
