import type { CalendarDate } from "@hr/rules/calendar/dates";
import { defaultReturnDate, withLatestResumed, withNewEmployment } from "@hr/rules/people/employment";
import type { MemberContext } from "../../context/context.ts";
import { hasAccess } from "../../context/leavers.ts";
import { lockOrganisation } from "../../context/lock-organisation.ts";
import { requirePermission } from "../../context/permissions.ts";
import { loadToday } from "../../context/time-zone.ts";
import { endSessionsOf } from "../accounts/sessions.ts";
import { recordAudit } from "../organisation/audit/audit.ts";
import { saveEmployments } from "./employments.ts";
import { personChanges } from "./person-changes.ts";
import { loadPerson, loadPersonToChange, type Person } from "./queries.ts";

interface Reactivation {
  id: string;
  /** The first day of a new employment. By default today, if the last one is over. */
  hireDate?: CalendarDate | null;
  /** They did not leave after all, so their last employment goes on. */
  sameEmployment?: boolean;
}

export async function reactivatePerson(context: MemberContext, input: Reactivation): Promise<void> {
  const { db, member, runtime } = context;
  const { id } = input;
  requirePermission(member, "people.manage");
  await lockOrganisation(db);

  const person = await loadPersonToChange(context, id);
  if (person.status !== "deactivated" && (await hasAccess(db, context.now, id))) return;
  await db.updateTable("members").set({ active: true, autoDeactivated: false }).where("id", "=", id).execute();
  // Otherwise the devices that they left behind would be signed in again.
  await endSessionsOf(db, id);
  if (person.employed) await employAgain(context, person, input);
  await runtime.effects.rightsChanged(context, id);

  await recordAudit(context, {
    topic: "people",
    memberId: id,
    summary: { en: `Reactivated ${person.name}`, it: `Ha riattivato ${person.name}` },
    changes: personChanges(person, await loadPerson(context, id)),
  });
}

async function employAgain(context: MemberContext, person: Person, input: Reactivation): Promise<void> {
  const { id } = person;
  const today = await loadToday(context, id);
  const hireDate = input.sameEmployment ? null : (input.hireDate ?? defaultReturnDate(person, today));
  const employments = hireDate
    ? withNewEmployment(person.employments, hireDate)
    : withLatestResumed(person.employments, today);
  await saveEmployments(context.db, [{ id, employments }]);
  await context.runtime.effects.calendarChanged(context, [id]);
}
