import { can } from "@hr/rules/accounts/access";
import { findPerson, indexPeople } from "@hr/rules/imports/find-person";
import type { PersonRow } from "@hr/rules/people/person-row";
import { roleAsLeader } from "@hr/rules/people/role-choice";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { RefuseRow } from "../../../imports/define-import.ts";
import type { Person } from "../queries.ts";
import type { Merged } from "./merge-rows.ts";

const NOT_FOUND = { unknown: "UNKNOWN_MANAGER", ambiguous: "MANAGER_AMBIGUOUS" } as const;

/** Gives each person the manager that their row names. An employee who is named becomes a manager. */
export function linkManagers(everyone: Merged[], refuse: RefuseRow<PersonRow>): Merged[] {
  // Someone who is in the file bears the name that it gives them.
  const candidates = everyone
    .map(({ row, after }) => ({ ...after, name: row?.name ?? after.legalName, shownName: after.name }))
    .filter((person) => person.status !== "deactivated" && can(promoted(person), "team.lead"));
  const people = indexPeople(candidates);

  function managerIn(row: PersonRow | null): { id: string; shownName: string } | null {
    if (!row?.manager) return null;
    const found = findPerson(people, row.manager);
    if (typeof found === "object" && found.email) return found;
    refuse(
      row,
      new Refusal(typeof found === "object" ? "MANAGER_NEEDS_EMAIL" : NOT_FOUND[found], { field: "manager" }),
    );
    return null;
  }

  const linked = everyone.map((one) => {
    const manager = managerIn(one.row);
    return manager ? { ...one, after: { ...one.after, managerId: manager.id, managerName: manager.shownName } } : one;
  });
  const leaderIds = new Set(linked.map(({ after }) => after.managerId));
  return linked.map((one) => (leaderIds.has(one.after.id) ? { ...one, after: promoted(one.after) } : one));
}

function promoted(person: Person): Person {
  return { ...person, role: roleAsLeader(person.role) };
}
