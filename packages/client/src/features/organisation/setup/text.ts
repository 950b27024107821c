import { defineText } from "../../../text/define-text.ts";

export const useSetupText = defineText("setup", {
  title: { en: "Set-up: {{done}} of {{all}} done", it: "Configurazione: {{done}} su {{all}}" },
  hide: { en: "Hide", it: "Nascondi" },
  show: { en: "Show the set-up checklist", it: "Mostra i passi della configurazione" },
  done: { en: "Done", it: "Fatto" },
  people: { en: "Add your people", it: "Aggiungi le persone" },
  peopleHint: { en: "One by one, or from a spreadsheet", it: "Una alla volta o da un foglio di calcolo" },
  invitations: { en: "Send the invitations", it: "Invia gli inviti" },
  invitationsHint: { en: "Each signs in with their e-mail", it: "Ognuno accede con la propria e-mail" },
  project: { en: "Add a project", it: "Aggiungi un progetto" },
  projectHint: { en: "Hours and expenses are booked to it", it: "Serve per imputare ore e spese" },
  holidays: { en: "Add local holidays", it: "Aggiungi le festività locali" },
  holidaysHint: { en: "Such as each site's patron saint day", it: "Per esempio il santo patrono di ogni sede" },
  mileage: { en: "Set a mileage rate", it: "Imposta una tariffa chilometrica" },
  mileageHint: { en: "Nobody can claim mileage without one", it: "Serve per chiedere i rimborsi chilometrici" },
  approver: { en: "Choose who approves your requests", it: "Scegli chi approva le tue richieste" },
  approverHint: {
    en: "Name a fallback approver, or they wait",
    it: "Senza un approvatore di riserva restano in attesa",
  },
  consultant: { en: "Invite your payroll consultant", it: "Invita il consulente del lavoro" },
  consultantHint: { en: "They download each month's attendance", it: "Scaricherà le presenze di ogni mese" },
  password: { en: "Set your password", it: "Imposta la tua password" },
  passwordHint: { en: "To sign in without waiting for a code", it: "Per accedere senza attendere un codice" },
});
