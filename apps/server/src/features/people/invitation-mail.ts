import type { Language } from "@hr/rules/language";
import type { MemberContext } from "../../context/context.ts";
import type { Mail } from "../../mail/mailer.ts";

export function invitationMail(
  { member, organisation, runtime }: MemberContext,
  { email, language }: { email: string; language: Language },
): Mail {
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
  return { to: email, ...words[language] };
}
