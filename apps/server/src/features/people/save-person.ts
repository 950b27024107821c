import type { PersonInput } from "@hr/rules/people/inputs";
import { checkEmailForRole, checkIdentified } from "@hr/rules/people/without-email";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { MemberContext } from "../../context/context.ts";
import { lockOrganisation } from "../../context/lock-organisation.ts";
import { requirePermission } from "../../context/permissions.ts";
import { announceChange } from "../../live/announce.ts";
import { recordAudit } from "../organisation/audit/audit.ts";
import { changeEmail } from "./change-email.ts";
import { changeLatestEmployment } from "./employments.ts";
import { planHandover } from "./hand-over.ts";
import { particularColumns } from "./particulars.ts";
import { personChanges } from "./person-changes.ts";
import { loadPerson, loadPersonToChange } from "./queries.ts";
import { checkManager, isAtOrAbove } from "./reporting-lines.ts";
import { unlessTaken } from "./taken.ts";

export async function savePerson(context: MemberContext, input: PersonInput): Promise<void> {
  const { db, member, runtime } = context;
  const { id, email, language, managerId, profileId, payrollNumber, badgeNumber, hireDate, leavingDate } = input;
  requirePermission(member, "people.manage");

  // Two changes at once must not each close half of a cycle.
  await lockOrganisation(db);
  const before = await loadPersonToChange(context, id);
  if (managerId) {
    if (await isAtOrAbove(db, id, managerId)) throw new Refusal("MANAGER_CYCLE", { field: "managerId" });
    await checkManager(db, managerId, "managerId");
  }

  if (email !== before.email) await changeEmail(context, before, email);
  const details = { ...particularColumns(before, input), language, managerId, profileId, payrollNumber, badgeNumber };
  await unlessTaken(db.updateTable("members").set(details).where("id", "=", id).execute());
  await changeLatestEmployment(context, before, { hireDate, leavingDate });

  const successorId = leavingDate === null ? null : input.successorId;
  if (successorId !== undefined && successorId !== before.successorId) await planHandover(context, id, successorId);
  if (managerId !== before.managerId && input.moveWaitingRequests !== false) {
    await runtime.effects.managersChanged(context, [id]);
  }

  const after = await loadPerson(context, id);
  checkEmailForRole(after);
  checkIdentified(after);
  // With no leaving date, someone who is deactivated would count as never having worked here.
  if (after.status === "deactivated" && before.leavingDate && !after.leavingDate) {
    throw new Refusal("LEAVING_DATE_NEEDED", { field: "leavingDate" });
  }
  await recordAudit(context, {
    topic: "people",
    memberId: id,
    summary: { en: `Changed the details of ${after.name}`, it: `Ha modificato i dati di ${after.name}` },
    changes: personChanges(before, after),
  });
  await announceChange(db, [id]);
}
