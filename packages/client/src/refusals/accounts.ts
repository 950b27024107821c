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
  NOT_YOUR_EMAIL: {
    en: "Type the address that you signed in with.",
    it: "Scrivi l'indirizzo con cui hai effettuato l'accesso.",
  },
  ONLY_HR_ACCOUNT: {
    en: "You are the only one in HR at {{organisation}}. First give that role to someone who has signed in.",
    it: "Sei l'unica persona con il ruolo Risorse umane in {{organisation}}. Prima assegnalo a qualcuno che ha già effettuato l'accesso.",
  },
  NOT_A_SERVER_ADDRESS: {
    en: "Type an address such as hr.example.com.",
    it: "Scrivi un indirizzo come hr.example.com.",
  },
  SERVER_NOT_SECURE: { en: "The address must start with https://.", it: "L'indirizzo deve iniziare con https://." },
  SERVER_NOT_FOUND: {
    en: "No server for this app answers there. Check the address and your connection.",
    it: "A questo indirizzo non risponde un server per questa app. Controlla l'indirizzo e la connessione.",
  },
  TOO_MANY_TRIES: { en: "Too many tries. Wait {{minutes}} min.", it: "Troppi tentativi. Attendi {{minutes}} min." },
};
