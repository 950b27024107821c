import type { Language } from "@hr/rules/language";
import type { MemberContext } from "../../context/context.ts";
import type { Mail } from "../../mail/mailer.ts";

/** One asks the new address to sign in, and the other tells the old one. */
export function addressChangeMails(
  { member, organisation, runtime }: MemberContext,
  { email, language }: { email: string; language: Language },
  newEmail: string,
): Mail[] {
  const toNew = {
    en: {
      subject: `Confirm your new address at ${organisation.name}`,
      text: `${member.name} has entered this as your work address at ${organisation.name}.\n\nTo confirm it, sign in with it and enter the code that you get: ${runtime.publicUrl}\n\nIf you are signed in with your old address, sign out first.`,
    },
    it: {
      subject: `Conferma il tuo nuovo indirizzo in ${organisation.name}`,
      text: `${member.name} ha indicato questo come tuo indirizzo di lavoro in ${organisation.name}.\n\nPer confermarlo, usalo per accedere e inserisci il codice che ricevi: ${runtime.publicUrl}\n\nSe hai già effettuato l'accesso con il vecchio indirizzo, prima esci.`,
    },
  };
  const toOld = {
    en: {
      subject: `Your address at ${organisation.name} is changing`,
      text: `${member.name} has changed your work address at ${organisation.name} to ${newEmail}.\n\nThis address works there until the new one is first used to sign in. Your other organisations are not affected.\n\nIf you did not expect this, tell your company at once.`,
    },
    it: {
      subject: `Il tuo indirizzo in ${organisation.name} sta cambiando`,
      text: `${member.name} ha cambiato il tuo indirizzo di lavoro in ${organisation.name}: il nuovo è ${newEmail}.\n\nQuesto indirizzo resta valido fino al primo accesso con quello nuovo. Per le altre tue organizzazioni non cambia nulla.\n\nSe non te lo aspettavi, avvisa subito l'azienda.`,
    },
  };
  return [
    { to: newEmail, ...toNew[language] },
    { to: email, ...toOld[language] },
  ];
}
