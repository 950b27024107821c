import { workingAreas, type Flags } from "@hr/rules/organisation/areas";
import type { Db } from "../../database/database.ts";

export async function loadFlags(db: Db): Promise<Flags> {
  const { areas, ...switches } = await db
    .selectFrom("organisationFlags")
    .select(["areas", "mealVouchersEnabled", "smartWorkingEnabled"])
    .executeTakeFirstOrThrow();
  return { ...switches, areas: workingAreas(areas) };
}
