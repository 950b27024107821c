import { formatPeriod } from "@hr/rules/calendar/format-dates";
import { DEFAULT_LOCALES } from "@hr/rules/language";
import type { MinorUnits } from "@hr/rules/money/currency";
import { mentionsRates } from "@hr/rules/recharge/hours-price";
import { sumOf } from "@hr/rules/sum";
import { offMainThread } from "../../../exports/off-main-thread.ts";
import { moneyCell, type Cell } from "../../../exports/table.ts";
import { writeWorkbook, type Sheet } from "../../../exports/workbook.ts";
import type { HourLine } from "../hour-lines.ts";
import type { StatementFacts } from "./statement-facts.ts";
import { statementWords } from "./words.ts";

function hoursCell(hours: Pick<HourLine, "minutes">[]): Cell {
  return { number: sumOf(hours, ({ minutes }) => minutes) / 60, decimals: 2 };
}

function priceCell({ language, currency }: StatementFacts, amount: MinorUnits | null): Cell {
  return moneyCell(amount, currency) ?? statementWords(language)("noRate");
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

/** The prices come last, so that the other columns stand where they do without rates. */
function pricedHoursSheet(facts: StatementFacts): Sheet {
  const { language, currency, hours, hoursAmount } = facts;
  const t = statementWords(language);
  const prices: Cell[][] = [
    ...hours.map(({ start, end, rate, amount }) => [
      { date: start },
      { date: end },
      moneyCell(rate, currency),
      priceCell(facts, amount),
    ]),
    [null, null, null, priceCell(facts, hoursAmount)],
  ];
  const { name, headings, rows } = hoursSheet(facts);
  return {
    name,
    headings: [...headings, t("firstDay"), t("lastDay"), `${t("rate")} (${currency})`, `${t("amount")} (${currency})`],
    rows: Array.from(rows, (row, index) => row.concat(prices[index] ?? [])),
  };
}

function priceSummary(facts: StatementFacts): Cell[][] {
  const { language, currency, lines, hoursAmount, unpricedMinutes, grandTotal } = facts;
  const t = statementWords(language);
  return [
    [`${t("hours")} (${currency})`, priceCell(facts, hoursAmount)],
    [`${t("grandTotal")} (${currency})`, priceCell(facts, lines.length === 0 ? hoursAmount : grandTotal)],
    ...(unpricedMinutes === 0 ? [] : [[t("unpricedHours"), hoursCell([{ minutes: unpricedMinutes }])]]),
  ];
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
      [`${t(mentionsRates(facts) ? "expenses" : "total")} (${facts.currency})`, moneyCell(facts.total, facts.currency)],
      [t("billableHours"), hoursCell(facts.hours)],
      ...(mentionsRates(facts) ? priceSummary(facts) : []),
    ],
  };
}

export function statementWorkbook(facts: StatementFacts): Promise<Uint8Array> {
  const hours = mentionsRates(facts) ? pricedHoursSheet(facts) : hoursSheet(facts);
  return writeWorkbook([expensesSheet(facts), hours, summarySheet(facts)]);
}

export const renderStatementWorkbook = offMainThread(import.meta.url, statementWorkbook);
