import { MANAGING_ROLES } from "@hr/rules/accounts/roles";
import { dateInZone } from "@hr/rules/calendar/zones";
import type { Language } from "@hr/rules/language";
import type { InvitationInput } from "@hr/rules/people/inputs";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { MemberContext } from "../../context/context.ts";
import { requireHr } from "../../context/permissions.ts";
import type { Db } from "../../database/database.ts";
import { refuseBreachOf } from "../../database/sql.ts";
import { mailJob } from "../../mail/mail-job.ts";
import type { Mail } from "../../mail/mailer.ts";
import { giveFirstTerms } from "./terms.ts";

export async function invitePerson(
  context: MemberContext,
  { siteId, hireDate, ...person }: InvitationInput,
): Promise<string> {
  const { db, member, now, organisation } = context;
  requireHr(member);
  if (person.managerId) await checkManager(db, person.managerId);

  const today = dateInZone(now, organisation.timeZone);
  const { id } = await db
    .insertInto("members")
    .values({ ...person, addedOn: today, hireDate: hireDate ?? today })
    .returning("id")
    .executeTakeFirstOrThrow()
    .catch(refuseBreachOf("members_email_org_id_key", new Refusal("EMAIL_TAKEN", { field: "email" })));
  await giveFirstTerms(context, id, siteId);
  await mailJob.enqueue(context, { to: person.email, ...invitationMail(context)[person.language] });
  return id;
}

async function checkManager(db: Db, managerId: string): Promise<void> {
  await db
    .selectFrom("members")
    .select("id")
    .where("id", "=", managerId)
    .where("active", "=", true)
    .where("role", "in", MANAGING_ROLES)
    .executeTakeFirstOrThrow(() => new Refusal("NOT_A_MANAGER", { field: "managerId" }));
}

function invitationMail({ member, organisation, runtime }: MemberContext): Record<Language, Omit<Mail, "to">> {
  return {
    en: {
      subject: `You are invited to ${organisation.name}`,
      text: `${member.name} has invited you to ${organisation.name}.\n\nSign in with this e-mail address: ${runtime.publicUrl}`,
    },
    it: {
      subject: `Hai un invito da ${organisation.name}`,
      text: `${member.name} ti invita in ${organisation.name}.\n\nAccedi con questo indirizzo e-mail: ${runtime.publicUrl}`,
    },
  };
}
