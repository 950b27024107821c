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
  earlierEmployment: { en: "Employed before", it: "Rapporto precedente" },
  noManager: { en: "Nobody: HR approves", it: "Nessuno: approvano le Risorse umane" },

  fullName: { en: "Full name", it: "Nome e cognome" },
  hireDateHint: { en: "Leave is earned from this day.", it: "Le ferie maturano da questo giorno." },
  leavingDateHint: { en: "The last day of employment.", it: "L'ultimo giorno del rapporto di lavoro." },
  employment: { en: "Employment", it: "Rapporto di lavoro" },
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
  leftButActive: {
    en: "Their last day is {{leavingDate, date}}, and they can still sign in. Deactivate them, or clear the leaving date.",
    it: "L'ultimo giorno è il {{leavingDate, date}}, ma l'accesso è ancora possibile. Disattiva la persona o togli la data di cessazione.",
  },
  stillLeft: {
    en: "Their employment ended on {{day, date}}. If they work here again, clear the leaving date under Edit details.",
    it: "Il rapporto di lavoro è cessato il giorno {{day, date}}. Se è ripreso, cancella la data di cessazione da Modifica i dati.",
  },
  reactivate: { en: "Reactivate", it: "Riattiva" },
  successor: { en: "Who takes over", it: "Chi subentra" },
  successorHint: {
    en: "Gets their team and the requests that wait for them.",
    it: "Riceve il suo team e le richieste in attesa della sua approvazione.",
  },
});
