// What directories, HR tools, payroll programs and time trackers call the columns that several imports share.
// In each list the likeliest comes first.

export const EMAIL_HEADINGS = [
  "Work e-mail",
  "E-mail (work)",
  "Business e-mail",
  "Company e-mail",
  "E-mail aziendale",
  "E-mail di lavoro",
  "E-mail",
  "Primary e-mail",
  "E-mail address",
  "Indirizzo e-mail",
  "Posta elettronica",
  "Indirizzo di posta elettronica",
  "Mail",
];

export const PAYROLL_NUMBER_HEADINGS = [
  "Payroll number",
  "Matricola",
  "Staff number",
  "Employee number",
  "Employee no.",
  "Employee ID",
  "Employee ID number",
  "Personnel number",
  "N. matricola",
  "Numero di matricola",
  "Numero matricola",
  "Matr.",
  "Codice dipendente",
  "Cod. dip.",
];

/** With no surname beside it, such a column holds the full name. */
export const GIVEN_NAME_HEADINGS = [
  "Legal first name",
  "First name (legal)",
  "First name",
  "Given name",
  "Name",
  "Nome",
];

export const SURNAME_HEADINGS = [
  "Legal last name",
  "Last name (legal)",
  "Last name",
  "Surname",
  "Family name",
  "Cognome",
];

export const FULL_NAME_HEADINGS = [
  "Full name",
  "Legal name",
  "Employee name",
  "Last name, first name",
  "Nominativo",
  "Nome e cognome",
  "Nome cognome",
  "Cognome e nome",
  "Cognome nome",
  "Nome completo",
  "Display name",
  "Nome visualizzato",
  "Employee",
  "Dipendente",
  "Worker",
];

export const CUSTOMER_HEADINGS = ["Customer name", "Client", "Client name", "Ragione sociale", "Committente", "Kunde"];
