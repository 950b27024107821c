import { defineText } from "../../../text/define-text.ts";

export const useRosterText = defineText("roster", {
  week: { en: "Week {{number}}", it: "Settimana {{number}}" },
  previousWeek: { en: "Previous week", it: "Settimana precedente" },
  nextWeek: { en: "Next week", it: "Settimana successiva" },
  day: { en: "Day", it: "Giorno" },
  hours: { en: "Hours", it: "Ore" },
  site: { en: "Site", it: "Sede" },
  allSites: { en: "All sites", it: "Tutte le sedi" },
  nobody: { en: "Nobody to plan for", it: "Nessuno da pianificare" },
  nobodyHint: {
    en: "The roster lists the people for whom you are responsible. Try another search or week.",
    it: "Il piano turni elenca le persone di cui sei responsabile. Prova un'altra ricerca o settimana.",
  },

  paintWith: { en: "Paint with", it: "Turno da assegnare" },
  usual: { en: "As scheduled", it: "Come da orario" },
  usualHint: { en: "Takes back any change to this day.", it: "Annulla ogni modifica a questo giorno." },
  keys: {
    en: "Click or drag to paint. Arrows move, Shift selects, Space or 1–9 paints, Delete restores.",
    it: "Clicca o trascina. Le frecce spostano, Maiusc seleziona, Spazio o 1–9 assegna, Canc ripristina.",
  },

  cover: { en: "Cover", it: "Copertura" },
  away_one: { en: "1 away", it: "1 assente" },
  away_other: { en: "{{count}} away", it: "{{count}} assenti" },
  shortRests_one: { en: "1 short rest", it: "1 riposo breve" },
  shortRests_other: { en: "{{count}} short rests", it: "{{count}} riposi brevi" },

  copy: { en: "Copy a week", it: "Copia una settimana" },
  copyTitle: { en: "Copy into week {{number}} from", it: "Copia nella settimana {{number}} da" },
  copyReplaces: {
    en: "The copy takes the place of this week's drafts.",
    it: "La copia sostituisce le bozze di questa settimana.",
  },
  copyAnyway: { en: "Discard and copy", it: "Scarta e copia" },
  copied_one: { en: "Copied. 1 day differs and is a draft.", it: "Copiata. 1 giorno cambia ed è in bozza." },
  copied_other: {
    en: "Copied. {{count}} days differ and are drafts.",
    it: "Copiata. {{count}} giorni cambiano e sono in bozza.",
  },
  nothingCopied: {
    en: "That week is the same as what is published for this one.",
    it: "Quella settimana è uguale a quanto già pubblicato per questa.",
  },

  otherDrafts: { en: "More drafts on {{date}}", it: "Altre bozze: {{date}}" },
  discard: { en: "Discard drafts", it: "Scarta le bozze" },
  discardTitle_one: { en: "Discard 1 draft?", it: "Scartare 1 bozza?" },
  discardTitle_other: { en: "Discard {{count}} drafts?", it: "Scartare {{count}} bozze?" },
  discardMessage: {
    en: "{{period}}. What is published stays as it is.",
    it: "{{period}}. Quanto è già pubblicato resta invariato.",
  },
  publish: { en: "Publish", it: "Pubblica" },
  publishCount_one: { en: "Publish 1 change", it: "Pubblica 1 modifica" },
  publishCount_other: { en: "Publish {{count}} changes", it: "Pubblica {{count}} modifiche" },
  publishTitle_one: { en: "Publish 1 change?", it: "Pubblicare 1 modifica?" },
  publishTitle_other: { en: "Publish {{count}} changes?", it: "Pubblicare {{count}} modifiche?" },
  publishMessage_one: {
    en: "{{period}}. 1 person is told, and their hours are counted by the new shifts.",
    it: "{{period}}. 1 persona viene avvisata e le sue ore sono calcolate sui nuovi turni.",
  },
  publishMessage_other: {
    en: "{{period}}. {{count}} people are told, and their hours are counted by the new shifts.",
    it: "{{period}}. {{count}} persone vengono avvisate e le loro ore sono calcolate sui nuovi turni.",
  },
  published: { en: "Published", it: "Pubblicato" },
});
