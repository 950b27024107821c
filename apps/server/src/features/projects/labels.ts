import { formatDuration } from "@hr/rules/calendar/format-dates";
import { translatedAmount } from "../../translated.ts";
import type { AuditValue } from "../organisation/audit/audit.ts";
import { ACTIVE, NAME } from "../organisation/labels.ts";
import type { Project } from "./project-queries.ts";

export const THE_PROJECT = { en: "the project", it: "il progetto" };

export const PROJECT_LABELS = {
  code: { en: "Code", it: "Codice" },
  name: NAME,
  customerName: { en: "Customer", it: "Cliente" },
  leadName: { en: "Project lead", it: "Capo progetto" },
  members: { en: "Members", it: "Membri" },
  tasks: { en: "Tasks", it: "Attività" },
  budget: { en: "Budget", it: "Budget" },
  active: ACTIVE,
};

type ProjectInWords = Record<keyof typeof PROJECT_LABELS, AuditValue> & { name: string };

/** A project as the audit log and an import's preview show it. */
export function describeProject(project: Project, currency: string): ProjectInWords {
  const { members, tasks, budgetMinutes, budgetAmount } = project;
  const hours = budgetMinutes === null ? null : formatDuration(budgetMinutes);
  return {
    ...project,
    members: namesOf(members),
    tasks: namesOf(tasks.filter(({ active }) => active)),
    budget: budgetAmount === null ? hours : translatedAmount(budgetAmount, currency),
  };
}

/** Sorted, so that another order is no change. */
function namesOf(records: { name: string }[]): string | null {
  const names = records.map(({ name }) => name);
  return names.toSorted().join("; ") || null;
}
