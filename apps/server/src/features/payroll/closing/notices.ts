import type { CalendarMonth } from "@hr/rules/calendar/dates";
import type { Language, Translated } from "@hr/rules/language";
import type { BoardLine } from "@hr/rules/payroll/board";
import { monthNotesOf } from "@hr/rules/payroll/month-notes";
import type { MonthOutline } from "@hr/rules/payroll/payroll-month";
import { translatedMonth } from "../../../translated.ts";
import type { Notice } from "../../notifications/notify.ts";

const CORRECT_DAYS = { en: "complete your attendance", it: "completa le tue presenze" };
const CORRECT_TEAM_DAYS = { en: "complete your team's attendance", it: "completa le presenze del tuo team" };
const DECIDE = { en: "decide the requests that wait for you", it: "valuta le richieste in attesa" };
const DECIDE_EXTRA_TIME = { en: "decide your team's extra time", it: "valuta le ore in più del tuo team" };
const LACKS_CODES = {
  en: "Your file needs numbers or codes that are missing.",
  it: "Per il tuo file mancano matricole o codici.",
};

const LISTS = { en: new Intl.ListFormat("en-GB"), it: new Intl.ListFormat("it") };

function taskOf(
  { kind, date, personId, ownerIds }: BoardLine,
  month: CalendarMonth,
): { text: Translated; path: string } {
  if (kind === "request") return { text: DECIDE, path: "/inbox" };
  if (kind === "extraTime") return { text: DECIDE_EXTRA_TIME, path: `/inbox/extra-time?weekStart=${date}` };
  if (ownerIds.some((id) => id !== personId))
    return { text: CORRECT_TEAM_DAYS, path: `/team/attendance?month=${month}` };
  return { text: CORRECT_DAYS, path: `/attendance?month=${month}` };
}

/** One sentence for all of a person's lines. It opens the screen of the first. */
export function reminderNotice(month: CalendarMonth, lines: [BoardLine, ...BoardLine[]]): Notice {
  const name = translatedMonth(month);
  const tasks = (language: Language): string =>
    LISTS[language].format(new Set(lines.map((line) => taskOf(line, month).text[language])));

  return {
    topic: "reminders",
    text: {
      en: `${name.en} is being closed for payroll: please ${tasks("en")}.`,
      it: `Stiamo chiudendo ${name.it} per le paghe: ${tasks("it")}.`,
    },
    path: taskOf(lines[0], month).path,
  };
}

export function differenceNotice(month: CalendarMonth): Notice {
  const name = translatedMonth(month);
  return {
    topic: "changes",
    text: {
      en: `${name.en} has changed since it was closed.`,
      it: `Le presenze di ${name.it} sono cambiate dopo la chiusura.`,
    },
    path: `/month-close?month=${month}`,
  };
}

export function closedNotice(closed: MonthOutline, { lacksCodes }: { lacksCodes: boolean }): Notice {
  const { month, version, organisationName } = closed.header;
  const name = translatedMonth(month);
  const first = {
    news: { en: `${organisationName} has closed ${name.en}.`, it: `${organisationName} ha chiuso ${name.it}.` },
    ready: { en: "It is ready to download.", it: "Puoi scaricare le presenze." },
  };
  const later = {
    news: { en: `${organisationName} has changed ${name.en}.`, it: `${organisationName} ha modificato ${name.it}.` },
    ready: { en: `Download version ${version}.`, it: `Scarica la versione ${version}.` },
  };

  const { news, ready } = version === 1 ? first : later;
  const sentences = [news, lacksCodes ? LACKS_CODES : ready, ...monthNotesOf(closed)];
  const textIn = (language: Language): string => sentences.map((sentence) => sentence[language]).join(" ");
  return { topic: "changes", text: { en: textIn("en"), it: textIn("it") }, path: `/payroll?month=${month}` };
}
