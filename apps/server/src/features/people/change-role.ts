import { rightsKey } from "@hr/rules/accounts/access";
import { endedToday, startedToday } from "@hr/rules/people/employment";
import { stopsApproving, type RoleChoice } from "@hr/rules/people/role-choice";
import { checkEmailForRole } from "@hr/rules/people/without-email";
import type { MemberContext } from "../../context/context.ts";
import { lockOrganisation } from "../../context/lock-organisation.ts";
import { requirePermission } from "../../context/permissions.ts";
import { loadToday } from "../../context/time-zone.ts";
import { announceChange } from "../../live/announce.ts";
import { recordAudit } from "../organisation/audit/audit.ts";
import { saveEmployments } from "./employments.ts";
import { checkHandover, handOver } from "./hand-over.ts";
import { personChanges } from "./person-changes.ts";
import { loadPerson, loadPersonToChange, type Person } from "./queries.ts";
import { checkSomeoneStaysInHr } from "./reporting-lines.ts";
import { resolveRole } from "./resolve-role.ts";

interface RoleChange extends RoleChoice {
  id: string;
  successorId?: string | null;
}

export async function changeRole(
  context: MemberContext,
  { id, successorId = null, ...choice }: RoleChange,
): Promise<void> {
  const { db, member, runtime } = context;
  requirePermission(member, "people.manage");

  await lockOrganisation(db);
  const person = await loadPersonToChange(context, id);
  const rights = await resolveRole(context, { ...choice, employed: choice.employed ?? person.employed });
  if (rightsKey(rights) === rightsKey(person)) return;
  checkEmailForRole({ email: person.email, role: rights.role });

  await db.updateTable("members").set(rights).where("id", "=", id).execute();
  await checkSomeoneStaysInHr(db);
  if (rights.employed !== person.employed) await startOrEndEmployment(context, person);
  if (stopsApproving(person, rights)) await handOver(context, [await checkHandover(context, id, successorId)]);
  await runtime.effects.rightsChanged(context, id);

  await recordAudit(context, {
    topic: "people",
    memberId: id,
    summary: { en: `Changed the role of ${person.name}`, it: `Ha cambiato il ruolo di ${person.name}` },
    changes: personChanges(person, await loadPerson(context, id)),
  });
  await announceChange(db, [id]);
}

async function startOrEndEmployment(context: MemberContext, person: Person): Promise<void> {
  const { id, employed, status } = person;
  // Someone who was deactivated with no leaving date never started that employment.
  const employments = person.employments.filter(({ leavingDate }) => status !== "deactivated" || leavingDate !== null);
  const change = employed ? endedToday : startedToday;
  await saveEmployments(context.db, [{ id, employments: change(employments, await loadToday(context, id)) }]);
  await context.runtime.effects.calendarChanged(context, [id]);
}
