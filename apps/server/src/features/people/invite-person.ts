import { dateInZone } from "@hr/rules/calendar/zones";
import type { InvitationInput } from "@hr/rules/people/inputs";
import type { MemberContext } from "../../context/context.ts";
import { lockOrganisation } from "../../context/lock-organisation.ts";
import { requireHr } from "../../context/permissions.ts";
import { mailJob } from "../../mail/mail-job.ts";
import { recordAudit } from "../organisation/audit.ts";
import { invitationMail } from "./invitation-mail.ts";
import { personChanges } from "./person-changes.ts";
import { loadPerson } from "./queries.ts";
import { checkManager } from "./reporting-lines.ts";
import { unlessTaken } from "./taken.ts";
import { giveFirstTerms } from "./terms.ts";

export async function invitePerson(
  context: MemberContext,
  { siteId, hireDate, ...person }: InvitationInput,
): Promise<string> {
  const { db, member, now, organisation } = context;
  requireHr(member);
  await lockOrganisation(db);
  if (person.managerId) await checkManager(db, person.managerId, "managerId");

  const today = dateInZone(now, organisation.timeZone);
  const { id } = await unlessTaken(
    db
      .insertInto("members")
      .values({ ...person, addedOn: today, hireDate: hireDate ?? today, invitedAt: now })
      .returning("id")
      .executeTakeFirstOrThrow(),
  );
  await giveFirstTerms(context, id, siteId);
  await mailJob.enqueue(context, invitationMail(context, person));
  if (person.role === "hr") await context.runtime.effects.hrJoined(context, id);
  await recordAudit(context, {
    topic: "people",
    memberId: id,
    summary: { en: `Invited ${person.name}`, it: `Ha invitato ${person.name}` },
    changes: personChanges(null, await loadPerson(context, id)),
  });
  return id;
}
