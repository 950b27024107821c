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
  SIGN_IN_EXPIRED: { en: "This sign-in has expired. Start again.", it: "Questo accesso è scaduto. Ricomincia." },
  NO_PROVIDER: {
    en: "Single sign-on is not set up on this server. Ask the person who runs it.",
    it: "L'accesso aziendale non è configurato su questo server. Rivolgiti a chi lo gestisce.",
  },
  PROVIDER_FAILED: {
    en: "The sign-in with {{name}} did not work. Try again, and tell your IT team if it fails again.",
    it: "L'accesso con {{name}} non è riuscito. Riprova e, se non funziona, avvisa il reparto IT.",
  },
  PROVIDER_DENIED: {
    en: "The sign-in with {{name}} was cancelled or not allowed. Try again, or ask your IT team for access.",
    it: "L'accesso con {{name}} è stato annullato o negato. Riprova o chiedi l'accesso al reparto IT.",
  },
  NOT_A_COMPANY_ACCOUNT: {
    en: "That account does not belong to your company. Choose your work account.",
    it: "Quell'account non appartiene alla tua azienda. Scegli l'account di lavoro.",
  },
  ADDRESS_NOT_VERIFIED: {
    en: "That account has no verified e-mail address of your company. Choose your work account, or ask your IT team.",
    it: "Quell'account non ha un indirizzo e-mail aziendale verificato. Scegli l'account di lavoro o rivolgiti al reparto IT.",
  },
  ADDRESS_HAS_OTHER_IDENTITY: {
    en: "Another work account has already signed in with this address. Ask the person who runs this server.",
    it: "Un altro account di lavoro ha già usato questo indirizzo. Rivolgiti a chi gestisce il server.",
  },
  SINGLE_SIGN_ON_REQUIRED: {
    en: "{{organisation}} requires single sign-on. Sign in with your work account.",
    it: "{{organisation}} richiede l'accesso aziendale. Accedi con il tuo account di lavoro.",
  },
  OWN_SINGLE_SIGN_ON_FIRST: {
    en: "First sign in with single sign-on yourself, to show that it works.",
    it: "Prima entra tu con l'accesso aziendale, per verificare che funzioni.",
  },
  SECOND_FACTOR_NEEDED: {
    en: "Enter the code from your authenticator app.",
    it: "Inserisci il codice della tua app di autenticazione.",
  },
  WRONG_APP_CODE: {
    en: "That code is not right. Enter the one that the app shows now, and check your phone's clock.",
    it: "Il codice non è corretto. Inserisci quello che l'app mostra ora e controlla l'orologio del telefono.",
  },
  APP_CODE_USED: {
    en: "That code has been used. Wait for the next one.",
    it: "Quel codice è già stato usato. Attendi il prossimo.",
  },
  WRONG_RECOVERY_CODE: {
    en: "That recovery code is not right, or it has been used.",
    it: "Il codice di recupero non è corretto o è già stato usato.",
  },
  AUTHENTICATOR_BLOCKED: {
    en: "Your app's codes are blocked. Use a recovery code, or ask HR for a reset code.",
    it: "I codici della tua app sono bloccati. Usa un codice di recupero o chiedi alle Risorse umane un codice di azzeramento.",
  },
  CONFIRM_IDENTITY: {
    en: "To confirm that it is you, sign out and sign in again first.",
    it: "Per confermare la tua identità, prima esci e accedi di nuovo.",
  },
  SETUP_EXPIRED: {
    en: "This set-up has expired. Close it and start again.",
    it: "Questa configurazione è scaduta. Chiudila e ricomincia.",
  },
  SECOND_FACTOR_REQUIRED: {
    en: "{{organisation}} requires a second factor, so you cannot turn it off.",
    it: "{{organisation}} richiede un secondo fattore, quindi non puoi disattivarlo.",
  },
  OWN_SECOND_FACTOR_FIRST: {
    en: "First set up your own second factor, in your profile.",
    it: "Prima configura il tuo secondo fattore, nel tuo profilo.",
  },
  NO_SECOND_FACTOR: { en: "This person has no second factor.", it: "Questa persona non ha un secondo fattore." },
  RESET_NEEDS_OPERATOR: {
    en: "This person's account also opens another organisation, so only the person who runs this server can reset it.",
    it: "L'account di questa persona apre anche un'altra organizzazione, quindi può azzerarlo solo chi gestisce il server.",
  },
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
