import { sortGroups } from "@hr/rules/reports/order";
import { groupingsIn, type ReportQuery } from "@hr/rules/reports/query";
import {
  billableShareOf,
  headlineOf,
  isWithoutRate,
  type Figures,
  type GroupName,
  type Report,
} from "@hr/rules/reports/report";
import { OUTLINES, UNITS, type Dimension } from "@hr/rules/reports/report-types";
import { labelOf, REPORT_WORDS, type Wording } from "@hr/rules/reports/words";
import { dialectFor, writeCsv } from "../../exports/csv.ts";
import { offMainThread } from "../../exports/off-main-thread.ts";
import { moneyCell, type Cell, type Table } from "../../exports/table.ts";
import { defineWords } from "../../exports/words.ts";
import { writeWorkbook } from "../../exports/workbook.ts";
import type { ReportRecord } from "./records.ts";

export const MAX_RECORDS_IN_WORKBOOK = 50_000;

export interface ReportFile {
  format: "csv" | "xlsx";
  query: ReportQuery;
  wording: Wording;
  currency: string;
  filters: (GroupName & { dimension: Dimension })[];
  report: Report;
  records: ReportRecord[];
}

interface FigureColumn {
  heading: string;
  cell: (line: Figures) => Cell;
}

const reportWords = defineWords({
  ...REPORT_WORDS,
  records: { en: "Records", it: "Dettaglio" },
  filters: { en: "Filters", it: "Filtri" },
  tooManyRecords: {
    en: "There are too many records to list here. Export a shorter period to get them.",
    it: "Le voci sono troppe per elencarle qui. Per averle, esporta un periodo più breve.",
  },
});

function wordsOf({ wording }: ReportFile): ReturnType<typeof reportWords> {
  return reportWords(wording.language);
}

/** Time is given in minutes too: rounded hours need not add up to their total. */
function figureColumns(file: ReportFile): FigureColumn[] {
  const t = wordsOf(file);
  const { query, currency } = file;
  const columns = OUTLINES[query.type].measures.flatMap((measure, index): FigureColumn[] => {
    const figure = ({ figures }: Figures): number => figures[index] ?? 0;
    switch (UNITS[measure]) {
      case "minutes":
        return [
          numberColumn(`${t(measure)} (h)`, 2, (line) => figure(line) / 60),
          numberColumn(`${t(measure)} (min)`, 0, figure),
        ];
      case "money":
        return [
          {
            heading: `${t(measure)} (${currency})`,
            cell: (line) =>
              measure === "revenue" && isWithoutRate(line) ? t("noRate") : moneyCell(figure(line), currency),
          },
        ];
      case "count":
        return [numberColumn(t(measure), measure === "days" ? 2 : 0, figure)];
    }
  });
  if (query.type === "utilisation") return [...columns, { heading: `${t("utilisation")} (%)`, cell: utilisationCell }];
  if (query.type !== "hours") return columns;
  return [...columns, numberColumn(`${t("billableShare")} (%)`, 1, (line) => 100 * (billableShareOf(line) ?? 0))];
}

function utilisationCell(line: Figures): Cell {
  const share = headlineOf("utilisation", line);
  return share === null ? null : { number: 100 * share, decimals: 1 };
}

function numberColumn(heading: string, decimals: number, valueOf: (line: Figures) => number): FigureColumn {
  return { heading, cell: (line) => ({ number: valueOf(line), decimals }) };
}

function withFigures(file: ReportFile, headings: string[], lines: (Figures & { labels: Cell[] })[]): Table {
  const columns = figureColumns(file);
  const totalLabels = headings.map((_, index) => (index === 0 ? wordsOf(file)("total") : null));
  return {
    headings: [...headings, ...columns.map(({ heading }) => heading)],
    rows: [...lines, { labels: totalLabels, figures: file.report.figures }].map((line) => [
      ...line.labels,
      ...columns.map(({ cell }) => cell(line)),
    ]),
  };
}

/** Without subtotals, so that a spreadsheet can add up or pivot the rows. */
function groupsTable(file: ReportFile): Table {
  const { query, report, wording } = file;
  const { type, groupBy, thenBy } = query;
  const lines = sortGroups(report.groups, { type, grouping: groupBy }).flatMap((group) => {
    const label = labelOf(groupBy, group, wording);
    if (!thenBy) return { labels: [label], figures: group.figures };
    return sortGroups(group.parts, { type, grouping: thenBy }).map((part) => ({
      labels: [label, labelOf(thenBy, part, wording)],
      figures: part.figures,
    }));
  });
  return withFigures(file, groupingsIn(query).map(wordsOf(file)), lines);
}

function recordsTable(file: ReportFile): Table {
  const t = wordsOf(file);
  if (file.records.length > MAX_RECORDS_IN_WORKBOOK) return { headings: [t("tooManyRecords")], rows: [] };
  const lines = file.records.map(({ date, personName, description, figures }) => ({
    labels: [{ date }, personName, description],
    figures,
  }));
  return withFigures(file, [t("date"), t("person"), t("description")], lines);
}

function filtersTable(file: ReportFile): Table {
  const t = wordsOf(file);
  const { query, filters, wording } = file;
  const restrictions = OUTLINES[query.type].restrictions.filter((restriction) => query[restriction]);
  return {
    headings: [t("filters"), t(query.type)],
    rows: [
      [t("from"), { date: query.start }],
      [t("to"), { date: query.end }],
      ...filters.map((filter) => [t(filter.dimension), labelOf(filter.dimension, filter, wording)]),
      ...restrictions.map((restriction) => [t(restriction), null]),
    ],
  };
}

export async function reportFile(file: ReportFile): Promise<Uint8Array> {
  const t = wordsOf(file);
  if (file.format === "csv") {
    return writeCsv(groupsTable(file), dialectFor(file.wording.language));
  }
  return writeWorkbook([
    { name: t(file.query.type), ...groupsTable(file) },
    { name: t("records"), ...recordsTable(file) },
    { name: t("filters"), ...filtersTable(file) },
  ]);
}

export const renderReportFile = offMainThread(import.meta.url, reportFile);
