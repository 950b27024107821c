import type { CalendarDate } from "../calendar/dates.ts";
import { foldName } from "../imports/cells.ts";

export const NAME_KINDS = ["person", "project"] as const;
export type NameKind = (typeof NAME_KINDS)[number];

export const MAX_NAME_LENGTH = 300;

/** One entry as a tracker or a file gives it. What it does not say is empty text. */
export interface TrackedTime {
  /** The day on which it began, on its author's own clock. */
  date: CalendarDate;
  seconds: number;
  personName: string;
  email: string;
  projectName: string;
  projectCode: string;
  customerName: string;
  billable: boolean;
  note: string;
  /** Only a file gives these two. */
  payrollNumber?: string;
  type?: string;
}

/** What the entry's person or project is called. Two customers' projects may share a name, so it includes the customer. */
export function trackedName(kind: NameKind, time: TrackedTime): string {
  const project = time.projectName || time.projectCode;
  const names = {
    person: time.email || time.personName || (time.payrollNumber ?? ""),
    project: project && time.customerName ? `${project} (${time.customerName})` : project,
  };
  return Array.from(names[kind]).slice(0, MAX_NAME_LENGTH).join("").trim();
}

/** The same for every spelling of the name. */
export function trackedKey(kind: NameKind, time: TrackedTime): string {
  return foldName(trackedName(kind, time));
}
