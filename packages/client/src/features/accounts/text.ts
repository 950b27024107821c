import { defineText } from "../../text/define-text.ts";

export const useAccountsText = defineText("accounts", {
  tagline: { en: "Your hours, leave and expenses", it: "Le tue ore, ferie e spese" },
  lapsed: {
    en: "Your session has ended. Sign in again; anything not yet sent is kept.",
    it: "La sessione è scaduta. Accedi di nuovo: ciò che non è stato inviato resta al sicuro.",
  },
  email: { en: "Work e-mail", it: "E-mail di lavoro" },
  sendCode: { en: "E-mail me a code", it: "Inviami un codice" },
  usePassword: { en: "Use a password", it: "Usa la password" },
  useCode: { en: "Forgot it? Use a code", it: "L'hai dimenticata? Usa un codice" },
  password: { en: "Password", it: "Password" },
  signIn: { en: "Sign in", it: "Accedi" },
  code: { en: "Six-digit code", it: "Codice di sei cifre" },
  codeSent: {
    en: "We sent it to {{email}}. It works for {{minutes}} minutes.",
    it: "L'abbiamo inviato a {{email}}. Vale per {{minutes}} minuti.",
  },
  sendAgain: { en: "Send a new code", it: "Invia un nuovo codice" },
  sentAgain: { en: "A new code is on its way", it: "Un nuovo codice è in arrivo" },
  otherEmail: { en: "Use another address", it: "Usa un altro indirizzo" },
  askForInvite: { en: "Ask your administrator for an invite", it: "Chiedi un invito al tuo amministratore" },
  noMembership: {
    en: "{{email}} does not belong to an organisation yet.",
    it: "{{email}} non fa ancora parte di un'organizzazione.",
  },
  checkAgain: { en: "Check again", it: "Controlla di nuovo" },
  createOrganisation: { en: "Create an organisation", it: "Crea un'organizzazione" },
  current: { en: "Current", it: "Attuale" },
  signOut: { en: "Sign out", it: "Esci" },
  signOutAnyway: { en: "Sign out anyway", it: "Esci comunque" },
  unsentTitle_one: { en: "1 change has not been sent", it: "1 modifica non è stata inviata" },
  unsentTitle_other: { en: "{{count}} changes have not been sent", it: "{{count}} modifiche non sono state inviate" },
  unsentMessage: {
    en: "What is unsent stays on this device, and is sent when you next sign in here.",
    it: "Ciò che non è stato inviato resta su questo dispositivo e partirà al tuo prossimo accesso da qui.",
  },
  currentPassword: { en: "Current password", it: "Password attuale" },
  forgotHint: {
    en: "Forgot it? Sign in again with a code, then come back here.",
    it: "L'hai dimenticata? Accedi di nuovo con un codice, poi torna qui.",
  },
  newPassword: { en: "New password", it: "Nuova password" },
  passwordHint: {
    en: "At least {{length}} characters. Your other devices will be signed out.",
    it: "Almeno {{length}} caratteri. Gli altri tuoi dispositivi verranno disconnessi.",
  },
  passwordSet: { en: "Your password is set", it: "Password impostata" },
});
