import type { Translated } from "@hr/rules/language";
import type { PeopleRefusal } from "@hr/rules/people/refusals";

export const peopleRefusals: Record<PeopleRefusal, Translated> = {
  EMAIL_TAKEN: { en: "Someone here already has this address.", it: "Un'altra persona ha già questo indirizzo." },
  NOT_A_MANAGER: { en: "Choose an active manager or HR member.", it: "Scegli un responsabile o un membro HR attivo." },
};
