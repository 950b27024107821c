import { Refusal } from "../refusals/refusal.ts";

/** What keeps a project or its task from taking a person's new hours. */
export interface Barriers {
  isProjectArchived: boolean;
  isForOthersOnly: boolean;
  isTaskArchived: boolean;
}

export interface BookedHours {
  projectId: string | null;
  taskId: string | null;
  minutes: number;
}

/** Hours that are already stored may stay where they are. Someone who is no longer a member cannot add to them. */
export function checkBookable(entry: BookedHours, stored: BookedHours | undefined, barriers: Barriers): void {
  const keepsProject = entry.projectId === stored?.projectId;
  if (barriers.isProjectArchived && !keepsProject) throw new Refusal("HOURS_ON_ARCHIVED_PROJECT", { field: "project" });
  if (barriers.isForOthersOnly && (!keepsProject || entry.minutes > stored.minutes)) {
    throw new Refusal("NOT_A_PROJECT_MEMBER", { field: "project" });
  }
  if (barriers.isTaskArchived && (!keepsProject || entry.taskId !== stored.taskId)) {
    throw new Refusal("HOURS_ON_ARCHIVED_TASK", { field: "task" });
  }
}
