import { checkLatestEmployment, withLatest } from "@hr/rules/people/employment";
import type { PersonInput } from "@hr/rules/people/inputs";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { MemberContext } from "../../context/context.ts";
import { lockOrganisation } from "../../context/lock-organisation.ts";
import { requirePermission } from "../../context/permissions.ts";
import type { Db } from "../../database/database.ts";
import { announceChange } from "../../live/announce.ts";
import { recordAudit } from "../organisation/audit/audit.ts";
import { saveEmployments } from "./employments.ts";
import { personChanges } from "./person-changes.ts";
import { loadPerson, loadPersonToChange } from "./queries.ts";
import { checkManager, isAtOrAbove } from "./reporting-lines.ts";
import { unlessTaken } from "./taken.ts";

export async function savePerson(
  context: MemberContext,
  { id, email, hireDate, leavingDate, ...details }: PersonInput,
): Promise<void> {
  const { db, member, runtime } = context;
  requirePermission(member, "people.manage");

  // Two changes at once must not each close half of a cycle.
  await lockOrganisation(db);
  const before = await loadPersonToChange(context, id);
  if (details.managerId) {
    if (await isAtOrAbove(db, id, details.managerId)) throw new Refusal("MANAGER_CYCLE", { field: "managerId" });
    await checkManager(db, details.managerId, "managerId");
  }

  if (email !== before.email) await correctEmail(db, id, email);
  await unlessTaken(db.updateTable("members").set(details).where("id", "=", id).execute());
  if (before.employed && (hireDate !== before.hireDate || leavingDate !== before.leavingDate)) {
    checkLatestEmployment({ hireDate, leavingDate }, before.employments);
    await saveEmployments(db, [{ id, employments: withLatest(before.employments, { hireDate, leavingDate }) }]);
    await runtime.effects.calendarChanged(context, [id]);
  }

  await recordAudit(context, {
    topic: "people",
    memberId: id,
    summary: { en: `Changed the details of ${details.name}`, it: `Ha modificato i dati di ${details.name}` },
    changes: personChanges(before, await loadPerson(context, id)),
  });
  await announceChange(db, [id]);
}

/** The invitation went to the wrong address, so the person counts as not yet invited. */
async function correctEmail(db: Db, id: string, email: string): Promise<void> {
  await unlessTaken(
    db
      .updateTable("members")
      .set({ email, invitedAt: null })
      .where("id", "=", id)
      .where("accountId", "is", null)
      .returning("id")
      .executeTakeFirstOrThrow(() => new Refusal("EMAIL_LOCKED", { field: "email" })),
  );
}
