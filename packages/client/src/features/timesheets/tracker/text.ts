import { defineText } from "../../../text/define-text.ts";

export const useTrackerText = defineText("timeTracker", {
  connect: { en: "Connect a time tracker", it: "Collega un time tracker" },
  services: { en: "Kimai, Clockify, Toggl Track or Harvest", it: "Kimai, Clockify, Toggl Track o Harvest" },
  running: { en: "Reading…", it: "In lettura…" },
  ready: { en: "Connected", it: "Collegato" },
  failed: { en: "Failing", it: "In errore" },
  everyNight: { en: "Imports every night", it: "Importa ogni notte" },
  onRequest: { en: "Each person imports their own week", it: "Ognuno importa la propria settimana" },
  noNames: { en: "Nothing to match", it: "Niente da abbinare" },
  noNamesHint: {
    en: "People are recognised by their e-mail address, and projects by their name or code. Any others appear here.",
    it: "Le persone si riconoscono dall'e-mail, i progetti dal nome o dal codice. Tutti gli altri compaiono qui.",
  },
  service: { en: "Service", it: "Servizio" },
  address: { en: "Address", it: "Indirizzo" },
  kimaiAddress: {
    en: "Where you open Kimai, as in https://time.company.com.",
    it: "Quello con cui apri Kimai, come https://ore.azienda.it.",
  },
  clockifyAddress: {
    en: "Leave it empty, unless you have a region or subdomain such as https://euc1.clockify.me.",
    it: "Lascialo vuoto, a meno che tu abbia una regione o un sottodominio come https://euc1.clockify.me.",
  },
  proxyAddress: {
    en: "Leave it empty, unless you go through a proxy.",
    it: "Lascialo vuoto, a meno che tu passi da un proxy.",
  },
  workspace: { en: "Workspace ID", it: "ID dell'area di lavoro" },
  workspaceHint: {
    en: "Copy it from the address of the workspace's settings page.",
    it: "Copialo dall'indirizzo della pagina delle impostazioni dell'area di lavoro.",
  },
  account: { en: "Account ID", it: "ID dell'account" },
  accountHint: { en: "Harvest shows it beside the token.", it: "Harvest lo mostra accanto al token." },
  token: { en: "API token", it: "Token API" },
  tokenHint: {
    en: "An administrator's, so that it sees everyone's time. It is stored encrypted.",
    it: "Di un amministratore, così vede le ore di tutti. Viene salvato cifrato.",
  },
  tokenKept: { en: "Leave it empty to keep the stored one.", it: "Lascialo vuoto per mantenere quello salvato." },
  nightly: { en: "Import every night", it: "Importa ogni notte" },
  nightlyHint: {
    en: "Fills everyone's current and previous week, unless it has been submitted.",
    it: "Compila la settimana corrente e la precedente di tutti, se non sono già state inviate.",
  },
  test: { en: "Test connection", it: "Prova collegamento" },
  works: { en: "The connection works", it: "Il collegamento funziona" },
  found: {
    en: "Recent entries found: {{entries, number}}. People: {{people, number}}.",
    it: "Registrazioni recenti trovate: {{entries, number}}. Persone: {{people, number}}.",
  },
  onePerson: {
    en: "All recent entries are one person's. If others track time too, give the token the right to see theirs.",
    it: "Le registrazioni recenti sono tutte di una sola persona. Se ce ne sono altre, dai al token il permesso di vederle.",
  },
  disconnect: { en: "Disconnect", it: "Scollega" },
  disconnectTitle: { en: "Disconnect the time tracker?", it: "Scollegare il time tracker?" },
  disconnectMessage: {
    en: "The token is erased. Imported hours and matched names stay.",
    it: "Il token viene cancellato. Le ore importate e gli abbinamenti restano.",
  },
});
