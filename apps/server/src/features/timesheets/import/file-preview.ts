import { weekOf, type CalendarDate, type Period } from "@hr/rules/calendar/dates";
import { formatDate, formatPeriod } from "@hr/rules/calendar/format-dates";
import { DEFAULT_LOCALES, type Language, type Translated } from "@hr/rules/language";
import type { ImportedWeek } from "@hr/rules/timesheets/imported-weeks";
import type { NameIndex } from "@hr/rules/timesheets/match-names";
import { minutesOn, totalMinutes } from "@hr/rules/timesheets/time-entry";
import type { TrackedTime } from "@hr/rules/timesheets/tracked-time";
import type { ImportItem, ImportOutcome } from "../../../imports/define-import.ts";
import { noteNaming } from "../../../imports/note-naming.ts";
import { translatedPeriod } from "../../../translated.ts";

const NO_PROJECT: Translated = { en: "No project", it: "Nessun progetto" };
const EMPTIES: Translated = { en: "Removes the hours of", it: "Rimuove le ore di" };
const REPLACES: Translated = { en: "Replaces", it: "Sostituisce" };

/** An item for each person and week, with its hours by project. */
export function describeWeeks(
  weeks: ImportedWeek[],
  { people, projects }: NameIndex,
  language: Language,
): ImportItem[] {
  const locale = DEFAULT_LOCALES[language];
  const numbers = new Intl.NumberFormat(locale);
  const names = new Map<string | null, string>([...people, ...projects].map(({ id, name }) => [id, name]));
  const hoursOf = (lines: { minutes: number }[]): string => `${numbers.format(totalMinutes(lines) / 60)} h`;

  return weeks
    .toSorted((a, b) => a.weekStart.localeCompare(b.weekStart))
    .map((week) => {
      const outcome = outcomeOf(week);
      const details = [...Map.groupBy(week.lines, ({ projectId }) => projectId)].map(
        ([projectId, lines]) => `${names.get(projectId) ?? NO_PROJECT[language]}: ${hoursOf(lines)}`,
      );
      if (outcome === "changed") details.push(`${REPLACES[language]} ${hoursOf(week.replaced)}`);
      const emptied = emptiedDates(week).map((date) => formatDate(date, locale, "day"));
      if (emptied.length > 0) details.push(`${EMPTIES[language]} ${emptied.join(", ")}`);
      const title = `${names.get(week.memberId)}, ${formatPeriod(weekOf(week.weekStart), locale)}`;
      return { title, detail: details.join("\n"), outcome };
    });
}

function emptiedDates({ lines, replaced }: ImportedWeek): CalendarDate[] {
  const dates = new Set(replaced.map(({ date }) => date));
  return [...dates].filter((date) => minutesOn(date, lines) === 0).toSorted();
}

function outcomeOf({ changes, replaced }: ImportedWeek): ImportOutcome {
  if (!changes) return "unchanged";
  return replaced.length > 0 ? "changed" : "added";
}

export function notesOf(period: Period, rowsLeftOut: number): Translated[] {
  const dates = translatedPeriod(period);
  const replacing = {
    en: `The file replaces the hours of earlier files for ${dates.en}, and a time tracker's for the same day and project. Hours typed by hand stay. Each day and project is rounded to a quarter of an hour.`,
    it: `Il file sostituisce le ore dei file precedenti per il periodo ${dates.it}, e quelle del time tracker con lo stesso giorno e progetto. Le ore inserite a mano restano. Ogni giorno e progetto è arrotondato al quarto d'ora.`,
  };
  const leftOut = {
    en: `Rows left out because they are someone else's, or HR chose to ignore them: ${rowsLeftOut}.`,
    it: `Righe escluse perché di altre persone o ignorate dalle Risorse umane: ${rowsLeftOut}.`,
  };
  return rowsLeftOut > 0 ? [replacing, leftOut] : [replacing];
}

/** No list holds every word for an absence, so the preview shows which types were not taken for one. */
export function typesNote(times: TrackedTime[]): Translated[] {
  const types = new Set(times.flatMap(({ type }) => type || []));
  return noteNaming({ en: "Types that count as work", it: "Tipi conteggiati come lavoro" }, [...types]);
}
