import { formatDate, formatPeriod } from "@hr/rules/calendar/format-dates";
import { DEFAULT_LOCALES, type Language } from "@hr/rules/language";
import { formatMoney, type MinorUnits } from "@hr/rules/money/currency";
import { mentionsRates } from "@hr/rules/recharge/hours-price";
import { sumOf } from "@hr/rules/sum";
import type { Content } from "pdfmake/interfaces.js";
import { offMainThread } from "../../../exports/off-main-thread.ts";
import { factRow, footnote, heading, letterhead, pdfTable, totalsBlock } from "../../../exports/pdf-parts.ts";
import type { ReceiptFiles } from "../../../exports/read-receipts.ts";
import { writePdfWithReceipts, type AppendedReceipt } from "../../../exports/receipts-appendix.ts";
import type { StatementFacts } from "./statement-facts.ts";
import { statementWords } from "./words.ts";

function inHours(minutes: number, language: Language): string {
  return (minutes / 60).toLocaleString(DEFAULT_LOCALES[language], { minimumFractionDigits: 2 });
}

function expensesTable({ language, currency, lines }: StatementFacts): Content {
  const t = statementWords(language);
  const locale = DEFAULT_LOCALES[language];
  const numbered = lines.map((line, index) => ({ ...line, number: String(index + 1) }));
  return pdfTable(
    [
      { heading: t("number"), share: 4, text: (line) => line.number },
      { heading: t("date"), share: 12, text: (line) => formatDate(line.date, locale) },
      {
        heading: t("description"),
        share: 46,
        text: (line) => line.description,
        details: ({ categoryName, projectName, timesBilled }) => [
          [categoryName, projectName].filter(Boolean).join(" · "),
          timesBilled > 0 && t("difference"),
        ],
      },
      { heading: t("person"), share: 22, text: (line) => line.memberName },
      { heading: t("amount"), share: 16, figure: true, text: (line) => formatMoney(line.amount, currency, locale) },
    ],
    numbered,
  );
}

function expenses(facts: StatementFacts): Content {
  const { language, currency, lines, total, hours } = facts;
  if (lines.length === 0 && hours.length > 0) return [];
  const value = formatMoney(total, currency, DEFAULT_LOCALES[language]);
  return [expensesTable(facts), totalsBlock([], { label: statementWords(language)("total"), value })];
}

function billableHours({ language, hours }: StatementFacts): Content {
  const t = statementWords(language);
  if (hours.length === 0) return [];
  const totalMinutes = sumOf(hours, ({ minutes }) => minutes);
  return [
    heading(t("billableHours")),
    pdfTable(
      [
        {
          heading: t("project"),
          share: 63,
          text: ({ projectCode, projectName }) => `${projectCode} · ${projectName}`,
          details: ({ earlier }) => [earlier && t("earlier")],
        },
        { heading: t("person"), share: 22, text: ({ memberName }) => memberName },
        { heading: t("hours"), share: 15, figure: true, text: ({ minutes }) => inHours(minutes, language) },
      ],
      hours,
    ),
    totalsBlock([], { label: t("totalHours"), value: inHours(totalMinutes, language) }),
  ];
}

function priceText({ language, currency }: StatementFacts, amount: MinorUnits | null): string {
  return amount === null
    ? statementWords(language)("noRate")
    : formatMoney(amount, currency, DEFAULT_LOCALES[language]);
}

function pricedHoursTable(facts: StatementFacts): Content {
  const { language, hours } = facts;
  const t = statementWords(language);
  return pdfTable(
    [
      {
        heading: t("project"),
        share: 39,
        text: ({ projectCode, projectName }) => `${projectCode} · ${projectName}`,
        details: (line) => [formatPeriod(line, DEFAULT_LOCALES[language]), line.earlier && t("earlier")],
      },
      { heading: t("person"), share: 22, text: ({ memberName }) => memberName },
      { heading: t("hours"), share: 9, figure: true, text: ({ minutes }) => inHours(minutes, language) },
      {
        heading: t("rate"),
        share: 14,
        figure: true,
        text: ({ rate }) => (rate === null ? "" : priceText(facts, rate)),
      },
      { heading: t("amount"), share: 16, figure: true, text: ({ amount }) => priceText(facts, amount) },
    ],
    hours,
  );
}

/** Expenses and hours, which lead to one total. */
function pricedBody(facts: StatementFacts): Content {
  const { language, lines, total, hours, hoursAmount, unpricedMinutes, grandTotal } = facts;
  const t = statementWords(language);
  const hasExpenses = lines.length > 0;
  const totalMinutes = sumOf(hours, ({ minutes }) => minutes);
  const sums = [
    ...(hasExpenses ? [{ label: t("expenses"), value: priceText(facts, total) }] : []),
    { label: `${t("hours")} (${inHours(totalMinutes, language)})`, value: priceText(facts, hoursAmount) },
  ];
  return [
    hasExpenses ? [heading(t("expenses")), expensesTable(facts)] : [],
    heading(t("billableHours")),
    pricedHoursTable(facts),
    totalsBlock(sums, { label: t("grandTotal"), value: priceText(facts, hasExpenses ? grandTotal : hoursAmount) }),
    unpricedMinutes === 0 ? [] : footnote(`${t("unpricedHours")}: ${inHours(unpricedMinutes, language)}`),
  ];
}

function appendix({ language, currency, lines, receipts }: StatementFacts, files: ReceiptFiles): AppendedReceipt[] {
  const locale = DEFAULT_LOCALES[language];
  const receiptsOf = Map.groupBy(receipts, ({ expenseId }) => expenseId);
  return lines.flatMap(({ expenseId, date, description, amount }, index) => {
    const number = `${statementWords(language)("number")} ${index + 1}`;
    const caption = [number, formatDate(date, locale), description, formatMoney(amount, currency, locale)].join(" · ");
    const own = receiptsOf.get(expenseId) ?? [];
    return own.map(({ mediaType, storageKey }) => ({ caption, mediaType, bytes: files.get(storageKey) }));
  });
}

export function statementPdf({ facts, files }: { facts: StatementFacts; files: ReceiptFiles }): Promise<Uint8Array> {
  const { language, issuer, customerName, invoiceReference } = facts;
  const t = statementWords(language);
  const content = [
    letterhead({ issuer, kind: t("statement"), title: customerName }),
    factRow([
      { label: t("period"), value: formatPeriod(facts, DEFAULT_LOCALES[language]) },
      { label: t("invoice"), value: invoiceReference ?? t("notBilled") },
    ]),
    mentionsRates(facts) ? pricedBody(facts) : [expenses(facts), billableHours(facts)],
  ];
  const title = `${t("statement")} · ${customerName}`;
  return writePdfWithReceipts({ title, language, footer: title, content }, appendix(facts, files));
}

export const renderStatementPdf = offMainThread(import.meta.url, statementPdf);
