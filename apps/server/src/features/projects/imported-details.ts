import { randomUUID } from "node:crypto";
import { foldName } from "@hr/rules/imports/cells";
import { indexPeople, type ListedPerson, type PeopleIndex } from "@hr/rules/imports/find-person";
import { budgetAfter } from "@hr/rules/projects/project";
import { budgetIn, membersIn, personIn, type ProjectRow } from "@hr/rules/projects/project-row";
import { tasksAfter } from "@hr/rules/projects/tasks";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { Db } from "../../database/database.ts";
import { selectListedEmployees } from "../people/listed-employees.ts";
import type { Project } from "./project-queries.ts";

type Details = Pick<Project, "leadId" | "leadName" | "members" | "tasks" | "budgetMinutes" | "budgetAmount">;

export const NO_DETAILS: Details = {
  leadId: null,
  leadName: null,
  members: [],
  tasks: [],
  budgetMinutes: null,
  budgetAmount: null,
};

interface Employee extends ListedPerson {
  id: string;
  shownName: string;
  active: boolean;
}

export async function loadEmployees(db: Db): Promise<PeopleIndex<Employee>> {
  return indexPeople(await selectListedEmployees(db).select(["members.name as shownName", "active"]).execute());
}

/** The lead, members, tasks and budget that a row gives its project. Each cell that is filled in replaces what is stored. */
export function detailsAfter(
  stored: Details,
  row: ProjectRow,
  { employees, currency }: { employees: PeopleIndex<Employee>; currency: string },
): Details {
  const lead = row.lead ? personIn(employees, row.lead, "lead") : null;
  if (lead && lead.id !== stored.leadId) requireActive(lead, "lead");
  const members = membersIn(employees, row.members);
  for (const member of members) {
    if (!stored.members.some(({ id }) => id === member.id)) requireActive(member, "members");
  }
  const tasks = row.tasks.map(
    (name) => stored.tasks.find((task) => foldName(task.name) === foldName(name)) ?? { name },
  );

  return {
    leadId: lead?.id ?? stored.leadId,
    leadName: lead?.shownName ?? stored.leadName,
    members: members.length > 0 ? members.map(({ id, shownName }) => ({ id, name: shownName })) : stored.members,
    tasks: tasks.length > 0 ? tasksAfter(stored.tasks, tasks, randomUUID) : stored.tasks,
    ...budgetAfter(stored, budgetIn(row, currency)),
  };
}

function requireActive({ active, shownName }: Employee, field: string): void {
  if (!active) throw new Refusal("PROJECT_PERSON_NOT_EMPLOYED", { field, values: { name: shownName } });
}
