import type { Language } from "@hr/rules/language";
import { monthNotesOf } from "@hr/rules/payroll/month-notes";
import type { MonthOutline, PersonOutline } from "@hr/rules/payroll/payroll-month";
import type { StaffChange } from "@hr/rules/payroll/staff-changes";
import { PAYROLL_WORDS } from "@hr/rules/payroll/words";
import type { Cell } from "../../../exports/table.ts";
import { defineWords } from "../../../exports/words.ts";
import type { Sheet } from "../../../exports/workbook.ts";
import { hoursCell } from "./cells.ts";

const eventWords = defineWords({
  ...PAYROLL_WORDS,
  staffChanges: { en: "Staff changes", it: "Variazioni del personale" },
  change: { en: "Change", it: "Variazione" },
  newHours: { en: "New hours", it: "Nuovo orario" },
  weekHoursBefore: { en: "Hours a week before", it: "Ore settimanali precedenti" },
  certificates: { en: "Certificates", it: "Certificati" },
  firstDay: { en: "First day", it: "Primo giorno" },
  lastDay: { en: "Last day", it: "Ultimo giorno" },
  incomplete: { en: "Incomplete month", it: "Mese incompleto" },
  note: { en: "Note", it: "Nota" },
  trackedFrom: { en: "Tracked from", it: "Rilevazione dal" },
});

const PERSON = ["payrollNumber", "name", "codiceFiscale"] as const;

/** What the workbook holds beside the hours. A sheet with nothing to say is left out. */
export function eventSheets(month: MonthOutline, language: Language): Sheet[] {
  const sheets = [staffSheet(month, language), certificatesSheet(month, language), notesSheet(month, language)];
  return sheets.filter(({ rows }) => rows.length > 0);
}

function identityCells({ payrollNumber, name, codiceFiscale }: PersonOutline): Cell[] {
  return [payrollNumber, name, codiceFiscale];
}

function staffSheet({ people }: MonthOutline, language: Language): Sheet {
  const t = eventWords(language);
  const columns = [...PERSON, "date", "change", "weekHours", "weekHoursBefore", "leaveLeft", "days", "hours"] as const;
  const rows = people.flatMap((person) =>
    (person.staffChanges ?? []).flatMap((change) => {
      const start = [...identityCells(person), { date: change.date }, t(change.kind)];
      return figureRows(change, language).map((figures) => [...start, ...figures]);
    }),
  );
  return { name: t("staffChanges"), headings: columns.map(t), rows };
}

/** A leaver has a row for each kind of leave that remains. */
function figureRows(change: StaffChange, language: Language): Cell[][] {
  if (change.kind === "joined") return [[hoursCell(change.weekMinutes)]];
  if (change.kind === "newHours") return [[hoursCell(change.weekMinutes), hoursCell(change.weekMinutesBefore)]];
  if (change.leaveLeft.length === 0) return [[]];

  return change.leaveLeft.map(({ name, unit, amount }) => {
    const left = { number: amount, decimals: 2 };
    return [null, null, name[language], ...(unit === "days" ? [left, null] : [null, left])];
  });
}

function certificatesSheet({ header, people }: MonthOutline, language: Language): Sheet {
  const t = eventWords(language);
  const columns = [...PERSON, "payCode", "description", "firstDay", "lastDay", "certificate"] as const;
  const rows = people.flatMap((person) =>
    person.certificates.map(({ key, start, end, number }) => {
      const item = header.codes.find((code) => code.key === key);
      const absence = [item?.code ?? null, item?.name[language] ?? null];
      return [...identityCells(person), ...absence, { date: start }, { date: end }, number];
    }),
  );
  return { name: t("certificates"), headings: columns.map(t), rows };
}

function notesSheet(month: MonthOutline, language: Language): Sheet {
  const t = eventWords(language);
  const columns = ["note", ...PERSON, "trackedFrom"] as const;
  const notes = monthNotesOf(month).map((note) => [note[language]]);
  const partlyTracked = month.people.flatMap((person) =>
    person.trackedFrom ? [[null, ...identityCells(person), { date: person.trackedFrom }]] : [],
  );
  return { name: t("incomplete"), headings: columns.map(t), rows: [...notes, ...partlyTracked] };
}
