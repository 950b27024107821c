import { ROLE_TABLE, ROLES, type Role } from "../accounts/roles.ts";
import type { CellChoice } from "../imports/cells.ts";
import {
  EMAIL_HEADINGS,
  FULL_NAME_HEADINGS,
  GIVEN_NAME_HEADINGS,
  PAYROLL_NUMBER_HEADINGS,
  SURNAME_HEADINGS,
} from "../imports/headings.ts";
import { ARCHIVED_COLUMN, STATUS_COLUMN } from "../imports/inactive-rows.ts";
import { defineLayout } from "../imports/layout.ts";
import type { Language } from "../language.ts";
import { IBAN_LABEL, KEEPS_TIMESHEET, LANGUAGE_NAMES, PERSON_LABELS } from "./labels.ts";

const ROLE_ALIASES: Partial<Record<Role, string[]>> = {
  employee: ["Impiegato", "Impiegata", "Operaio", "Operaia"],
  hr: ["Human resources"],
  payroll: ["Payroll", "Consulente paghe"],
};

export const ROLE_CHOICES: CellChoice<Role>[] = ROLES.map((role) => ({
  value: role,
  name: ROLE_TABLE[role].name,
  aliases: ROLE_ALIASES[role],
}));

export const LANGUAGE_CHOICES: CellChoice<Language>[] = [
  { value: "en", name: LANGUAGE_NAMES.en, aliases: ["en", "eng"] },
  { value: "it", name: LANGUAGE_NAMES.it, aliases: ["it", "ita"] },
];

export const CYCLE_DAY = { en: "Day of the cycle", it: "Giorno del ciclo" };
export const TERMS_FROM = { en: "Changes from", it: "Modifiche dal" };

