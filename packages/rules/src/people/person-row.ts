import { z } from "zod";
import { ROLES, type Role } from "../accounts/roles.ts";
import type { TableRow } from "../imports/table-row.ts";
import { dateField, emailField, nameField, requiredText } from "../input/fields.ts";
import { parseInput } from "../input/parse-input.ts";
import { LANGUAGES } from "../language.ts";
import { Refusal } from "../refusals/refusal.ts";
import { LANGUAGE_CHOICES, ROLE_CHOICES, type PEOPLE_LAYOUT } from "./import-layout.ts";
import { payrollNumberField } from "./inputs.ts";
import { asksForSites } from "./role-choice.ts";

type Column = (typeof PEOPLE_LAYOUT.columns)[number]["key"];

const personRow = z.object({
  name: nameField,
  email: emailField,
  role: z.enum(ROLES).nullable(),
  manager: requiredText(254).nullable(),
  site: nameField.nullable(),
  profile: nameField.nullable(),
  payrollNumber: payrollNumberField.nullable(),
  language: z.enum(LANGUAGES).nullable(),
  hireDate: dateField.nullable(),
  leavingDate: dateField.nullable(),
  exemptFromClocking: z.boolean().nullable(),
});

/** Null stands for an empty cell. */
export type PersonRow = z.output<typeof personRow>;

export function readPersonRow(row: TableRow<Column>): PersonRow {
  return parseInput(personRow, {
    name: [row.text("name"), row.text("surname")].map(capitalise).join(" ").replace(/\s+/g, " "),
    email: row.text("email"),
    role: row.has("role") ? readRole(row) : null,
    manager: row.text("manager") || null,
    site: row.text("site") || null,
    profile: row.text("profile") || null,
    payrollNumber: row.text("payrollNumber") || null,
    language: row.has("language") ? row.choice("language", LANGUAGE_CHOICES) : null,
    hireDate: row.has("hireDate") ? row.date("hireDate") : null,
    leavingDate: row.has("leavingDate") ? row.date("leavingDate") : null,
    exemptFromClocking: row.has("exemptFromClocking") ? row.yesNo("exemptFromClocking") : null,
  });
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
