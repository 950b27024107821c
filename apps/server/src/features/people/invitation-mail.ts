import type { Language } from "@hr/rules/language";
import type { MemberContext } from "../../context/context.ts";
import { mailJob } from "../../mail/mail-job.ts";
import { markInvitationsWaiting } from "../../mail/unsent-mail.ts";

export async function enqueueInvitations(
  context: MemberContext,
  people: { id: string; email: string; language: Language }[],
): Promise<void> {
  const { db, member, organisation, runtime } = context;
  const words = {
    en: {
      subject: `You are invited to ${organisation.name}`,
      text: `${member.name} has invited you to ${organisation.name}.\n\nSign in with this e-mail address: ${runtime.publicUrl}`,
    },
    it: {
      subject: `Hai un invito da ${organisation.name}`,
      text: `${member.name} ti invita in ${organisation.name}.\n\nAccedi con questo indirizzo e-mail: ${runtime.publicUrl}`,
    },
  };
  const mails = people.map(({ id, email, language }) => ({
    to: email,
    ...words[language],
    invitation: { memberId: id, senderId: member.id },
  }));
  const addresses = people.map(({ email }) => email);

  await mailJob.enqueueEach(context, mails);
  await markInvitationsWaiting(db, addresses);
}
