import { formatDate, formatPeriod } from "@hr/rules/calendar/format-dates";
import { DEFAULT_LOCALES } from "@hr/rules/language";
import { formatMoney } from "@hr/rules/money/currency";
import { sumOf } from "@hr/rules/sum";
import type { Content } from "pdfmake/interfaces.js";
import { offMainThread } from "../../../exports/off-main-thread.ts";
import { factRow, heading, letterhead, pdfTable, totalsBlock } from "../../../exports/pdf-parts.ts";
import type { ReceiptFiles } from "../../../exports/read-receipts.ts";
import { writePdfWithReceipts, type AppendedReceipt } from "../../../exports/receipts-appendix.ts";
import type { StatementFacts } from "./statement-facts.ts";
import { statementWords } from "./words.ts";

function expenses({ language, currency, lines, total, hours }: StatementFacts): Content {
  if (lines.length === 0 && hours.length > 0) return [];
  const t = statementWords(language);
  const locale = DEFAULT_LOCALES[language];
  const numbered = lines.map((line, index) => ({ ...line, number: String(index + 1) }));
  return [
    pdfTable(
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
    ),
    totalsBlock([], { label: t("total"), value: formatMoney(total, currency, locale) }),
  ];
}

function billableHours({ language, hours }: StatementFacts): Content {
  const t = statementWords(language);
  const inHours = (minutes: number): string =>
    (minutes / 60).toLocaleString(DEFAULT_LOCALES[language], { minimumFractionDigits: 2 });
  if (hours.length === 0) return [];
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
        { heading: t("hours"), share: 15, figure: true, text: ({ minutes }) => inHours(minutes) },
      ],
      hours,
    ),
    totalsBlock([], { label: t("totalHours"), value: inHours(sumOf(hours, ({ minutes }) => minutes)) }),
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
    expenses(facts),
    billableHours(facts),
  ];
  const title = `${t("statement")} · ${customerName}`;
  return writePdfWithReceipts({ title, language, footer: title, content }, appendix(facts, files));
}

export const renderStatementPdf = offMainThread(import.meta.url, statementPdf);
