import type { PDFDocument } from "@cantoo/pdf-lib";
import { formatDate, formatDuration, formatMonth } from "@hr/rules/calendar/format-dates";
import { DEFAULT_LOCALES, type Language } from "@hr/rules/language";
import { monthNotesOf } from "@hr/rules/payroll/month-notes";
import { isCountedInDays, isOrdinary } from "@hr/rules/payroll/pay-codes";
import type { MonthWithDays, PayDay, PersonWithDays } from "@hr/rules/payroll/pay-days";
import { payTotalsOf, type PayTotal } from "@hr/rules/payroll/pay-lines";
import { siteNamesOf, type MonthHeader } from "@hr/rules/payroll/payroll-month";
import { PAYROLL_WORDS } from "@hr/rules/payroll/words";
import { BUILT_IN_NAMES, isPremium } from "@hr/rules/schedules/pay-items";
import { sumOf } from "@hr/rules/sum";
import type { Content, CustomTableLayout, TableCell } from "pdfmake/interfaces.js";
import { factRow, footnote, letterhead } from "../../../exports/pdf-parts.ts";
import { CONTENT_WIDTH, INKS, writePdf } from "../../../exports/pdf.ts";
import { defineWords } from "../../../exports/words.ts";
import { versionMark } from "./cells.ts";

const sheetWords = defineWords({
  ...PAYROLL_WORDS,
  title: { en: "Attendance sheet", it: "Foglio presenze" },
  month: { en: "Month", it: "Mese" },
  punches: { en: "Punches", it: "Timbrature" },
  planned: { en: "Planned", it: "Previste" },
  ordinary: BUILT_IN_NAMES.ordinary,
  other: { en: "Other items", it: "Altre voci" },
  trackedFrom: { en: "Attendance was tracked only from", it: "Le presenze sono state rilevate solo dal giorno" },
  premium: { en: "part of the hours worked", it: "comprese nelle ore lavorate" },
});

interface SheetColumn {
  heading: string;
  /** Its part of the page's width. */
  share: number;
  alignment?: "right";
}

const GAP = 8;
/** pdfmake holds nearly a megabyte for each page until the document is done. */
const BATCH_SIZE = 20;

// A whole month and its totals must fit on one page.
const TIGHT: CustomTableLayout = {
  hLineWidth: (line) => (line === 0 ? 0 : 0.5),
  hLineColor: (line) => (line === 1 ? INKS.text : INKS.line),
  vLineWidth: () => 0,
  paddingLeft: (column) => (column === 0 ? 0 : GAP),
  paddingRight: () => 0,
  paddingTop: () => 1.5,
  paddingBottom: () => 1,
};

/** A page a person. A manager may print one, so it has no certificate number and no codice fiscale. */
export async function writeAttendanceSheets(
  { header, people }: MonthWithDays,
  language: Language,
): Promise<Uint8Array> {
  const { PDFDocument } = await import("@cantoo/pdf-lib");
  const batchFrom = async (start: number): Promise<PDFDocument> =>
    PDFDocument.load(await writeBatch({ header, people: people.slice(start, start + BATCH_SIZE) }, language));

  const pdf = await batchFrom(0);
  for (let start = BATCH_SIZE; start < people.length; start += BATCH_SIZE) {
    const batch = await batchFrom(start);
    for (const page of await pdf.copyPages(batch, batch.getPageIndices())) pdf.addPage(page);
  }
  return pdf.save();
}

function writeBatch({ header, people }: MonthWithDays, language: Language): Promise<Uint8Array> {
  const title = `${sheetWords(language)("title")} · ${formatMonth(header.month, DEFAULT_LOCALES[language])}`;
  const content = people.map((person, index): Content => ({
    stack: sheetOf(person, header, language),
    pageBreak: index > 0 ? "before" : undefined,
  }));
  return writePdf({ title, language, footer: `${header.organisationName} · ${title}`, numbered: false, content });
}

