import { workingAreas, type Flags } from "@hr/rules/organisation/areas";
import type { Db } from "../../database/database.ts";

export function selectFlags(db: Db) {
  return db.selectFrom("organisationFlags").select(["areas", "mealVouchersEnabled", "smartWorkingEnabled"]);
}

export async function loadFlags(db: Db): Promise<Flags> {
  const stored = await selectFlags(db).executeTakeFirstOrThrow();
  return { ...stored, areas: workingAreas(stored.areas) };
}
