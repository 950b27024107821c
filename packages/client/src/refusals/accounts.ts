import type { AccountsRefusal } from "@hr/rules/accounts/refusals";
import type { Translated } from "@hr/rules/language";

export const accountsRefusals: Record<AccountsRefusal, Translated> = {
  NOT_SIGNED_IN: { en: "Sign in to continue.", it: "Accedi per continuare." },
  SESSION_LAPSED: { en: "Your session has ended. Sign in again.", it: "La sessione è scaduta. Accedi di nuovo." },
  SESSION_REVOKED: {
    en: "You have been signed out. Sign in again.",
    it: "La sessione è stata chiusa. Accedi di nuovo.",
  },
  WRONG_MEMBER: {
    en: "You switched organisation in another tab.",
    it: "Hai cambiato organizzazione in un'altra scheda.",
  },
  WRONG_CODE: {
    en: "That code is not right. Check the latest e-mail.",
    it: "Il codice non è corretto. Controlla l'ultima e-mail.",
  },
  CODE_EXPIRED: {
    en: "That code no longer works. Ask for a new one.",
    it: "Il codice non è più valido. Richiedine uno nuovo.",
  },
  CODE_NOT_SENT: {
    en: "The e-mail could not be sent. Try again soon, or use your password.",
    it: "Non è stato possibile inviare l'e-mail. Riprova tra poco o usa la password.",
  },
  WRONG_PASSWORD: { en: "The e-mail or password is not right.", it: "L'e-mail o la password non è corretta." },
  TOO_MANY_TRIES: { en: "Too many tries. Wait {{minutes}} min.", it: "Troppi tentativi. Attendi {{minutes}} min." },
};
