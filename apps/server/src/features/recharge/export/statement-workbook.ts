import { formatPeriod } from "@hr/rules/calendar/format-dates";
import { DEFAULT_LOCALES } from "@hr/rules/language";
import { sumOf } from "@hr/rules/sum";
import { offMainThread } from "../../../exports/off-main-thread.ts";
import { moneyCell, type Cell } from "../../../exports/table.ts";
import { writeWorkbook, type Sheet } from "../../../exports/workbook.ts";
import type { BillableHours } from "../unbilled-hours.ts";
import type { StatementFacts } from "./statement-facts.ts";
import { statementWords } from "./words.ts";

function hoursCell(hours: BillableHours[]): Cell {
  return { number: sumOf(hours, ({ minutes }) => minutes) / 60, decimals: 2 };
}

function expensesSheet({ language, currency, lines, total }: StatementFacts): Sheet {
  const t = statementWords(language);
  const rows = lines.map((line): Cell[] => [
    { date: line.date },
    line.memberName,
    line.projectName,
    line.categoryName,
    line.description,
    moneyCell(line.amount, currency),
    line.timesBilled > 0 ? t("difference") : null,
  ]);
  return {
    name: t("expenses"),
    headings: [
      t("date"),
      t("person"),
      t("project"),
      t("category"),
      t("description"),
      `${t("amount")} (${currency})`,
      t("note"),
    ],
    rows: [...rows, [t("total"), null, null, null, null, moneyCell(total, currency), null]],
  };
}

function hoursSheet({ language, hours }: StatementFacts): Sheet {
  const t = statementWords(language);
  const rows = hours.map((row) => [
    row.projectCode,
    row.projectName,
    row.memberName,
    hoursCell([row]),
    row.earlier ? t("earlier") : null,
  ]);
  return {
    name: t("hours"),
    headings: [t("projectCode"), t("project"), t("person"), t("hours"), t("note")],
    rows: [...rows, [t("totalHours"), null, null, hoursCell(hours), null]],
  };
}

function summarySheet(facts: StatementFacts): Sheet {
  const t = statementWords(facts.language);
  return {
    name: t("summary"),
    headings: [t("statement"), facts.customerName],
    rows: [
      [t("issuer"), facts.issuer.name],
      [t("period"), formatPeriod(facts, DEFAULT_LOCALES[facts.language])],
      [t("invoice"), facts.invoiceReference ?? t("notBilled")],
      [`${t("total")} (${facts.currency})`, moneyCell(facts.total, facts.currency)],
      [t("billableHours"), hoursCell(facts.hours)],
    ],
  };
}

export function statementWorkbook(facts: StatementFacts): Promise<Uint8Array> {
  return writeWorkbook([expensesSheet(facts), hoursSheet(facts), summarySheet(facts)]);
}

export const renderStatementWorkbook = offMainThread(import.meta.url, statementWorkbook);