export const PEOPLE_LAYOUT = defineLayout({
  name: { en: "people", it: "persone" },
  columns: [
    {
      key: "name",
      heading: PERSON_LABELS.name,
      aliases: GIVEN_NAME_HEADINGS,
      required: true,
      alternatives: ["fullName"],
    },
    {
      key: "surname",
      heading: { en: "Surname", it: "Cognome" },
      aliases: SURNAME_HEADINGS,
      hint: { en: "If it is not with the name", it: "Se non è insieme al nome" },
    },
    { key: "fullName", heading: { en: "Full name", it: "Nominativo" }, aliases: FULL_NAME_HEADINGS, unlisted: true },
    {
      key: "email",
      heading: PERSON_LABELS.email,
      aliases: EMAIL_HEADINGS,
      hint: {
        en: "Someone without one needs a payroll number or a codice fiscale",
        it: "Per chi non ce l'ha serve la matricola o il codice fiscale",
      },
    },
    {
      key: "userName",
      heading: { en: "Sign-in address", it: "Indirizzo di accesso" },
      aliases: [
        "User principal name",
        "Nome dell'entità utente",
        "Nome entità utente",
        "UPN",
        "User name",
        "Nome utente",
        "Login",
      ],
      unlisted: true,
    },
    {
      key: "role",
      heading: PERSON_LABELS.role,
      hint: {
        en: "Employee, Manager, HR, Finance or Payroll consultant",
        it: "Dipendente, Responsabile, Risorse umane, Contabilità o Consulente del lavoro",
      },
    },
    {
      key: "manager",
      heading: PERSON_LABELS.managerName,
      aliases: [
        "Manager e-mail",
        "Supervisor e-mail",
        "E-mail responsabile",
        "Manager",
        "Responsabile",
        "Manager name",
        "Line manager",
        "Reports to",
        "Reporting to",
        "Supervisor",
        "Responsabile diretto",
      ],
      hint: {
        en: "Their e-mail, payroll number or full name",
        it: "La sua e-mail, la matricola, oppure nome e cognome",
      },
    },
    {
      key: "site",
      heading: PERSON_LABELS.siteName,
      aliases: ["Location", "Work location", "Office", "Workplace", "Sede di lavoro", "Filiale"],
      hint: { en: "The name or city of one of your sites", it: "Il nome o la città di una delle tue sedi" },
    },
    {
      key: "profile",
      heading: PERSON_LABELS.profileName,
      hint: { en: "A new name adds that profile", it: "Un nome nuovo aggiunge il profilo" },
    },
    {
      key: "payrollNumber",
      heading: PERSON_LABELS.payrollNumber,
      aliases: PAYROLL_NUMBER_HEADINGS,
    },
    { key: "codiceFiscale", heading: PERSON_LABELS.codiceFiscale, aliases: ["CF", "Cod. fiscale", "Cod. fisc."] },
    {
      key: "badgeNumber",
      heading: PERSON_LABELS.badgeNumber,
      aliases: ["Badge", "Badge no.", "Badge ID", "N. badge", "Numero badge", "Codice badge", "Tessera", "N. tessera"],
    },
    {
      key: "iban",
      heading: IBAN_LABEL,
      aliases: ["Codice IBAN"],
      hint: {
        en: "For reimbursements. A second person confirms it",
        it: "Per i rimborsi. Lo conferma una seconda persona",
      },
    },
    { key: "department", heading: PERSON_LABELS.department, aliases: ["Dipartimento"] },
    {
      key: "language",
      heading: PERSON_LABELS.language,
      aliases: ["Preferred language", "Lingua preferita"],
      hint: { en: "English or Italian", it: "Italiano o Inglese" },
    },
    {
      key: "hireDate",
      heading: PERSON_LABELS.hireDate,
      aliases: [
        "Employee hire date",
        "Date of hire",
        "Employment start date",
        "Start date",
        "Hired",
        "Data assunzione",
        "Data assunz.",
        "Assunzione",
        "Assunto il",
      ],
      kind: "date",
    },
    {
      key: "leavingDate",
      heading: PERSON_LABELS.leavingDate,
      aliases: [
        "End date",
        "Termination date",
        "Employment end date",
        "Employee leave date time",
        "Data cessazione",
        "Data cessaz.",
        "Cessazione",
        "Fine rapporto",
        "Data fine rapporto",
      ],
      kind: "date",
    },
    {
      key: "exemptFromClocking",
      heading: PERSON_LABELS.exemptFromClocking,
      aliases: ["Does not clock", "Esente timbratura", "Esonero timbratura", "Non timbra"],
      hint: { en: "Yes or No", it: "Sì o No" },
    },
    {
      key: "keepsTimesheet",
      heading: KEEPS_TIMESHEET,
      aliases: ["Keeps timesheet", "Timesheet required", "Compila foglio ore"],
      hint: { en: "Yes or No", it: "Sì o No" },
    },
    {
      key: "schedule",
      heading: PERSON_LABELS.scheduleName,
      aliases: ["Work schedule", "Orario di lavoro"],
      hint: { en: "The name of one of your schedules", it: "Il nome di uno dei tuoi orari" },
    },
    {
      key: "cycleDay",
      heading: CYCLE_DAY,
      aliases: ["Day of cycle", "Cycle day", "Giorno ciclo"],
      hint: {
        en: `Their day in a rotating schedule, from 1. It is today's, unless “${TERMS_FROM.en}” gives a date`,
        it: `Il suo giorno in un orario a rotazione, da 1. È quello di oggi, se «${TERMS_FROM.it}» non indica una data`,
      },
    },
    {
      key: "contract",
      heading: PERSON_LABELS.contractName,
      aliases: ["CCNL"],
      hint: { en: "The name of one of your contracts", it: "Il nome di uno dei tuoi contratti" },
    },
    {
      key: "termsFrom",
      heading: TERMS_FROM,
      kind: "date",
      hint: {
        en: "If the site, schedule or contract does not start today",
        it: "Se sede, orario o contratto non decorrono da oggi",
      },
    },
    { ...STATUS_COLUMN, aliases: ["Employee status", "Account enabled", "Enabled", "Active", "Attivo"] },
    ARCHIVED_COLUMN,
  ],
});
