import { defineText } from "../../../text/define-text.ts";

export const useTeamCalendarText = defineText("teamCalendar", {
  title: { en: "Team calendar", it: "Calendario del team" },
  person: { en: "Person", it: "Persona" },
  pending: { en: "Not approved yet", it: "Non ancora approvata" },
  holiday: { en: "Holiday", it: "Festività" },
  scope: { en: "Whose absences", it: "Assenze di" },
  myTeam: { en: "My team", it: "Il mio team" },
  everyone: { en: "Everyone", it: "Tutti" },
  away: { en: "Away", it: "Assente" },
  awayCount_one: { en: "1 person away", it: "1 persona assente" },
  awayCount_other: { en: "{{count}} people away", it: "{{count}} persone assenti" },
  trip: { en: "Trip", it: "Trasferta" },
  tripTo: { en: "Trip to {{destination}}", it: "Trasferta: {{destination}}" },
  nobody: { en: "Nobody is away", it: "Nessuno è assente" },
  feed: { en: "Show in your own calendar", it: "Mostra nel tuo calendario" },
  feedIntro: {
    en: "See your team's approved leave and trips in Outlook, Google Calendar or Apple Calendar. It shows who is away, never why.",
    it: "Vedi assenze e trasferte approvate del tuo team in Outlook, Google Calendar o Calendario di Apple. Mostra chi è assente, mai il motivo.",
  },
  create: { en: "Create a private address", it: "Crea un indirizzo privato" },
  address: { en: "Your private address", it: "Il tuo indirizzo privato" },
  addressHint: {
    en: "Add it to your calendar as a subscription. Anyone who has it can read it, so keep it to yourself.",
    it: "Aggiungilo al tuo calendario come sottoscrizione. Chiunque lo conosca può leggerlo: non condividerlo.",
  },
  subscribe: { en: "Open in calendar", it: "Apri nel calendario" },
  revoke: { en: "Revoke", it: "Revoca" },
  revokeTitle: { en: "Revoke this address?", it: "Revocare questo indirizzo?" },
  revokeMessage: {
    en: "It stops working at once. You can create a new one afterwards.",
    it: "Smette subito di funzionare. Potrai crearne uno nuovo.",
  },
  revokeAction: { en: "Revoke address", it: "Revoca indirizzo" },
  noCalendarApp: {
    en: "No app here takes calendar subscriptions. Copy the address into your calendar's settings.",
    it: "Nessuna app accetta sottoscrizioni. Copia l'indirizzo nelle impostazioni del tuo calendario.",
  },
});