function sheetOf(person: PersonWithDays, header: MonthHeader, language: Language): Content[] {
  const t = sheetWords(language);
  return [
    // No logo, since a closed month's files never change.
    letterhead({ issuer: { name: header.organisationName, logoUri: null }, kind: t("title"), title: person.name }),
    factRow([
      { label: t("month"), value: formatMonth(header.month, DEFAULT_LOCALES[language]) },
      { label: t("version"), value: versionMark(header, language) },
      { label: t("payrollNumber"), value: person.payrollNumber ?? "—" },
      { label: t("site"), value: siteNamesOf(header, person.siteIds) },
    ]),
    daysTable(person, header, language),
    totalsTable(payTotalsOf(person.lines, header.codes), language),
    ...notesOn(person, header, language).map(footnote),
  ];
}

/** Extra time that is not decided needs no note here, since it is among the totals. */
function notesOn({ trackedFrom }: PersonWithDays, header: MonthHeader, language: Language): string[] {
  const notes = monthNotesOf({ header, people: [] }).map((note) => note[language]);
  if (!trackedFrom) return notes;
  return [...notes, `${sheetWords(language)("trackedFrom")} ${formatDate(trackedFrom, DEFAULT_LOCALES[language])}.`];
}

function daysTable({ days, lines }: PersonWithDays, { codes }: MonthHeader, language: Language): Content {
  const t = sheetWords(language);
  const linesOn = Map.groupBy(lines, ({ date }) => date);
  return tightTable(
    [
      { heading: t("date"), share: 0.11 },
      { heading: days.some(({ pairs }) => pairs.length > 0) ? t("punches") : "", share: 0.22 },
      { heading: t("planned"), share: 0.1, alignment: "right" },
      { heading: t("ordinary"), share: 0.12, alignment: "right" },
      { heading: t("other"), share: 0.45 },
    ],
    days.map((day) => dayRow(day, payTotalsOf(linesOn.get(day.date) ?? [], codes), language)),
  );
}

function dayRow({ date, pairs, plannedMinutes }: PayDay, totals: PayTotal[], language: Language): string[] {
  const ordinaryMinutes = sumOf(totals, ({ item, minutes }) => (isOrdinary(item) ? minutes : 0));
  const others = totals
    .filter(({ item }) => !isOrdinary(item))
    .map(({ name, minutes }) => `${name[language]} ${durationOf(minutes)}`.trim());
  return [
    formatDate(date, DEFAULT_LOCALES[language], "day"),
    pairs.map(({ start, end }) => `${start}–${end}`).join("  "),
    durationOf(plannedMinutes),
    durationOf(ordinaryMinutes),
    others.join(" · "),
  ];
}

function durationOf(minutes: number): string {
  return minutes > 0 ? formatDuration(minutes) : "";
}

function totalsTable(totals: PayTotal[], language: Language): Content {
  const t = sheetWords(language);
  return tightTable(
    [
      { heading: t("payCode"), share: 0.11 },
      { heading: t("totals"), share: 0.63 },
      { heading: t("hours"), share: 0.16, alignment: "right" },
      { heading: t("days"), share: 0.1, alignment: "right" },
    ],
    totals.map(({ code, name, item, minutes, days }) => [
      code,
      isPremium(item) ? `${name[language]} (${t("premium")})` : name[language],
      ...(isCountedInDays(item) ? ["", String(days)] : [formatDuration(minutes), ""]),
    ]),
  );
}

function tightTable(columns: SheetColumn[], rows: string[][]): Content {
  const width = CONTENT_WIDTH - GAP * (columns.length - 1);
  const headings = columns.map(({ heading, alignment }): TableCell => ({
    text: heading,
    alignment,
    color: INKS.muted,
  }));
  const cells = rows.map((row) => row.map((text, index) => ({ text, alignment: columns[index]?.alignment })));
  return {
    layout: TIGHT,
    table: { headerRows: 1, widths: columns.map(({ share }) => share * width), body: [headings, ...cells] },
    fontSize: 8,
    lineHeight: 1,
    margin: [0, 0, 0, 12],
  };
}
