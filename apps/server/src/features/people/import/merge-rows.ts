import { randomUUID } from "node:crypto";
import type { CalendarDate } from "@hr/rules/calendar/dates";
import { foldName } from "@hr/rules/imports/cells";
import type { Language } from "@hr/rules/language";
import { NO_NAMES, withWholeName } from "@hr/rules/people/names";
import type { PersonRow } from "@hr/rules/people/person-row";
import { rightsOf } from "@hr/rules/people/role-choice";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { RefuseRow } from "../../../imports/define-import.ts";
import type { NamedList } from "../../organisation/named-list.ts";
import type { Person } from "../queries.ts";

interface Site {
  id: string;
  name: string;
  city: string;
}

/** Someone in the company as the import would leave it. They are in the file, already here, or both. */
export interface Merged {
  row: PersonRow | null;
  before: Person | null;
  after: Person;
}

export interface Company {
  people: Person[];
  /** The first is where newcomers work unless their row says otherwise. */
  sites: Site[];
  profiles: NamedList;
  today: CalendarDate;
  language: Language;
}

/** Lays the rows over the people who are stored. An empty cell leaves what is there. */
export function mergeRows(company: Company, rows: PersonRow[], refuse: RefuseRow<PersonRow>): Merged[] {
  const byEmail = new Map<string, Merged>(
    company.people.map((person) => [person.email, { row: null, before: person, after: person }]),
  );
  for (const row of rows) {
    const before = byEmail.get(row.email)?.before ?? null;
    const person = before ?? newcomer(company, row);
    const profile = row.profile ? company.profiles.find(row.profile) : null;
    const site = row.site ? findSite(company.sites, row.site) : null;
    if (row.site && !site) refuse(row, new Refusal("UNKNOWN_SITE", { field: "site" }));

    const after: Person = {
      ...person,
      ...withWholeName(person, foldName(row.name) === foldName(person.name) ? person.name : row.name),
      language: row.language ?? person.language,
      siteName: site?.name ?? person.siteName,
      profileId: profile?.id ?? person.profileId,
      profileName: profile?.name ?? person.profileName,
      payrollNumber: payrollNumberOf(row, person),
      hireDate: row.hireDate ?? person.hireDate,
      leavingDate: row.leavingDate ?? person.leavingDate,
      exemptFromClocking: row.exemptFromClocking ?? person.exemptFromClocking,
    };
    byEmail.set(row.email, { row, before, after });
  }
  return [...byEmail.values()];
}

function newcomer({ sites, today, language }: Company, { name, email, role }: PersonRow): Person {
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
    managerId: null,
    managerName: null,
    profileId: null,
    profileName: null,
    payrollNumber: null,
    employments: [],
    hireDate: today,
    leavingDate: null,
    siteName: sites[0]?.name ?? null,
    scheduleName: null,
    contractName: null,
    exemptFromClocking: false,
    teamSize: 0,
    successorId: null,
    successorName: null,
    isFallbackApprover: false,
  };
}

function findSite(sites: Site[], text: string): Site | null {
  const named = sites.find(({ name }) => foldName(name) === foldName(text));
  const [inCity, another] = sites.filter(({ city }) => foldName(city) === foldName(text));
  return named ?? (inCity && !another ? inCity : null);
}

/** Excel drops leading zeros when it opens a CSV file, and that must not rewrite a stored `00042`. */
function payrollNumberOf(row: PersonRow, { payrollNumber: stored }: Person): string | null {
  return row.payrollNumber === null || row.payrollNumber === stored?.replace(/^0+/, "") ? stored : row.payrollNumber;
}
