import {
  CUSTOMER_HEADINGS,
  EMAIL_HEADINGS,
  FULL_NAME_HEADINGS,
  GIVEN_NAME_HEADINGS,
  PAYROLL_NUMBER_HEADINGS,
  SURNAME_HEADINGS,
} from "../imports/headings.ts";
import { defineLayout } from "../imports/layout.ts";
import { PERSON_LABELS } from "../people/labels.ts";

/** A plain table of hours. The aliases are the headings that Kimai, Clockify, Toggl Track and Harvest export. */
export const HOURS_LAYOUT = defineLayout({
  name: { en: "hours", it: "ore" },
  columns: [
    {
      key: "date",
      heading: { en: "Date", it: "Data" },
      aliases: ["Start date", "Data di inizio", "Data inizio", "Datum", "Startdatum", "Day", "Giorno"],
      kind: "date",
      required: true,
    },
    {
      key: "projectName",
      heading: { en: "Project", it: "Progetto" },
      aliases: ["Project name", "Commessa", "Projekt"],
      hint: { en: "Its name or code", it: "Il nome o il codice" },
    },
    {
      key: "hours",
      heading: { en: "Hours", it: "Ore" },
      // Clockify's decimal duration is rounded, so its exact one comes first.
      aliases: [
        "Duration (h)",
        "Durata (h)",
        "Dauer (h)",
        "Duration",
        "Durata",
        "Dauer",
        "Duration (decimal)",
        "Ore lavorate",
      ],
      kind: "hours",
      hint: { en: "As in 7.5 or 7:30", it: "Ad esempio 7,5 oppure 7:30" },
    },
    {
      key: "billable",
      heading: { en: "Billable", it: "Fatturabile" },
      aliases: ["Abrechenbar"],
      hint: { en: "Yes or No", it: "Sì o No" },
    },
    {
      key: "note",
      heading: { en: "Note", it: "Nota" },
      aliases: ["Description", "Descrizione", "Beschreibung", "Notes"],
    },
    {
      key: "email",
      heading: { en: "E-mail", it: "E-mail" },
      aliases: EMAIL_HEADINGS,
      hint: {
        en: "Without an e-mail or a person, the hours are yours",
        it: "Senza e-mail né persona, le ore sono tue",
      },
    },
    {
      key: "personName",
      heading: { en: "Person", it: "Persona" },
      // Harvest has a yes-or-no column called "Employee?", so its "First Name" must win.
      aliases: [...GIVEN_NAME_HEADINGS, "Member", "User", "Utente", "Benutzer", ...FULL_NAME_HEADINGS],
    },
    { key: "lastName", heading: { en: "Last name", it: "Cognome" }, aliases: SURNAME_HEADINGS },
    { key: "payrollNumber", heading: PERSON_LABELS.payrollNumber, aliases: PAYROLL_NUMBER_HEADINGS },
    { key: "customerName", heading: { en: "Customer", it: "Cliente" }, aliases: CUSTOMER_HEADINGS },
    { key: "projectCode", heading: { en: "Project code", it: "Codice progetto" }, aliases: ["Codice commessa"] },
    {
      key: "startTime",
      heading: { en: "Start time", it: "Ora di inizio" },
      aliases: ["From", "Da", "Von", "Dalle"],
      hint: { en: "With the end, in place of hours", it: "Con la fine, al posto delle ore" },
    },
    {
      key: "endTime",
      heading: { en: "End time", it: "Ora di fine" },
      aliases: ["Stop time", "To", "A", "Bis", "Alle"],
    },
    { key: "endDate", heading: { en: "End date", it: "Data di fine" }, aliases: ["Stop date"], kind: "date" },
    {
      key: "type",
      heading: { en: "Type", it: "Tipo" },
      aliases: ["Time type", "Entry type", "Tipo ore", "Tipologia", "Causale", "Giustificativo"],
      hint: { en: "Breaks and time off are left out", it: "Pause e assenze vengono ignorate" },
    },
  ],
});

export type HoursColumn = (typeof HOURS_LAYOUT.columns)[number]["key"];
