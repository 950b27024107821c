import type { Language, Translated } from "../language.ts";

export const PERSON_LABELS = {
  name: { en: "Name", it: "Nome" },
  legalName: { en: "Legal name", it: "Nome anagrafico" },
  givenName: { en: "Given name", it: "Nome proprio" },
  surname: { en: "Surname", it: "Cognome" },
  codiceFiscale: { en: "Codice fiscale", it: "Codice fiscale" },
  email: { en: "E-mail", it: "E-mail" },
  pendingEmail: { en: "New e-mail, to be confirmed", it: "Nuova e-mail, da confermare" },
  role: { en: "Role", it: "Ruolo" },
  employed: { en: "Employed by the company", it: "Dipendente dell'azienda" },
  managedSites: { en: "HR for these sites", it: "Sedi di competenza" },
  managerName: { en: "Manager", it: "Responsabile" },
  department: { en: "Department", it: "Reparto" },
  siteName: { en: "Site", it: "Sede" },
  scheduleName: { en: "Schedule", it: "Orario" },
  contractName: { en: "Contract", it: "Contratto" },
  profileName: { en: "Profile", it: "Profilo" },
  payrollNumber: { en: "Payroll number", it: "Matricola" },
  badgeNumber: { en: "Badge number", it: "Numero di badge" },
  language: { en: "Language", it: "Lingua" },
  hireDate: { en: "Hire date", it: "Data di assunzione" },
  leavingDate: { en: "Leaving date", it: "Data di cessazione" },
  successorName: { en: "Who takes over", it: "Chi subentra" },
  exemptFromClocking: { en: "Exempt from clocking", it: "Esente da timbratura" },
};

export const KEEPS_TIMESHEET: Translated = { en: "Keeps a timesheet", it: "Compila il foglio ore" };
export const IBAN_LABEL = { en: "IBAN", it: "IBAN" };

export const LANGUAGE_NAMES: Record<Language, Translated> = {
  en: { en: "English", it: "Inglese" },
  it: { en: "Italian", it: "Italiano" },
};
