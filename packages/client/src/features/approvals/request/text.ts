import { defineText } from "../../../text/define-text.ts";

export const useRequestText = defineText("approvalRequest", {
  approve: { en: "Approve", it: "Approva" },
  approved: { en: "You approved {{name}}'s request", it: "Hai approvato la richiesta di {{name}}" },
  reject: { en: "Reject", it: "Rifiuta" },
  rejectTitle: { en: "Reject {{name}}'s request", it: "Rifiuta la richiesta di {{name}}" },
  rejectAction: { en: "Reject request", it: "Rifiuta la richiesta" },
  rejected: { en: "You rejected {{name}}'s request", it: "Hai rifiutato la richiesta di {{name}}" },
  comment: { en: "Comment", it: "Commento" },
  commentHint: { en: "{{name}} will read this.", it: "Lo leggerà {{name}}." },
  reassign: { en: "Reassign", it: "Riassegna" },
  reassignTitle: { en: "Give this step to someone else", it: "Affida il passaggio a un'altra persona" },
  reassignAction: { en: "Reassign step", it: "Riassegna il passaggio" },
  newApprover: { en: "New approver", it: "Nuovo approvatore" },
  approvedEarlier: {
    en: "You approved an earlier step, so someone else decides this one.",
    it: "Hai già approvato un passaggio precedente: questo spetta a un'altra persona.",
  },
  changedSince: {
    en: "This has changed since it was sent to you, so its details are no longer shown.",
    it: "La richiesta è cambiata dopo che ti è stata inviata: i dettagli non sono più visibili.",
  },
  warnings_one: { en: "1 warning", it: "1 avviso" },
  warnings_other: { en: "{{count}} warnings", it: "{{count}} avvisi" },
  timesheet: { en: "Open the week", it: "Apri la settimana" },
  expense: { en: "Open the report", it: "Apri la nota spese" },
  leave: { en: "Open your leave", it: "Apri l'assenza" },
  trip: { en: "Open the trip", it: "Apri la trasferta" },
  attendance: { en: "Open the day", it: "Apri la giornata" },
});
