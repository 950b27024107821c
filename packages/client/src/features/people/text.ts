import { LANGUAGE_NAMES, PERSON_LABELS } from "@hr/rules/people/labels";
import { defineText } from "../../text/define-text.ts";

export const usePeopleText = defineText("people", {
  ...PERSON_LABELS,
  ...LANGUAGE_NAMES,
  status: { en: "Status", it: "Stato" },
  current: { en: "Current", it: "In forza" },
  waiting: { en: "Not joined", it: "In attesa" },
  former: { en: "Deactivated", it: "Disattivati" },
  notInvited: { en: "Not invited", it: "Da invitare" },
  invited: { en: "Invited", it: "Invito inviato" },
  joined: { en: "Active", it: "Account attivo" },
  deactivated: { en: "Deactivated", it: "Account disattivato" },
  nobody: { en: "Nobody here", it: "Nessuna persona" },
  nobodyHint: { en: "Try another word or filter.", it: "Prova con un'altra parola o un altro filtro." },

  invite: { en: "Invite someone", it: "Invita" },
  sendInvitation: { en: "Send invitation", it: "Invia l'invito" },
  inviteAgain: { en: "Invite again", it: "Invita di nuovo" },
  invitationSent: { en: "Invitation sent to {{email}}", it: "Invito inviato a {{email}}" },
  uninvited_one: { en: "1 person has not been invited yet.", it: "1 persona non ha ancora un invito." },
  uninvited_other: {
    en: "{{count, number}} people have not been invited yet.",
    it: "{{count, number}} persone non hanno ancora un invito.",
  },
  inviteThem: { en: "Invite them", it: "Invita ora" },
  invitationsSent_one: { en: "1 invitation sent", it: "1 invito inviato" },
  invitationsSent_other: { en: "{{count, number}} invitations sent", it: "{{count, number}} inviti inviati" },
  importIntro: {
    en: "A person is known by their e-mail, so you can import the same list again to update it. Nobody is e-mailed until you say so.",
    it: "Ogni persona è riconosciuta dall'e-mail: puoi reimportare lo stesso elenco per aggiornarlo. Gli inviti partono solo quando lo decidi tu.",
  },

  employedHint: {
    en: "Switch this off for an outside accountant, who does not clock, claim or take leave here.",
    it: "Disattivalo per un commercialista esterno, che qui non timbra, non inserisce spese e non chiede ferie.",
  },
  endsEmployment: { en: "Their employment ends today.", it: "Il rapporto di lavoro termina oggi." },
  startsEmployment: {
    en: "Their employment starts today. You can change the date under Edit details.",
    it: "Il rapporto di lavoro inizia oggi. Puoi cambiare la data da Modifica i dati.",
  },
  noManager: { en: "Nobody: HR approves", it: "Nessuno: approvano le Risorse umane" },

  fullName: { en: "Full name", it: "Nome e cognome" },
  hireDateHint: { en: "Leave is earned from this day.", it: "Le ferie maturano da questo giorno." },
  leavingDateHint: { en: "The last day of employment.", it: "L'ultimo giorno del rapporto di lavoro." },
  accessEndsHint: {
    en: "The last day of employment. Their access ends after it.",
    it: "L'ultimo giorno del rapporto di lavoro. Dopo, l'accesso termina.",
  },
  splitHint: {
    en: "This name was entered as one text. Check which part is the surname.",
    it: "Nome e cognome erano stati inseriti insieme. Controlla che siano divisi correttamente.",
  },
  chosenName: { en: "Chosen name", it: "Nome scelto" },
  chosenNameHint: {
    en: "Colleagues see this name. Payroll gets the legal one.",
    it: "È il nome che vedono i colleghi. Per le paghe vale quello anagrafico.",
  },
  newEmailHint: {
    en: "A new address counts once they have signed in with it. The old one is told.",
    it: "Un nuovo indirizzo vale dal primo accesso. Quello vecchio riceve un avviso.",
  },
  awaitsNewEmail: {
    en: "Their address becomes {{email}} once they sign in with it.",
    it: "L'indirizzo diventerà {{email}} appena verrà usato per accedere.",
  },
  keepOldEmail: { en: "Keep the old one", it: "Mantieni il vecchio" },
  moveRequests: { en: "Move their waiting requests", it: "Sposta le richieste in attesa" },
  moveRequestsHint: {
    en: "Otherwise they stay with whoever has them now.",
    it: "Altrimenti restano a chi le ha in carico ora.",
  },
  work: { en: "Work", it: "Dati di lavoro" },
  weeklyHours: { en: "Hours a week", it: "Ore settimanali" },
  askHr: { en: "If something is wrong, tell HR.", it: "Se qualcosa non è corretto, avvisa le Risorse umane." },
  employments_one: { en: "Employment", it: "Rapporto di lavoro" },
  employments_other: { en: "Employments", it: "Rapporti di lavoro" },
  employedFrom: { en: "From {{day, date}}", it: "Dal {{day, date}}" },
  wasDueToStart: { en: "Due on {{day, date}}, never started", it: "Previsto dal {{day, date}}, mai iniziato" },
  editDetails: { en: "Edit details", it: "Modifica i dati" },
  leave: { en: "Leave and balances", it: "Assenze e saldi" },
  team: { en: "Team", it: "Team" },
  teamSize_one: { en: "1 person", it: "1 persona" },
  teamSize_other: { en: "{{count, number}} people", it: "{{count, number}} persone" },
  changeRole: { en: "Change role", it: "Cambia ruolo" },
  deactivate: { en: "Deactivate", it: "Disattiva" },
  deactivateNow: { en: "Deactivate now", it: "Disattiva ora" },
  deactivateTitle: { en: "Deactivate {{name}}?", it: "Disattivare {{name}}?" },
  deactivateMessage: {
    en: "They are signed out at once and cannot sign in again. Their records stay.",
    it: "La persona viene disconnessa subito e non potrà più accedere. I suoi dati restano.",
  },
  neverStarted: { en: "They never started", it: "Non ha mai iniziato" },
  neverStartedHint: {
    en: "For an invitation made by mistake. They are left out of attendance and payroll.",
    it: "Per un invito inviato per errore. La persona viene esclusa da presenze e paghe.",
  },
  isFallback: {
    en: "This is the fallback approver. Name another in Settings, under Approval workflows.",
    it: "È l'approvatore di riserva. Indicane un altro in Impostazioni, alla voce Flussi di approvazione.",
  },
  accessEnds: { en: "Their access ends after {{day, date}}.", it: "L'accesso termina dopo il giorno {{day, date}}." },
  teamPassesTo: { en: "{{name}} then takes over their team.", it: "Il team passa poi a {{name}}." },
  teamPassesToHr: {
    en: "HR then approves for their team, unless you choose who takes over under Edit details.",
    it: "Per il suo team approveranno le Risorse umane, se non indichi chi subentra da Modifica i dati.",
  },
  lastHrStays: {
    en: "The last HR member keeps access until another has signed in.",
    it: "L'ultima persona delle Risorse umane mantiene l'accesso finché non ne accede un'altra.",
  },
  reactivate: { en: "Reactivate", it: "Riattiva" },
  reactivateNow: { en: "Reactivate now", it: "Riattiva ora" },
  reactivateTitle: { en: "Reactivate {{name}}?", it: "Riattivare {{name}}?" },
  reactivateMessage: { en: "They can sign in again at once.", it: "La persona potrà subito accedere di nuovo." },
  newEmployment: { en: "A new employment", it: "Un nuovo rapporto di lavoro" },
  newEmploymentHint: {
    en: "No hours are due and no leave is earned for the time away.",
    it: "Per il periodo di interruzione non sono dovute ore e non maturano ferie.",
  },
  sameEmployment: { en: "They never left", it: "Il rapporto non si è mai interrotto" },
  sameEmploymentHint: {
    en: "Every day since {{day, date}} counts as employed.",
    it: "Prosegue senza interruzioni dal giorno {{day, date}}.",
  },
  successor: { en: "Who takes over", it: "Chi subentra" },
  successorHint: {
    en: "Gets their team and the requests that wait for them.",
    it: "Riceve il suo team e le richieste in attesa della sua approvazione.",
  },
});
