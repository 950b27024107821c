import type { BulkField } from "@hr/rules/people/bulk-change";
import { findManagerCycles } from "@hr/rules/people/manager-cycles";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { MemberContext } from "../../../context/context.ts";
import type { Db } from "../../../database/database.ts";
import { anyOf } from "../../../database/sql.ts";
import { announceChange } from "../../../live/announce.ts";
import { recordAudits } from "../../organisation/audit/audit.ts";
import { personChanges } from "../person-changes.ts";
import { selectPeople } from "../queries.ts";
import type { Change } from "./changes.ts";

export type Detail = Exclude<BulkField, "site">;

export const DETAIL_COLUMNS = { manager: "managerId", department: "department", profile: "profileId" } as const;

/** Gives each person their new manager, department or profile, and records it as a change of their details. */
export async function writeDetails(
  context: MemberContext,
  detail: Detail,
  changes: Change<string | null>[],
): Promise<void> {
  const { db, runtime } = context;
  const idsOf = (some: typeof changes): string[] => some.map(({ person }) => person.id);
  const memberIds = idsOf(changes);

  for (const [value, alike] of Map.groupBy(changes, ({ after }) => after)) {
    await db
      .updateTable("members")
      .set(DETAIL_COLUMNS[detail], value)
      .where("id", "=", anyOf(idsOf(alike)))
      .execute();
  }
  if (detail === "manager") {
    await checkNoCycle(db);
    await runtime.effects.managersChanged(context, memberIds);
  }

  const before = new Map(changes.map(({ person }) => [person.id, person]));
  const changed = await selectPeople(context).where("members.id", "=", anyOf(memberIds)).execute();
  await recordAudits(
    context,
    changed.map((person) => ({
      topic: "people",
      memberId: person.id,
      summary: { en: `Changed the details of ${person.name}`, it: `Ha modificato i dati di ${person.name}` },
      changes: personChanges(before.get(person.id) ?? null, person),
    })),
  );
  await announceChange(db, memberIds);
}

async function checkNoCycle(db: Db): Promise<void> {
  const everyone = await db.selectFrom("members").select(["id", "managerId"]).execute();
  const inCycle = findManagerCycles(new Map(everyone.map(({ id, managerId }) => [id, managerId])));
  if (inCycle.size > 0) throw new Refusal("MANAGER_CYCLE", { field: "managerId" });
}
