import { defineText } from "../../../text/define-text.ts";

export const useSecondFactorText = defineText("secondFactor", {
  authenticator: { en: "Authenticator app", it: "App di autenticazione" },
  purpose: {
    en: "With a second factor, each sign-in also asks for a code from an app on your phone. Your e-mail or password alone then opens nothing.",
    it: "Con un secondo fattore, ogni accesso chiede anche il codice di un'app sul tuo telefono. La tua e-mail o la password da sole non bastano più.",
  },
  on: { en: "On", it: "Attiva" },
  off: { en: "Not set up", it: "Non configurata" },
  codesLeft: { en: "Recovery codes left", it: "Codici di recupero rimasti" },
  requiredBy: { en: "{{name}} requires a second factor", it: "{{name}} richiede un secondo fattore" },
  requiredHint: {
    en: "You can see other people's pay or bank details, so set it up to continue. Anything not yet sent is kept.",
    it: "Puoi vedere paghe o dati bancari di altre persone: configuralo per continuare. Ciò che non è stato inviato resta al sicuro.",
  },
  staysOn: { en: "You cannot turn it off.", it: "Non puoi disattivarlo." },
  wasReset: {
    en: "Your old app and recovery codes no longer work. Set up your second factor again before you sign out.",
    it: "La vecchia app e i codici di recupero non funzionano più. Configura di nuovo il secondo fattore prima di uscire.",
  },
  setUp: { en: "Set up", it: "Configura" },
  setUpAgain: { en: "Set up again", it: "Configura di nuovo" },
  againHint: {
    en: "Set it up again to move to a new phone, or to get new recovery codes.",
    it: "Configuralo di nuovo per passare a un altro telefono o per avere nuovi codici di recupero.",
  },
  turnOff: { en: "Turn off", it: "Disattiva" },
  turnOffTitle: { en: "Turn off your second factor?", it: "Disattivare il secondo fattore?" },
  turnOffMessage: {
    en: "Your e-mail or password alone will open your account again.",
    it: "Per aprire il tuo account basteranno di nuovo l'e-mail o la password.",
  },
  turnedOff: { en: "Your second factor is off", it: "Secondo fattore disattivato" },

  confirmTitle: { en: "Confirm that it is you", it: "Conferma la tua identità" },
  confirm: { en: "Confirm", it: "Conferma" },

  addStep: {
    en: "1. Add your account to an authenticator app",
    it: "1. Aggiungi l'account a un'app di autenticazione",
  },
  anyApp: {
    en: "Any such app works, for example Microsoft Authenticator or Google Authenticator.",
    it: "Va bene qualsiasi app di questo tipo, come Microsoft Authenticator o Google Authenticator.",
  },
  openApp: { en: "Open my authenticator app", it: "Apri l'app di autenticazione" },
  noApp: {
    en: "No authenticator app was found. Install one, or type the key into it.",
    it: "Nessuna app di autenticazione trovata. Installane una o inserisci la chiave a mano.",
  },
  scan: { en: "Scan this with the app.", it: "Inquadra questo codice con l'app." },
  showQrCode: { en: "Scan with another device", it: "Inquadra con un altro dispositivo" },
  qrCode: { en: "QR code for the authenticator app", it: "Codice QR per l'app di autenticazione" },
  typeKey: { en: "Or copy this key into the app:", it: "Oppure copia questa chiave nell'app:" },
  saveStep: { en: "2. Save your recovery codes", it: "2. Salva i codici di recupero" },
  saveHint: {
    en: "Each works once in place of the app. Keep them away from your phone and your e-mail. They are not shown again.",
    it: "Ognuno sostituisce l'app una sola volta. Non conservarli nel telefono o nella posta. Non verranno più mostrati.",
  },
  saveCodes: { en: "Save as a file", it: "Salva come file" },
  fileName: { en: "recovery-codes.txt", it: "codici-di-recupero.txt" },
  codeStep: { en: "3. Enter the app's code", it: "3. Inserisci il codice dell'app" },
  othersSignedOut: {
    en: "Your other devices will be signed out.",
    it: "Gli altri tuoi dispositivi verranno disconnessi.",
  },
  turnOn: { en: "Turn on", it: "Attiva" },
  turnedOn: { en: "Your second factor is on", it: "Secondo fattore attivato" },
});
