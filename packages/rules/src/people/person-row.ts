import { z } from "zod";
import { ROLES, type Role } from "../accounts/roles.ts";
import { isInactive } from "../imports/inactive-rows.ts";
import type { TableRow } from "../imports/table-row.ts";
import { dateField, nameField, requiredText } from "../input/fields.ts";
import { parseInput } from "../input/parse-input.ts";
import { LANGUAGES, type Language } from "../language.ts";
import { Refusal } from "../refusals/refusal.ts";
import { bankCodeField, checkBankAccount } from "../reimbursements/bank-account.ts";
import { badgeNumberField } from "./badge-number.ts";
import { parseCodiceFiscale } from "./codice-fiscale.ts";
import { LANGUAGE_CHOICES, ROLE_CHOICES, type PEOPLE_LAYOUT } from "./import-layout.ts";
import { optionalEmailField, payrollNumberField } from "./inputs.ts";
import { asksForSites } from "./role-choice.ts";
import { checkIdentified } from "./without-email.ts";

type Column = (typeof PEOPLE_LAYOUT.columns)[number]["key"];

const MICROSOFT_GUEST = "#EXT#";
const SURNAME_FIRST = /^([^,]*[^, ]), ?(?!(?:jr|sr|ii|iii|phd|mba)\b)([^, ][^,]*)$/i;

const personRow = z.object({
  name: nameField,
  /** These two are there only where the file keeps them apart. */
  givenName: nameField.nullable(),
  surname: nameField.nullable(),
  email: optionalEmailField,
  role: z.enum(ROLES).nullable(),
  manager: requiredText(254).nullable(),
  site: nameField.nullable(),
  profile: nameField.nullable(),
  payrollNumber: payrollNumberField.nullable(),
  codiceFiscale: z.string().nullable(),
  badgeNumber: badgeNumberField.nullable(),
  iban: bankCodeField.nullable(),
  department: nameField.nullable(),
  language: z.enum(LANGUAGES).nullable(),
  hireDate: dateField.nullable(),
  leavingDate: dateField.nullable(),
  exemptFromClocking: z.boolean().nullable(),
  keepsTimesheet: z.boolean().nullable(),
  schedule: nameField.nullable(),
  cycleDay: z.int().min(1).nullable(),
  contract: nameField.nullable(),
  termsFrom: dateField.nullable(),
});

/** Null stands for an empty cell. */
export type PersonRow = z.output<typeof personRow>;
type Names = Pick<PersonRow, "name" | "givenName" | "surname">;

/** A directory also lists guests, and the blocked accounts of people who left on a day that it does not give. */
export interface LeftOutRow {
  leftOut: string;
}

export function readPersonRow(row: TableRow<Column>): PersonRow | LeftOutRow {
  const names = readNames(row);
  const leavingDate = row.optionalDate("leavingDate");
  const isGuest = row.text("userName").includes(MICROSOFT_GUEST);
  if (isGuest || (isInactive(row) && !leavingDate)) return { leftOut: names.name };

  const person = parseInput(personRow, {
    ...names,
    email: row.text("email") || row.text("userName"),
    role: row.has("role") ? readRole(row) : null,
    manager: row.text("manager") || null,
    site: row.text("site") || null,
    profile: row.text("profile") || null,
    payrollNumber: row.text("payrollNumber") || null,
    codiceFiscale: row.has("codiceFiscale") ? parseCodiceFiscale(row.text("codiceFiscale")) : null,
    badgeNumber: row.text("badgeNumber") || null,
    iban: row.text("iban") || null,
    department: row.text("department") || null,
    language: row.has("language") ? readLanguage(row) : null,
    hireDate: row.optionalDate("hireDate"),
    leavingDate,
    exemptFromClocking: row.has("exemptFromClocking") ? row.yesNo("exemptFromClocking") : null,
    keepsTimesheet: row.has("keepsTimesheet") ? row.yesNo("keepsTimesheet") : null,
    schedule: row.text("schedule") || null,
    cycleDay: row.has("cycleDay") ? row.number("cycleDay") : null,
    contract: row.text("contract") || null,
    termsFrom: row.optionalDate("termsFrom"),
  });
  checkIdentified(person);
  if (person.iban) checkBankAccount({ holder: person.name, iban: person.iban });
  return person;
}

function readNames(row: TableRow<Column>): Names {
  const tidy = (key: Column): string => capitalise(row.text(key)).replace(/\s+/g, " ");
  if (row.has("name") && row.has("surname")) return namesOf(tidy("name"), tidy("surname"));

  // A directory's display name may be a nickname, and a lone "Name" may be only the given one.
  const name = tidy(row.text("fullName").length > row.text("name").length ? "fullName" : "name");
  const [, surname, givenName] = SURNAME_FIRST.exec(name) ?? [];
  return surname && givenName ? namesOf(givenName, surname) : { name, givenName: null, surname: null };
}

function namesOf(givenName: string, surname: string): Names {
  return { name: `${givenName} ${surname}`, givenName, surname };
}

/** A directory gives a tag such as `it-IT`, and may have one that the app does not speak. */
function readLanguage(row: TableRow<Column>): Language | null {
  const [, tagged] = /^([a-z]{2})[-_][a-z]{2}$/.exec(row.text("language").toLowerCase()) ?? [];
  if (!tagged) return row.choice("language", LANGUAGE_CHOICES);
  return LANGUAGES.find((language) => language === tagged) ?? null;
}

function readRole(row: TableRow<Column>): Role {
  const role = row.choice("role", ROLE_CHOICES);
  if (asksForSites(role)) throw new Refusal("ROLE_NOT_IMPORTED", { field: "role" });
  return role;
}

/** Payroll programs write names in capitals. A name in mixed case, such as `de Vries`, is left as it is. */
function capitalise(name: string): string {
  if (name !== name.toUpperCase() && name !== name.toLowerCase()) return name;
  return name.toLowerCase().replace(/(^|[\s'’-])[^\s'’-]/g, (start) => start.toUpperCase());
}
