import { defineText } from "../../text/define-text.ts";

export const useSyncText = defineText("sync", {
  offline: { en: "You're offline", it: "Sei offline" },
  unreachable: { en: "The server can't be reached", it: "Il server non risponde" },
  waiting_one: { en: "1 change waiting", it: "1 modifica in attesa" },
  waiting_other: { en: "{{count}} changes waiting", it: "{{count}} modifiche in attesa" },
  refused_one: { en: "1 change was refused. Review it", it: "1 modifica non è stata accettata. Controllala" },
  refused_other: {
    en: "{{count}} changes were refused. Review them",
    it: "{{count}} modifiche non sono state accettate. Controllale",
  },
  stuck_one: { en: "1 change keeps failing. Review it", it: "1 modifica continua a dare errore. Controllala" },
  stuck_other: {
    en: "{{count}} changes keep failing. Review them",
    it: "{{count}} modifiche continuano a dare errore. Controllale",
  },
  keepsFailing: {
    en: "The server is working, but this change fails every time. It is safe on this device, and the app keeps trying. Tell whoever runs your server.",
    it: "Il server funziona, ma questa modifica dà sempre errore. Resta al sicuro su questo dispositivo e l'app continua a riprovare. Avvisa chi gestisce il server.",
  },
  allSent: { en: "Everything has been sent", it: "È stato inviato tutto" },
  kept: {
    en: "These changes are safe on this device, and are sent as soon as the server can be reached.",
    it: "Queste modifiche sono al sicuro su questo dispositivo e partono appena il server è raggiungibile.",
  },
  sendNow: { en: "Send now", it: "Invia ora" },
  fix: { en: "Correct", it: "Correggi" },
  discardTitle: { en: "Discard this change?", it: "Scartare questa modifica?" },
  discardMessage: {
    en: "It will not be sent, and nor will later changes that depend on it.",
    it: "Non verrà inviata, e nemmeno le modifiche successive che ne dipendono.",
  },
});
