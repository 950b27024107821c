import { Refusal } from "@hr/rules/refusals/refusal";
import { checkBookable, type BookedHours } from "@hr/rules/timesheets/bookable";
import type { MemberContext } from "../../context/context.ts";
import { notAllowed } from "../../context/permissions.ts";
import { isOpenTo } from "../projects/is-open-to.ts";

/** Checks the member's new hours, or their edit of stored ones, against the project and its task. */
export async function checkProjectTakesHours(
  { db, member }: MemberContext,
  entry: BookedHours,
  stored?: BookedHours,
): Promise<void> {
  const { projectId, taskId } = entry;
  if (projectId === null && taskId !== null) throw new Refusal("REQUIRED", { field: "project" });
  if (projectId === null) return;

  // The lock keeps the task from being deleted as unused before these hours are stored.
  const task = db
    .selectFrom("projectTasks")
    .select("active")
    .where("id", "=", taskId)
    .where("projectId", "=", projectId)
    .forShare();
  const { active, isOpen, isTaskActive } = await db
    .selectFrom("projects")
    .select(["active", isOpenTo(member.id).as("isOpen"), task.as("isTaskActive")])
    .where("id", "=", projectId)
    .executeTakeFirstOrThrow(notAllowed);
  checkBookable(entry, stored, {
    isProjectArchived: !active,
    isForOthersOnly: !isOpen,
    isTaskArchived: taskId !== null && !isTaskActive,
  });
}
