import { amendmentsInForce } from "@hr/rules/expenses/amendments";
import { titleOf } from "@hr/rules/expenses/listing";
import { totalPaidBy, totalsOf } from "@hr/rules/expenses/price";
import type { Decimal } from "@hr/rules/input/typed-number";
import { DEFAULT_LOCALES } from "@hr/rules/language";
import { usesProjects } from "@hr/rules/organisation/areas";
import { offMainThread } from "../../../exports/off-main-thread.ts";
import { moneyCell, type Cell } from "../../../exports/table.ts";
import { writeWorkbook, type Sheet } from "../../../exports/workbook.ts";
import type { Expense } from "../select-expenses.ts";
import type { ReportFacts } from "./report-facts.ts";
import { describeSplit, describeVat, paymentOf, wordsIn } from "./words.ts";

const MAX_DECIMALS_SHOWN = 8;

interface Column {
  heading: string;
  cell: (line: Expense, index: number) => Cell | undefined;
  /** Its cell in the last row. */
  total?: Cell;
  /** It belongs to an area that is off, and no line has anything for it. */
  isUnused?: boolean;
}

function decimalCell(value: Decimal | number | null): Cell {
  if (value === null) return null;
  const [, fraction = ""] = String(value).split(".");
  return { number: Number(value), decimals: Math.min(MAX_DECIMALS_SHOWN, fraction.length) };
}

function expenseColumns({ language, flags, currency, report, projectCodes }: ReportFacts): Column[] {
  const t = wordsIn(language);
  const locale = DEFAULT_LOCALES[language];
  const noProjects = !usesProjects(flags) && !report.lines.some(({ project, customer }) => project ?? customer);
  const noTrips = !flags.areas.includes("trips") && !report.lines.some(({ trip }) => trip);
  return [
    { heading: t("number"), cell: (_, index) => decimalCell(index + 1), total: t("total") },
    { heading: t("date"), cell: ({ date }) => ({ date }) },
    { heading: t("category"), cell: ({ category }) => category?.name },
    { heading: t("description"), cell: titleOf },
    { heading: t("amount"), cell: (line) => moneyCell(line.amount, line.currency) },
    { heading: t("vat"), cell: (line) => moneyCell(line.vat, line.currency) },
    { heading: t("currency"), cell: (line) => line.currency },
    { heading: t("rate"), cell: ({ rateOverride, tableRate }) => decimalCell(rateOverride ?? tableRate) },
    {
      heading: `${t("total")} (${currency})`,
      cell: ({ amountBase }) => moneyCell(amountBase, currency),
      total: moneyCell(report.total, currency),
    },
    {
      heading: `${t("due")} (${currency})`,
      cell: (line) => moneyCell(totalsOf([line]).due, currency),
      total: moneyCell(report.due, currency),
    },
    { heading: t("payment"), cell: (line) => paymentOf(line, t) },
    { heading: t("prepaid"), cell: ({ paidBy }) => t(paidBy === "prepaid" ? "yes" : "no") },
    { heading: t("rechargeable"), cell: ({ rechargeable }) => t(rechargeable ? "yes" : "no"), isUnused: noProjects },
    { heading: t("projectCode"), cell: ({ project }) => project && projectCodes.get(project.id), isUnused: noProjects },
    { heading: t("project"), cell: ({ project }) => project?.name, isUnused: noProjects },
    { heading: t("customer"), cell: ({ customer }) => customer?.name, isUnused: noProjects },
    { heading: t("trip"), cell: ({ trip }) => trip?.name, isUnused: noTrips },
    { heading: t("km"), cell: ({ journey }) => journey && decimalCell(journey.km * (journey.roundTrip ? 2 : 1)) },
    { heading: t("perKm"), cell: ({ perKm }) => decimalCell(perKm) },
    { heading: t("vehicle"), cell: ({ journey }) => journey?.vehicle },
    { heading: t("tableRate"), cell: ({ tableRate }) => decimalCell(tableRate) },
    { heading: t("receipts"), cell: ({ receipts }) => decimalCell(receipts.length) },
    { heading: t("amendedBy"), cell: (line) => amendmentsInForce(line).at(-1)?.amendedByName },
    { heading: t("note"), cell: ({ note }) => note },
    { heading: t("documentKind"), cell: ({ documentKind }) => documentKind && t(documentKind) },
    {
      heading: t("vatRates"),
      cell: (line) => line.vatLines.map((vat) => describeVat(vat, line.currency, locale)).join("; "),
    },
    { heading: t("vatCountry"), cell: ({ vatCountry }) => vatCountry },
    { heading: t("splits"), cell: (line) => describeSplit(line, currency, locale).join("; ") },
  ];
}

function expensesSheet(facts: ReportFacts): Sheet {
  const columns = expenseColumns(facts).filter(({ isUnused }) => !isUnused);
  const lines = facts.report.lines.map((line, index) => columns.map(({ cell }) => cell(line, index) ?? null));
  return {
    name: wordsIn(facts.language)("expenses"),
    headings: columns.map(({ heading }) => heading),
    rows: [...lines, columns.map(({ total }) => total ?? null)],
  };
}

function summarySheet({ language, issuer, currency, exportedOn, report, advances }: ReportFacts): Sheet {
  const t = wordsIn(language);
  const onCard = totalPaidBy("companyCard", report.lines);
  return {
    name: t("summary"),
    headings: [t("report"), report.title],
    rows: [
      [t("company"), issuer.name],
      [t("employee"), report.memberName],
      [t("status"), t(report.status)],
      [t("exportedOn"), { date: exportedOn }],
      [t("currency"), currency],
      [t("total"), moneyCell(report.total, currency)],
      ...(onCard === 0 ? [] : [[t("companyCard"), moneyCell(onCard, currency)]]),
      [t("paidByCompany"), moneyCell(totalPaidBy("prepaid", report.lines), currency)],
      [t("due"), moneyCell(report.due, currency)],
      ...advances.map(({ destination, advance }) => [`${t("advance")} (${destination})`, moneyCell(advance, currency)]),
    ],
  };
}

function approvalsSheet({ language, approvals }: ReportFacts): Sheet {
  const t = wordsIn(language);
  return {
    name: t("approvals"),
    headings: [t("date"), t("status"), t("person"), t("onBehalfOf"), t("comment")],
    rows: approvals.map(({ date, kind, name, onBehalfOf, comment }) => [{ date }, t(kind), name, onBehalfOf, comment]),
  };
}

export function reportWorkbook(facts: ReportFacts): Promise<Uint8Array> {
  return writeWorkbook([expensesSheet(facts), summarySheet(facts), approvalsSheet(facts)]);
}

export const renderReportWorkbook = offMainThread(import.meta.url, reportWorkbook);
