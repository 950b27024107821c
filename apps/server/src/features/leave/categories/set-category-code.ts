import type { Db } from "../../../database/database.ts";

/** The caller checks permission, and audits. */
export async function setCategoryCode(db: Db, id: string, payCode: string): Promise<void> {
  await db.updateTable("absenceCategories").set({ payCode }).where("id", "=", id).execute();
}
