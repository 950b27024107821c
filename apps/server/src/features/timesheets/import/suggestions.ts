import { foldName } from "@hr/rules/imports/cells";
import { MOST_NAMES_AT_ONCE } from "@hr/rules/timesheets/tracker";
import type { MemberContext } from "../../../context/context.ts";
import { requirePermission } from "../../../context/permissions.ts";
import { loadSelfNamedIds } from "../../people/self-named.ts";
import { selectEmployees } from "./names.ts";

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
    .select(["key", "name"])
    .where("kind", "=", "person")
    .where("state", "=", "unknown")
    .orderBy("key")
    .execute();
  if (unknown.length === 0) return [];

  const byName = Map.groupBy(await selectEmployees(db).execute(), ({ name }) => foldName(name));
  const selfNamedIds = await loadSelfNamedIds(db);
  return unknown
    .flatMap(({ key, name }) => {
      const [person, namesake] = byName.get(key) ?? [];
      if (!person || namesake || selfNamedIds.has(person.id)) return [];
      return { name, targetId: person.id, email: person.email };
    })
    .slice(0, MOST_NAMES_AT_ONCE);
}
