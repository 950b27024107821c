import { can } from "@hr/rules/accounts/access";
import { dateInZone } from "@hr/rules/calendar/zones";
import type { InvitationInput } from "@hr/rules/people/inputs";
import { NO_NAMES } from "@hr/rules/people/names";
import { checkEmailForRole, checkIdentified } from "@hr/rules/people/without-email";
import type { MemberContext } from "../../context/context.ts";
import { lockOrganisation } from "../../context/lock-organisation.ts";
import { requirePermission } from "../../context/permissions.ts";
import { recordAudit } from "../organisation/audit/audit.ts";
import { checkAddressIsFree } from "./change-email.ts";
import { saveEmployments } from "./employments.ts";
import { enqueueInvitations } from "./invitation-mail.ts";
import { particularColumns } from "./particulars.ts";
import { personChanges } from "./person-changes.ts";
import { loadPerson } from "./queries.ts";
import { checkManager } from "./reporting-lines.ts";
import { resolveRole } from "./resolve-role.ts";
import { unlessTaken } from "./taken.ts";
import { chooseSite, giveFirstTerms } from "./terms.ts";

export async function invitePerson(
  context: MemberContext,
  { siteId: chosenSiteId, hireDate, ...person }: InvitationInput,
): Promise<string> {
  const { db, member, now, organisation } = context;
  requirePermission(member, "people.manage");
  await lockOrganisation(db);
  const rights = await resolveRole(context, person);
  const siteId = await chooseSite(context, chosenSiteId);
  if (person.managerId) await checkManager(db, person.managerId, "managerId");
  checkEmailForRole(person);
  checkIdentified(person);
  if (person.email) await checkAddressIsFree(db, person.email);

  const today = dateInZone(now, organisation.timeZone);
  const invitation = person.email ? { invitedAt: now } : { email: null };
  const { id, name } = await unlessTaken(
    db
      .insertInto("members")
      .values({ ...person, ...particularColumns(NO_NAMES, person), ...rights, ...invitation, addedOn: today })
      .returning(["id", "name"])
      .executeTakeFirstOrThrow(),
  );
  if (rights.employed)
    await saveEmployments(db, [{ id, employments: [{ hireDate: hireDate ?? today, leavingDate: null }] }]);
  await giveFirstTerms(context, id, siteId);
  await context.runtime.effects.calendarChanged(context, [id]);
  if (person.email) await enqueueInvitations(context, [{ ...person, id }]);
  if (can(rights, "approvals.decideAny")) await context.runtime.effects.rightsChanged(context, id);
  await recordAudit(context, {
    topic: "people",
    memberId: id,
    summary: person.email
      ? { en: `Invited ${name}`, it: `Ha invitato ${name}` }
      : { en: `Added ${name}`, it: `Ha aggiunto ${name}` },
    changes: personChanges(null, await loadPerson(context, id)),
  });
  return id;
}
