import { randomUUID } from "node:crypto";
import { budgetAfter, checkBudget, type ProjectInput } from "@hr/rules/projects/project";
import { checkTasks, tasksAfter } from "@hr/rules/projects/tasks";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { MemberContext } from "../../context/context.ts";
import { lockOrganisation } from "../../context/lock-organisation.ts";
import { notAllowed, requirePermission } from "../../context/permissions.ts";
import type { Db } from "../../database/database.ts";
import { anyOf, refuseBreachOf } from "../../database/sql.ts";
import { auditSetting } from "../organisation/audit/audit.ts";
import { applyNewLeads, hasNewLead } from "./apply-new-leads.ts";
import { describeProject, PROJECT_LABELS, THE_PROJECT } from "./labels.ts";
import { loadProject } from "./project-queries.ts";
import { writeMembers, writeTasks } from "./write-members-and-tasks.ts";

export async function saveProject(context: MemberContext, input: ProjectInput): Promise<string> {
  const { db, member, organisation } = context;
  const { id: storedId, memberIds, tasks, ...fields } = input;
  requirePermission(member, "organisation.manage");
  checkBudget(input);
  checkTasks(tasks ?? []);

  await lockOrganisation(db);
  const before = storedId ? await loadProject(context, storedId) : null;
  // Those who were named before they left may stay.
  const addedIds = (memberIds ?? []).filter((id) => !before?.members.some((listed) => listed.id === id));
  if (addedIds.length > 0) await requireEmployees(db, addedIds, "memberIds");
  if (input.leadId && input.leadId !== before?.leadId) await requireEmployees(db, [input.leadId], "leadId");

  const project = { ...fields, ...budgetAfter(before, input) };
  const write = before
    ? db.updateTable("projects").set(project).where("id", "=", before.id).returning("id")
    : db.insertInto("projects").values(project).returning("id");
  const { id } = await write
    .executeTakeFirstOrThrow()
    .catch(refuseBreachOf("projects_code", new Refusal("PROJECT_CODE_TAKEN", { field: "code" })));
  if (memberIds) await writeMembers(db, [{ id, memberIds }]);
  if (tasks) await writeTasks(db, [{ id, tasks: tasksAfter(before?.tasks ?? [], tasks, randomUUID) }]);

  const after = await loadProject(context, id);
  // A lead approves hours, and no key may choose who does that.
  if (context.caller.kind === "key" && hasNewLead({ before, after })) {
    throw new Refusal("PROJECT_LEAD_BY_KEY", { field: "leadId" });
  }
  await auditSetting(
    context,
    { noun: THE_PROJECT, labels: PROJECT_LABELS },
    before && describeProject(before, organisation.currency),
    describeProject(after, organisation.currency),
  );
  await applyNewLeads(context, [{ before, after }]);
  return id;
}

async function requireEmployees(db: Db, ids: string[], field: string): Promise<void> {
  const people = await db
    .selectFrom("members")
    .select(["name", "active", "employed"])
    .where("id", "=", anyOf(ids))
    .execute();
  if (people.length < new Set(ids).size) throw notAllowed();
  const outsider = people.find(({ active, employed }) => !active || !employed);
  if (outsider) throw new Refusal("PROJECT_PERSON_NOT_EMPLOYED", { field, values: { name: outsider.name } });
}
