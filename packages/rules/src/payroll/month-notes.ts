import { periodOfMonth, type CalendarDate, type CalendarMonth } from "../calendar/dates.ts";
import { formatDate } from "../calendar/format-dates.ts";
import { DEFAULT_LOCALES, type Translated } from "../language.ts";
import type { MonthOutline } from "./payroll-month.ts";

interface NoteFacts {
  month: CalendarMonth;
  closedOn: CalendarDate | null;
  partlyTrackedCount: number;
  undecidedCount: number;
}

/** A sentence for each way in which a month's figures are not the whole month. */
export function notesOf({ month, closedOn, partlyTrackedCount, undecidedCount }: NoteFacts): Translated[] {
  const notes: Translated[] = [];
  if (closedOn !== null && closedOn <= periodOfMonth(month).end) {
    notes.push({
      en: `The month was closed before it was over (${formatDate(closedOn, DEFAULT_LOCALES.en)}).`,
      it: `Il mese è stato chiuso prima della sua fine (${formatDate(closedOn, DEFAULT_LOCALES.it)}).`,
    });
  }
  if (partlyTrackedCount > 0) {
    const { en, it } = peopleOf(partlyTrackedCount);
    notes.push({
      en: `Only a part of the month was tracked for ${en}.`,
      it: `Per ${it} è stata rilevata solo una parte del mese.`,
    });
  }
  if (undecidedCount > 0) {
    const { en, it } = peopleOf(undecidedCount);
    notes.push({
      en: `Extra time of ${en} is not decided, and is in no pay code.`,
      it: `Le ore in più di ${it} non sono ancora valutate e non hanno un codice paghe.`,
    });
  }
  return notes;
}

export function monthNotesOf({ header, people }: MonthOutline): Translated[] {
  return notesOf({
    ...header,
    partlyTrackedCount: people.filter(({ trackedFrom }) => trackedFrom !== null).length,
    undecidedCount: people.filter(({ keys }) => keys.includes("undecided")).length,
  });
}

function peopleOf(count: number): Translated {
  return count === 1 ? { en: "1 person", it: "1 persona" } : { en: `${count} people`, it: `${count} persone` };
}
