import { defineText } from "../../../text/define-text.ts";

export const useTeamText = defineText("teamTimesheets", {
  title: { en: "Team timesheets", it: "Fogli ore del team" },
  submittedOf: {
    en: "{{submitted, number}} of {{people, number}} submitted",
    it: "Inviati: {{submitted, number}} su {{people, number}}",
  },
  notSubmitted: { en: "Not submitted", it: "Da inviare" },
  nothingDue: { en: "No hours due", it: "Non previsto" },
  person: { en: "Person", it: "Persona" },
  allocated: { en: "Allocated", it: "Imputate" },
  expected: { en: "Expected", it: "Previste" },
  status: { en: "Status", it: "Stato" },
  lastReminder: { en: "Last reminder", it: "Ultimo sollecito" },
  allocatedOf: { en: "{{allocated}} of {{due}}", it: "{{allocated}} su {{due}}" },
  remindedAt: { en: "Reminded {{moment}}", it: "Sollecito: {{moment}}" },
  remind: { en: "Send a reminder", it: "Invia un sollecito" },
  remindAll: { en: "Remind those who are late", it: "Sollecita chi manca" },
  remindAllMessage: {
    en: "Everyone who has not submitted this week gets a notice and an e-mail.",
    it: "Chi non ha ancora inviato questa settimana riceve una notifica e un'e-mail.",
  },
  notBegun: {
    en: "{{name}} has not entered any hours for this week.",
    it: "{{name}} non ha inserito ore per questa settimana.",
  },
  reminded_one: { en: "Reminded 1 person", it: "Sollecito inviato a 1 persona" },
  reminded_other: { en: "Reminded {{count, number}} people", it: "Sollecito inviato a {{count, number}} persone" },
  nobodyToRemind: {
    en: "Nobody needs a reminder now. A person gets one in 12 hours at most.",
    it: "Nessuno da sollecitare ora. Ogni persona riceve al massimo un sollecito ogni 12 ore.",
  },
  nobody: { en: "Nobody to show for this week", it: "Nessuno da mostrare per questa settimana" },
  return: { en: "Return to draft", it: "Riporta in bozza" },
  confirmReturn: { en: "Return week", it: "Riporta la settimana in bozza" },
  reason: { en: "Reason", it: "Motivo" },
  reasonHint: {
    en: "{{name}} sees this, and must submit the week again.",
    it: "{{name}} lo vedrà e dovrà inviare di nuovo la settimana.",
  },
});
