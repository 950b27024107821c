import { ROLE_TABLE, ROLES, type Role } from "../accounts/roles.ts";
import type { CellChoice } from "../imports/cells.ts";
import { defineLayout } from "../imports/layout.ts";
import type { Language } from "../language.ts";
import { LANGUAGE_NAMES, PERSON_LABELS } from "./labels.ts";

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

export const PEOPLE_LAYOUT = defineLayout({
  name: { en: "people", it: "persone" },
  columns: [
    {
      key: "name",
      heading: PERSON_LABELS.name,
      aliases: ["First name", "Full name", "Employee", "Nominativo", "Nome e cognome", "Cognome e nome", "Dipendente"],
      required: true,
    },
    {
      key: "surname",
      heading: { en: "Surname", it: "Cognome" },
      aliases: ["Last name", "Family name"],
      hint: { en: "If it is not with the name", it: "Se non è insieme al nome" },
    },
    {
      key: "email",
      heading: PERSON_LABELS.email,
      aliases: ["Work e-mail", "E-mail address", "E-mail aziendale", "Indirizzo e-mail", "Posta elettronica", "Mail"],
      required: true,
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
      aliases: ["Manager e-mail", "Line manager", "Reports to", "E-mail responsabile", "Responsabile diretto"],
      hint: { en: "Their e-mail or full name", it: "La sua e-mail, oppure nome e cognome" },
    },
    {
      key: "site",
      heading: PERSON_LABELS.siteName,
      aliases: ["Location", "Office", "Sede di lavoro", "Filiale"],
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
      aliases: ["Staff number", "Employee number", "Employee ID", "N. matricola", "Matr.", "Codice dipendente"],
    },
    { key: "language", heading: PERSON_LABELS.language, hint: { en: "English or Italian", it: "Italiano o Inglese" } },
    {
      key: "hireDate",
      heading: PERSON_LABELS.hireDate,
      aliases: ["Start date", "Hired", "Data assunzione", "Assunzione", "Assunto il"],
      kind: "date",
    },
    {
      key: "leavingDate",
      heading: PERSON_LABELS.leavingDate,
      aliases: ["End date", "Termination date", "Data cessazione", "Cessazione", "Fine rapporto"],
      kind: "date",
    },
    {
      key: "exemptFromClocking",
      heading: PERSON_LABELS.exemptFromClocking,
      aliases: ["Does not clock", "Esente timbratura", "Esonero timbratura", "Non timbra"],
      hint: { en: "Yes or No", it: "Sì o No" },
    },
  ],
});
