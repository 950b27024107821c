import { defineText } from "../../../text/define-text.ts";

export const useSignInSettingsText = defineText("signInSettings", {
  require: { en: "Require it", it: "Rendi obbligatorio" },
  updateApp: {
    en: "An older phone app must be updated first.",
    it: "Chi ha una vecchia versione dell'app deve prima aggiornarla.",
  },

  secondFactor: { en: "Require a second factor", it: "Richiedi un secondo fattore" },
  secondFactorHint: {
    en: "Everyone who can see other people's pay or bank details must use an authenticator app, consultants too.",
    it: "Chi può vedere paghe o dati bancari di altre persone deve usare un'app di autenticazione, anche i consulenti.",
  },
  secondFactorQuestion: { en: "Require a second factor now?", it: "Richiedere subito un secondo fattore?" },
  secondFactorEffect: {
    en: "Those who have none must set it up before they can continue.",
    it: "Chi non lo ha dovrà configurarlo prima di continuare.",
  },
  ownFactorFirst: { en: "First set up your own second factor.", it: "Prima configura il tuo secondo fattore." },
  setUp: { en: "Set up", it: "Configura" },
  withoutFactor_one: { en: "1 of these people has not set it up", it: "1 di queste persone non lo ha configurato" },
  withoutFactor_other: {
    en: "{{count}} of these people have not set it up",
    it: "{{count}} di queste persone non lo hanno configurato",
  },

  singleSignOn: { en: "Require single sign-on", it: "Richiedi l'accesso aziendale" },
  singleSignOnHint: {
    en: "Employees must use their work account. Consultants and people who have left can still use a code or a password.",
    it: "I dipendenti devono usare l'account di lavoro. Consulenti ed ex dipendenti possono ancora usare un codice o la password.",
  },
  singleSignOnQuestion: { en: "Require single sign-on now?", it: "Richiedere subito l'accesso aziendale?" },
  singleSignOnEffect: {
    en: "Employees who used a code or a password must sign in again.",
    it: "I dipendenti che hanno usato un codice o la password dovranno accedere di nuovo.",
  },
  ownSingleSignOnFirst: {
    en: "First sign out, and sign in with your own work account. That shows that it works.",
    it: "Prima esci e accedi con il tuo account di lavoro, per verificare che funzioni.",
  },
  outsideDomains_one: {
    en: "1 employee needs a company address for this",
    it: "A 1 dipendente serve un indirizzo aziendale",
  },
  outsideDomains_other: {
    en: "{{count}} employees need a company address for this",
    it: "A {{count}} dipendenti serve un indirizzo aziendale",
  },
  lockedOut_one: {
    en: "1 employee cannot sign in until you give them a company address.",
    it: "1 dipendente non potrà accedere finché non avrà un indirizzo aziendale.",
  },
  lockedOut_other: {
    en: "{{count}} employees cannot sign in until you give them a company address.",
    it: "{{count}} dipendenti non potranno accedere finché non avranno un indirizzo aziendale.",
  },
});
