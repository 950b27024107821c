import { Refusal } from "@hr/rules/refusals/refusal";
import { notAllowed } from "../../context/permissions.ts";
import type { Db } from "../../database/database.ts";

export async function checkProjectTakesHours(db: Db, projectId: string | null): Promise<void> {
  if (projectId === null) return;
  const { active } = await db
    .selectFrom("projects")
    .select("active")
    .where("id", "=", projectId)
    .executeTakeFirstOrThrow(notAllowed);
  if (!active) throw new Refusal("HOURS_ON_ARCHIVED_PROJECT", { field: "project" });
}
