import { findPerson, indexPeople } from "@hr/rules/imports/find-person";
import { badgeKey } from "@hr/rules/people/badge-number";
import type { CodeKind } from "@hr/rules/terminals/punch-layout";
import type { Db } from "../../../database/database.ts";
import { selectListedEmployees } from "../../people/listed-employees.ts";

export type FindHolder = (codeKind: CodeKind, code: string) => { id: string; name: string } | undefined;

/** Gives the function that finds the employee whom a file's code stands for today. */
export async function loadCodeHolders(db: Db): Promise<FindHolder> {
  const employees = await selectListedEmployees(db).select("badgeNumber").execute();
  const byBadge = new Map(employees.map((person) => [person.badgeNumber && badgeKey(person.badgeNumber), person]));
  const people = indexPeople(employees);

  return (codeKind, code) => {
    const found = codeKind === "badge" ? byBadge.get(code) : findPerson(people, code);
    return typeof found === "object" ? found : undefined;
  };
}
