import { monthOf, weekNumberOf, weekOf } from "../calendar/dates.ts";
import { formatMonth, formatPeriod } from "../calendar/format-dates.ts";
import type { Language, Translated } from "../language.ts";
import { isTime, type Dimension, type Grouping } from "./report-types.ts";
import type { GroupName } from "./report.ts";

export interface Wording {
  language: Language;
  /** How dates are written, as in `en-US`. */
  tag: string;
}

/** The screen and the exported files name things alike. */
export const REPORT_WORDS = {
  hours: { en: "Hours", it: "Ore" },
  utilisation: { en: "Utilisation", it: "Utilizzo" },
  expenses: { en: "Expenses", it: "Spese" },
  recharge: { en: "Recharge", it: "Riaddebiti" },
  revenue: { en: "Revenue", it: "Ricavi" },
  attendance: { en: "Attendance", it: "Presenze" },
  leave: { en: "Leave", it: "Assenze" },

  person: { en: "Person", it: "Persona" },
  team: { en: "Team", it: "Team" },
  site: { en: "Site", it: "Sede" },
  project: { en: "Project", it: "Progetto" },
  customer: { en: "Customer", it: "Cliente" },
  category: { en: "Category", it: "Categoria" },
  trip: { en: "Trip", it: "Trasferta" },
  week: { en: "Week", it: "Settimana" },
  month: { en: "Month", it: "Mese" },

  logged: { en: "Logged", it: "Registrate" },
  billable: { en: "Billable", it: "Fatturabili" },
  notBillable: { en: "Not billable", it: "Non fatturabili" },
  billableShare: { en: "Billable share", it: "Quota fatturabile" },
  available: { en: "Available", it: "Disponibili" },
  otherAvailable: { en: "Other available hours", it: "Altre ore disponibili" },
  unpriced: { en: "Without a rate", it: "Senza tariffa" },
  noRate: { en: "No rate", it: "Senza tariffa" },
  amount: { en: "Amount", it: "Importo" },
  prepaid: { en: "Of which prepaid", it: "Di cui prepagato" },
  worked: { en: "Worked", it: "Lavorate" },
  due: { en: "Expected", it: "Previste" },
  overtime: { en: "Overtime", it: "Straordinario" },
  vouchers: { en: "Meal vouchers", it: "Buoni pasto" },
  smartWorking: { en: "Smart-working days", it: "Giorni di smart working" },
  away: { en: "Time away", it: "Assenza" },
  days: { en: "Days charged", it: "Giorni conteggiati" },

  approvedOnly: { en: "Approved only", it: "Solo approvate" },
  billableOnly: { en: "Billable only", it: "Solo fatturabili" },
  period: { en: "Period", it: "Periodo" },
  from: { en: "From", it: "Dal" },
  to: { en: "To", it: "Al" },
  date: { en: "Date", it: "Data" },
  description: { en: "Description", it: "Descrizione" },
  total: { en: "Total", it: "Totale" },
  other: { en: "All others", it: "Tutto il resto" },
} satisfies Record<string, Translated>;

const WITHOUT: Record<Dimension, Translated> = {
  person: { en: "Nobody", it: "Nessuno" },
  team: { en: "No manager", it: "Senza responsabile" },
  site: { en: "No site", it: "Senza sede" },
  project: { en: "No project", it: "Senza progetto" },
  customer: { en: "No customer", it: "Senza cliente" },
  category: { en: "No category", it: "Senza categoria" },
  trip: { en: "No trip", it: "Senza trasferta" },
};

const WEEK_PREFIX: Translated = { en: "W", it: "Sett. " };

export function labelOf(grouping: Grouping, { key, name }: GroupName, { language, tag }: Wording): string {
  if (!isTime(grouping)) return name ?? WITHOUT[grouping][language];
  if (key === null) return "";
  if (grouping === "month") return formatMonth(monthOf(key), tag);
  return `${WEEK_PREFIX[language]}${String(weekNumberOf(key)).padStart(2, "0")} · ${formatPeriod(weekOf(key), tag)}`;
}
