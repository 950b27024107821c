import { defineText } from "../../text/define-text.ts";

export const useNoticesText = defineText("notices", {
  empty: { en: "No notices yet", it: "Ancora nessuna notifica" },
  emptyHint: {
    en: "Requests, decisions and reminders appear here.",
    it: "Qui compaiono richieste, decisioni e promemoria.",
  },
  unread: { en: "New", it: "Nuova" },
  markAllRead: { en: "Mark all as read", it: "Segna tutte come lette" },
  preferences: { en: "Notice preferences", it: "Preferenze di notifica" },
  byEmail: { en: "Also send me an e-mail for", it: "Inviami anche un'e-mail per" },
  byEmailHint: {
    en: "Every notice appears in the app, whatever you choose here.",
    it: "Nell'app trovi comunque tutte le notifiche.",
  },
  approvals: { en: "Requests to approve", it: "Richieste da approvare" },
  approvalsHint: { en: "Something waits for your decision.", it: "Qualcosa attende la tua decisione." },
  decisions: { en: "Decisions", it: "Decisioni" },
  decisionsHint: {
    en: "A request of yours is approved or rejected.",
    it: "Una tua richiesta viene approvata o rifiutata.",
  },
  reminders: { en: "Reminders", it: "Promemoria" },
  remindersHint: { en: "Something has waited too long.", it: "Qualcosa è in sospeso da troppo tempo." },
  changes: { en: "Changes", it: "Modifiche" },
  changesHint: { en: "A record that concerns you has changed.", it: "Un dato che ti riguarda è cambiato." },
});
