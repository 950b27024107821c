import { defineText } from "../../../text/define-text.ts";

export const usePhoneNoticesText = defineText("phoneNotices", {
  approvals: {
    en: "Get a notification when a request arrives.",
    it: "Ricevi una notifica quando arriva una richiesta.",
  },
  decisions: {
    en: "Get a notification when a request is decided.",
    it: "Ricevi una notifica con l'esito delle tue richieste.",
  },
  turnOn: { en: "Turn on", it: "Attiva" },
  denied: {
    en: "Notifications are off, so this phone stays silent. Notices still appear in the app.",
    it: "Le notifiche sono disattivate, quindi il telefono non ti avvisa. Le trovi comunque nell'app.",
  },
  onThisPhone: { en: "On this phone", it: "Su questo telefono" },
  reminders: { en: "Clocking reminders", it: "Promemoria di timbratura" },
  in: { en: "Remind me to clock in", it: "Ricordami di timbrare l'entrata" },
  out: { en: "Remind me to clock out", it: "Ricordami di timbrare l'uscita" },
  phoneOnly: { en: "Set reminders in the phone app", it: "Imposta i promemoria nell'app per telefono" },
  inTime: { en: "Clock in at", it: "Orario di entrata" },
  outTime: { en: "Clock out at", it: "Orario di uscita" },
  timedDays: {
    en: "On a day with set hours, reminders come when those hours start and end.",
    it: "Nei giorni con un orario stabilito, i promemoria arrivano all'inizio e alla fine di quell'orario.",
  },
  silentDays: {
    en: "Reminders are silent on days off, holidays, leave and trips, and once you have clocked.",
    it: "Nessun promemoria nei giorni di riposo, festivi, di assenza o di trasferta, né se hai già timbrato.",
  },
});
