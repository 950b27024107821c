import type { ProjectTask } from "@hr/rules/projects/tasks";
import { sql } from "kysely";
import { batchesOf } from "../../database/batches.ts";
import type { Db } from "../../database/database.ts";
import { anyOf } from "../../database/sql.ts";

const IS_UNUSED = sql<boolean>`
  not exists (select from time_entries where task_id = project_tasks.id)
  and not exists (select from timer_runs where task_id = project_tasks.id)
`;

export async function writeMembers(db: Db, projects: { id: string; memberIds: string[] }[]): Promise<void> {
  const projectIds = projects.map(({ id }) => id);
  await db.deleteFrom("projectMembers").where("projectId", "=", anyOf(projectIds)).execute();

  const rows = projects.flatMap(({ id, memberIds }) =>
    [...new Set(memberIds)].map((memberId) => ({ projectId: id, memberId })),
  );
  for (const batch of batchesOf(rows)) await db.insertInto("projectMembers").values(batch).execute();
}

/** Of the tasks that are no longer active, only those that have been used are kept. */
export async function writeTasks(db: Db, projects: { id: string; tasks: ProjectTask[] }[]): Promise<void> {
  const rows = projects.flatMap(({ id, tasks }) => tasks.map((task) => ({ ...task, projectId: id })));
  for (const batch of batchesOf(rows)) {
    await db
      .insertInto("projectTasks")
      .values(batch)
      .onConflict((conflict) =>
        conflict
          .column("id")
          .doUpdateSet((eb) => ({ name: eb.ref("excluded.name"), active: eb.ref("excluded.active") })),
      )
      .execute();
  }

  const archivedIds = rows.filter(({ active }) => !active).map(({ id }) => id);
  await db.deleteFrom("projectTasks").where("id", "=", anyOf(archivedIds)).where(IS_UNUSED).execute();
}
