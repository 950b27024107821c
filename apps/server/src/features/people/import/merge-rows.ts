import { randomUUID } from "node:crypto";
import type { CalendarDate } from "@hr/rules/calendar/dates";
import type { Language } from "@hr/rules/language";
import { startsAnother, withDates } from "@hr/rules/people/employment";
import { rowIdentifier } from "@hr/rules/people/identify-row";
import { namesFromList, NO_NAMES, withWholeName } from "@hr/rules/people/names";
import type { PersonRow } from "@hr/rules/people/person-row";
import { rightsOf } from "@hr/rules/people/role-choice";
import { orRefusal } from "@hr/rules/refusals/or-refusal";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { RefuseRow } from "../../../imports/define-import.ts";
import type { NamedList } from "../../organisation/named-list.ts";
import type { Person } from "../queries.ts";

/** Someone in the company as the import would leave it. They are in the file, already here, or both. */
export interface Merged {
  row: PersonRow | null;
  before: Person | null;
  after: Person;
}

export interface Company {
  people: Person[];
  profiles: NamedList;
  today: CalendarDate;
  language: Language;
}

/** Lays the rows over the people who are stored. An empty cell leaves what is there. */
export function mergeRows(company: Company, rows: PersonRow[], refuse: RefuseRow<PersonRow>): Merged[] {
  const byId = new Map<string, Merged>(
    company.people.map((person) => [person.id, { row: null, before: person, after: person }]),
  );
  const identify = rowIdentifier(company.people);

  for (const row of rows) {
    const before = orRefusal(() => identify(row));
    if (before instanceof Refusal) {
      refuse(row, before);
      continue;
    }
    if (before && byId.get(before.id)?.row) refuse(row, new Refusal("ROW_REPEATED", { field: "name" }));

    const person = before ?? newcomer(company, row);
    const profile = row.profile ? company.profiles.find(row.profile) : null;
    if (profile && !profile.active && profile.id !== person.profileId) {
      refuse(row, new Refusal("NAME_ARCHIVED", { field: "profile" }));
    }

    const after: Person = {
      ...person,
      ...namesFromList(person, row),
      email: person.email || row.email,
      department: row.department ?? person.department,
      codiceFiscale: row.codiceFiscale ?? person.codiceFiscale,
      language: row.language ?? person.language,
      profileId: profile?.id ?? person.profileId,
      profileName: profile?.name ?? person.profileName,
      payrollNumber: numberAfter(person.payrollNumber, row.payrollNumber),
      badgeNumber: numberAfter(person.badgeNumber, row.badgeNumber),
      ...datesAfter(person, row, company.today),
    };
    byId.set(person.id, { row, before, after });
  }
  return [...byId.values()];
}

function newcomer({ today, language }: Company, { name, email, role }: PersonRow): Person {
  return {
    id: randomUUID(),
    ...withWholeName(NO_NAMES, name),
    email,
    pendingEmail: null,
    department: null,
    codiceFiscale: null,
    ...rightsOf({ role: role ?? "employee" }),
    managedSites: null,
    language,
    status: "notInvited",
    mailStatus: null,
    managerId: null,
    managerName: null,
    profileId: null,
    profileName: null,
    payrollNumber: null,
    badgeNumber: null,
    employments: [],
    hireDate: today,
    leavingDate: null,
    siteName: null,
    scheduleName: null,
    contractName: null,
    exemptFromClocking: false,
    teamSize: 0,
    successorId: null,
    successorName: null,
    isFallbackApprover: false,
    erasedAt: null,
  };
}

/** A new employment does not take over the leaving date of the last one. */
function datesAfter(
  person: Person,
  row: PersonRow,
  today: CalendarDate,
): Pick<Person, "hireDate" | "leavingDate" | "employments"> {
  const hireDate = row.hireDate ?? person.hireDate;
  const keptLeavingDate = startsAnother(person.employments, hireDate, today) ? null : person.leavingDate;
  const dates = { hireDate, leavingDate: row.leavingDate ?? keptLeavingDate };
  return { ...dates, employments: withDates(person.employments, dates, today) };
}

/** Excel drops leading zeros when it opens a CSV file, and that must not rewrite a stored `00042`. */
function numberAfter(stored: string | null, listed: string | null): string | null {
  return listed === null || listed === stored?.replace(/^0+/, "") ? stored : listed;
}
