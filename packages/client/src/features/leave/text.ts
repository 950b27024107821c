import { defineText } from "../../text/define-text.ts";

export const useLeaveText = defineText("leave", {
  aYear: { en: "{{amount}} a year", it: "{{amount}} all'anno" },
  aMonth: { en: "{{amount}} a month", it: "{{amount}} al mese" },
  morning: { en: "Morning", it: "Mattina" },
  afternoon: { en: "Afternoon", it: "Pomeriggio" },
  halfStart: { en: "Starts at midday", it: "Inizia a metà giornata" },
  halfEnd: { en: "Ends at midday", it: "Finisce a metà giornata" },
  submitted: { en: "Submitted", it: "Inviata" },
  approved: { en: "Approved", it: "Approvata" },
  rejected: { en: "Rejected", it: "Rifiutata" },
  cancelled: { en: "Cancelled", it: "Annullata" },
  person: { en: "Person", it: "Persona" },
  category: { en: "Category", it: "Causale" },
  start: { en: "First day", it: "Primo giorno" },
  end: { en: "Last day", it: "Ultimo giorno" },
  note: { en: "Note", it: "Nota" },
  certificate: { en: "Certificate number", it: "Numero del certificato" },
  overTrip: {
    en: "This leave overlaps a trip: {{dates}}.",
    it: "Questa assenza si sovrappone a una trasferta: {{dates}}.",
  },
  request: { en: "Request leave", it: "Richiedi un'assenza" },
  enter: { en: "Enter leave", it: "Inserisci assenza" },
  whoIsAway: { en: "Who is away", it: "Chi è assente" },
  comingUp: { en: "Coming up", it: "In programma" },
  history: { en: "History", it: "Storico" },
  empty: { en: "No leave yet", it: "Ancora nessuna assenza" },
  emptyHint: {
    en: "Holidays, hours off and sick days all appear here.",
    it: "Qui compaiono ferie, permessi e giorni di malattia.",
  },
});
