import { groupBy } from "../group-by.ts";
import { personKey } from "../imports/find-person.ts";
import { codeKey, finder, theOnly } from "../imports/finders.ts";
import { Refusal } from "../refusals/refusal.ts";
import type { Identifiers } from "./without-email.ts";

const IDENTIFIERS = ["email", "payrollNumber", "codiceFiscale"] as const;

interface Listed extends Identifiers {
  name: string;
}

interface Stored extends Required<Identifiers> {
  legalName: string;
  pendingEmail: string | null;
}

/**
 * Gives the function that finds the person whom a staff list's row is about, or null for a newcomer. The address
 * decides. Where the row or the person has none, the codice fiscale does, and then the payroll number.
 */
export function rowIdentifier<Person extends Stored>(people: readonly Person[]): (row: Listed) => Person | null {
  const byEmail = groupBy(people, ({ email }) => email);
  const byPendingEmail = groupBy(people, ({ pendingEmail }) => pendingEmail);
  const byCodiceFiscale = groupBy(people, ({ codiceFiscale }) => codiceFiscale);
  const byPayrollNumber = finder(people, ({ payrollNumber }) => payrollNumber, codeKey);
  const byName = groupBy(people, ({ legalName }) => personKey(legalName));

  return (row) => {
    const addressed = row.email && (byEmail.get(row.email) ?? byPendingEmail.get(row.email));
    if (addressed) return addressed[0];

    const coded = row.codiceFiscale && byCodiceFiscale.get(row.codiceFiscale)?.[0];
    if (coded && !bothHave("email", row, coded)) return coded;

    const numbered = row.payrollNumber && theOnly(byPayrollNumber(row.payrollNumber));
    if (numbered && !bothHave("email", row, numbered) && !bothHave("codiceFiscale", row, numbered)) {
      // A mistyped or reused number must not give one person's history to another.
      if (personKey(numbered.legalName) === personKey(row.name)) return numbered;
      throw new Refusal("NUMBER_HAS_OTHER_NAME", { field: "payrollNumber", values: { name: numbered.legalName } });
    }

    const namesakes = byName.get(personKey(row.name)) ?? [];
    if (namesakes.every((person) => IDENTIFIERS.some((identifier) => bothHave(identifier, row, person)))) return null;
    throw new Refusal("MAY_BE_SAME_PERSON", { field: "name" });
  };
}

function bothHave(identifier: keyof Identifiers, row: Identifiers, person: Identifiers): boolean {
  return Boolean(row[identifier] && person[identifier]);
}
