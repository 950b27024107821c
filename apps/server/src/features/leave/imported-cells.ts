import type { CellChoice } from "@hr/rules/imports/cells";
import { findPerson, type PeopleIndex } from "@hr/rules/imports/find-person";
import type { AbsenceCategory } from "@hr/rules/leave/category";
import { Refusal } from "@hr/rules/refusals/refusal";

export function requirePerson<Person>(people: PeopleIndex<Person>, cell: string): Person {
  const person = findPerson(people, cell);
  if (person === "unknown") throw new Refusal("OPENING_BALANCE_PERSON_UNKNOWN", { field: "person" });
  if (person === "ambiguous") throw new Refusal("OPENING_BALANCE_PERSON_AMBIGUOUS", { field: "person" });
  return person;
}

/** A pay code names a category only if no other has it. */
export function categoryChoices(categories: AbsenceCategory[]): CellChoice<AbsenceCategory>[] {
  const byPayCode = Map.groupBy(categories, ({ payCode }) => payCode);
  return categories.map((category) => ({
    value: category,
    name: category.names,
    aliases: category.payCode && byPayCode.get(category.payCode)?.length === 1 ? [category.payCode] : [],
  }));
}
