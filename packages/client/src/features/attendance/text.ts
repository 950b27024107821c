import { defineText } from "../../text/define-text.ts";

export const useAttendanceText = defineText("attendance", {
  clock_in: { en: "Clock in", it: "Timbra entrata" },
  clock_out: { en: "Clock out", it: "Timbra uscita" },
  in: { en: "In", it: "Entrata" },
  out: { en: "Out", it: "Uscita" },
  punches: { en: "Today's punches", it: "Timbrature di oggi" },
  punchCount: { en: "{{made}} of {{expected}}", it: "{{made}} su {{expected}}" },
  noPunches: { en: "No punches yet", it: "Ancora nessuna timbratura" },
  complete: { en: "Day complete", it: "Giornata completa" },
  working: { en: "At work", it: "Al lavoro" },
  notIn: { en: "Not clocked in", it: "Non in servizio" },
  recorded: { en: "Recorded", it: "Registrata" },
  mobile: { en: "Phone", it: "Telefono" },
  web: { en: "Web", it: "Web" },
  import: { en: "Imported", it: "Importata" },
  correction: { en: "Correction", it: "Correzione" },
});
