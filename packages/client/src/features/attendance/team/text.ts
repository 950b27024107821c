import { defineText } from "../../../text/define-text.ts";

export const useTeamText = defineText("teamAttendance", {
  view: { en: "View", it: "Vista" },
  today: { en: "Today", it: "Oggi" },
  month: { en: "Month", it: "Mese" },
  totals: { en: "Totals", it: "Totali" },
  days: { en: "To fix", it: "Da sistemare" },
  person: { en: "Person", it: "Persona" },
  expected: { en: "{{duration}} expected", it: "{{duration}} previste" },
  toFix: { en: "{{days}} to correct", it: "{{days}} da correggere" },
  nobody: { en: "Nobody here", it: "Nessuno" },
  nobodyHint: { en: "Try another filter or name.", it: "Prova con un altro filtro o un altro nome." },

  presence: { en: "Where", it: "Dove" },
  everyone: { en: "All", it: "Tutti" },
  in: { en: "In", it: "In sede" },
  remote: { en: "Remote", it: "Da remoto" },
  away: { en: "Away", it: "Assente" },
  notIn: { en: "Not in", it: "Non in servizio" },
  exempt: { en: "Does not clock", it: "Non timbra" },
  lastPunch: { en: "Last punch", it: "Ultima timbratura" },
  last_in: { en: "Clocked in at {{time}}", it: "Entrata alle {{time}}" },
  last_out: { en: "Clocked out at {{time}}", it: "Uscita alle {{time}}" },
});
