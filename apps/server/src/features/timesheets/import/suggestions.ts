import { findPerson, indexPeople } from "@hr/rules/imports/find-person";
import { MOST_NAMES_AT_ONCE } from "@hr/rules/timesheets/tracker";
import type { MemberContext } from "../../../context/context.ts";
import { requirePermission } from "../../../context/permissions.ts";
import { selectListedEmployees } from "../../people/listed-employees.ts";

interface Suggestion {
  name: string;
  targetId: string;
  email: string;
}

/** Each unmatched name that HR has given to exactly one person here. */
export async function listNameSuggestions({ db, member }: MemberContext): Promise<Suggestion[]> {
  requirePermission(member, "organisation.manage");
  const unknown = await db
    .selectFrom("trackerNames")
    .select("name")
    .where("kind", "=", "person")
    .where("state", "=", "unknown")
    .orderBy("key")
    .execute();
  if (unknown.length === 0) return [];

  const people = indexPeople(await selectListedEmployees(db).execute());

  return unknown
    .flatMap(({ name }) => {
      const person = findPerson(people, name);
      if (person === "unknown" || person === "ambiguous") return [];
      return { name, targetId: person.id, email: person.email ?? "" };
    })
    .slice(0, MOST_NAMES_AT_ONCE);
}
