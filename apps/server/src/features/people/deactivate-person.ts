import type { CalendarDate } from "@hr/rules/calendar/dates";
import { defaultLeavingDate } from "@hr/rules/people/employment";
import { PERSON_LABELS } from "@hr/rules/people/labels";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { MemberContext } from "../../context/context.ts";
import { lockOrganisation } from "../../context/lock-organisation.ts";
import { requirePermission } from "../../context/permissions.ts";
import { loadToday } from "../../context/time-zone.ts";
import type { Db } from "../../database/database.ts";
import { endSessionsOf } from "../accounts/sessions.ts";
import { recordAudit } from "../organisation/audit/audit.ts";
import { changeLatestEmployment } from "./employments.ts";
import { checkHandover, handOver } from "./hand-over.ts";
import { loadPersonToChange, type Person } from "./queries.ts";
import { checkSomeoneStaysInHr } from "./reporting-lines.ts";

interface Deactivation {
  id: string;
  /** Left out, it is the successor who was chosen beforehand. Null means HR. */
  successorId?: string | null;
  /** By default the stored date, or else today. */
  leavingDate?: CalendarDate | null;
  /** They get no leaving date, and so count in no month. */
  neverStarted?: boolean;
}

export async function deactivatePerson(context: MemberContext, input: Deactivation): Promise<void> {
  const { db, member, runtime } = context;
  requirePermission(member, "people.manage");
  await lockOrganisation(db);

  const person = await loadPersonToChange(context, input.id);
  if (person.status === "deactivated") return;
  const { id, successorId = person.successorId, neverStarted } = input;
  if (neverStarted) await checkNeverClockedIn(db, person);
  const lastDay = input.leavingDate ?? defaultLeavingDate(person, await loadToday(context, id));
  const leavingDate = neverStarted ? null : lastDay;

  await db.updateTable("members").set({ active: false, successorId: null }).where("id", "=", id).execute();
  await checkSomeoneStaysInHr(db);
  await changeLatestEmployment(context, person, { hireDate: person.hireDate, leavingDate });
  await runtime.effects.peopleLeft(context, [id]);
  await handOver(context, [await checkHandover(context, id, successorId)]);
  await endSessionsOf(db, id);

  await recordAudit(context, {
    topic: "people",
    memberId: id,
    summary: { en: `Deactivated ${person.name}`, it: `Ha disattivato ${person.name}` },
    changes: person.employed
      ? [{ label: PERSON_LABELS.leavingDate, before: person.leavingDate, after: leavingDate }]
      : [],
  });
}

export async function checkNeverClockedIn(db: Db, { id, hireDate }: Person): Promise<void> {
  const punch = await db
    .selectFrom("punches")
    .select("workDate")
    .where("memberId", "=", id)
    .where("workDate", ">=", hireDate)
    .where("state", "=", "recorded")
    .orderBy("workDate", "desc")
    .limit(1)
    .executeTakeFirst();
  if (punch) throw new Refusal("HAS_WORKED", { field: "neverStarted", values: { date: punch.workDate } });
}
