import { rolesWith } from "@hr/rules/accounts/access";
import type { Db } from "../../database/database.ts";

/** Anyone can rename themselves, so the names of these people may be somebody else's. HR's word is trusted. */
export async function loadSelfNamedIds(db: Db): Promise<Set<string>> {
  const people = await db
    .selectFrom("members")
    .select("id")
    .where("replacedName", "is not", null)
    .where("role", "not in", rolesWith("people.manage", "everyone"))
    .execute();
  return new Set(people.map(({ id }) => id));
}
