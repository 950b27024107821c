import { parseCodiceFiscale } from "@hr/rules/people/codice-fiscale";
import type { InvitationInput } from "@hr/rules/people/inputs";
import { namesAfter, replacedNameOf, type Names } from "@hr/rules/people/names";
import type { NotNull } from "kysely";
import type { MemberContext } from "../../context/context.ts";
import { requirePermission } from "../../context/permissions.ts";

const MAX_DEPARTMENTS_LISTED = 500;

type Particulars = Pick<InvitationInput, "name" | "givenName" | "surname" | "department" | "codiceFiscale">;

/** As `members` holds them. Whatever was left out is undefined, and so stays as it is. */
export function particularColumns(
  stored: Names,
  input: Particulars,
): Particulars & { name: string; replacedName: string | null } {
  const names = namesAfter(stored, input);
  return {
    name: names.name,
    replacedName: replacedNameOf(names),
    givenName: names.givenName,
    surname: names.surname,
    department: input.department,
    codiceFiscale: input.codiceFiscale && parseCodiceFiscale(input.codiceFiscale),
  };
}

/** The departments that are in use, for a form to suggest. */
export async function listDepartments({ db, member }: MemberContext): Promise<string[]> {
  requirePermission(member, "people.manage");
  const rows = await db
    .selectFrom("members")
    .select("department")
    .distinct()
    .where("active", "=", true)
    .where("department", "is not", null)
    .$narrowType<{ department: NotNull }>()
    .orderBy("department")
    .limit(MAX_DEPARTMENTS_LISTED)
    .execute();
  return rows.map(({ department }) => department);
}
