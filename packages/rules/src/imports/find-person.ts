import { groupBy } from "../group-by.ts";
import { foldText } from "../search.ts";
import { foldName } from "./cells.ts";
import { codeKey, finder, theOnly, type Finder } from "./finders.ts";

export interface ListedPerson {
  /** The legal one. Anyone could choose to go by somebody else's. */
  name: string;
  email: string | null;
  payrollNumber: string | null;
}

export type PeopleIndex<Person> = Record<"byEmail" | "byPayrollNumber" | "byName", Finder<Person>>;

/** Lists say `Niccolò D'Angelo`, `D'ANGELO NICCOLO'` and `Dangelo, Niccolo`. */
export function personKey(name: string): string {
  const words = foldText(name).match(/[^\s.,-]+/g);
  return words?.sort().join(" ") ?? name;
}

export function indexPeople<Person extends ListedPerson>(people: readonly Person[]): PeopleIndex<Person> {
  return {
    byEmail: finder(people, ({ email }) => email, foldName),
    byPayrollNumber: finder(people, ({ payrollNumber }) => payrollNumber, codeKey),
    byName: namesakeFinder(people),
  };
}

/** A list that drops accents or turns names round cannot tell two such people apart, so no spelling wins. */
function namesakeFinder<Person extends ListedPerson>(people: readonly Person[]): Finder<Person> {
  const byKey = groupBy(people, ({ name }) => personKey(name));
  return (cell) => byKey.get(personKey(cell)) ?? [];
}

/** The person whose e-mail address, payroll number or full name is in the cell. */
export function findPerson<Person>(people: PeopleIndex<Person>, cell: string): Person | "unknown" | "ambiguous" {
  const identified = [...people.byEmail(cell), ...people.byPayrollNumber(cell)];
  const found = identified.length > 0 ? identified : people.byName(cell);
  return found.length === 0 ? "unknown" : (theOnly(found) ?? "ambiguous");
}
