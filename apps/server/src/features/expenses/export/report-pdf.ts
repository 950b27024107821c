import { formatDate, formatPeriod } from "@hr/rules/calendar/format-dates";
import { titleOf } from "@hr/rules/expenses/listing";
import { totalPaidBy } from "@hr/rules/expenses/price";
import { partsOf } from "@hr/rules/expenses/splits";
import { DEFAULT_LOCALES } from "@hr/rules/language";
import { formatMoney, type MinorUnits } from "@hr/rules/money/currency";
import { sumOf } from "@hr/rules/sum";
import type { Content } from "pdfmake/interfaces.js";
import { offMainThread } from "../../../exports/off-main-thread.ts";
import { factRow, footnote, heading, letterhead, pdfTable, totalsBlock } from "../../../exports/pdf-parts.ts";
import type { ReceiptFiles } from "../../../exports/read-receipts.ts";
import { writePdfWithReceipts, type AppendedReceipt } from "../../../exports/receipts-appendix.ts";
import { linesTable } from "./lines-table.ts";
import type { ReportFacts } from "./report-facts.ts";
import { wordsIn } from "./words.ts";

function overview({ language, report, exportedOn }: ReportFacts): Content {
  const t = wordsIn(language);
  const locale = DEFAULT_LOCALES[language];
  const [start, end] = [report.lines[0]?.date, report.lines.at(-1)?.date];
  return factRow([
    { label: t("employee"), value: report.memberName },
    { label: t("period"), value: start && end ? formatPeriod({ start, end }, locale) : "–" },
    { label: t("status"), value: t(report.status) },
    { label: t("exportedOn"), value: formatDate(exportedOn, locale) },
  ]);
}

function totals({ language, currency, report, advances }: ReportFacts): Content {
  const t = wordsIn(language);
  const money = (amount: MinorUnits): string => formatMoney(amount, currency, DEFAULT_LOCALES[language]);
  const sums = [{ label: t("total"), value: money(report.total) }];
  const [onCard, prepaid] = [totalPaidBy("companyCard", report.lines), totalPaidBy("prepaid", report.lines)];
  if (onCard !== 0) sums.push({ label: t("companyCard"), value: money(-onCard) });
  if (prepaid !== 0) sums.push({ label: t("paidByCompany"), value: money(-prepaid) });
  return [
    totalsBlock(sums, { label: t("due"), value: money(report.due) }),
    // A trip can have several reports and its advance is deducted once, so no single report subtracts it.
    ...advances.map(({ destination, advance }) => footnote(`${t("advance")} (${destination}): ${money(advance)}`)),
  ];
}

function categories({ language, currency, report }: ReportFacts): Content {
  const t = wordsIn(language);
  const groups = [...Map.groupBy(report.lines.flatMap(partsOf), ({ category }) => category?.name ?? "–")];
  if (groups.length < 2) return [];
  return [
    heading(t("byCategory")),
    pdfTable(
      [
        { heading: t("category"), share: 62, text: ([name]) => name },
        { heading: t("expenses"), share: 22, figure: true, text: ([, lines]) => String(lines.length) },
        {
          heading: `${t("total")} (${currency})`,
          share: 16,
          figure: true,
          text: ([, lines]) =>
            formatMoney(
              sumOf(lines, ({ amountBase }) => amountBase),
              currency,
              DEFAULT_LOCALES[language],
            ),
        },
      ],
      groups,
    ),
  ];
}

function approvalTrail({ language, approvals }: ReportFacts): Content {
  const t = wordsIn(language);
  if (approvals.length === 0) return [];
  return [
    heading(t("approvals")),
    pdfTable(
      [
        { heading: t("date"), share: 14, text: ({ date }) => formatDate(date, DEFAULT_LOCALES[language]) },
        { heading: t("status"), share: 14, text: ({ kind }) => t(kind) },
        {
          heading: t("person"),
          share: 28,
          text: ({ name }) => name,
          details: ({ onBehalfOf }) => [onBehalfOf && `${t("onBehalfOf")} ${onBehalfOf}`],
        },
        { heading: t("comment"), share: 44, text: ({ comment }) => comment },
      ],
      approvals,
    ),
  ];
}

function receiptsOf({ language, report }: ReportFacts, files: ReceiptFiles): AppendedReceipt[] {
  const locale = DEFAULT_LOCALES[language];
  return report.lines.flatMap((line, index) => {
    const amount = line.amount !== null && formatMoney(line.amount, line.currency, locale);
    const number = `${wordsIn(language)("number")} ${index + 1}`;
    const caption = [number, formatDate(line.date, locale), titleOf(line), amount].filter(Boolean).join(" · ");
    return line.receipts.map(({ mediaType, storageKey }) => ({ caption, mediaType, bytes: files.get(storageKey) }));
  });
}

export function reportPdf({ facts, files }: { facts: ReportFacts; files: ReceiptFiles }): Promise<Uint8Array> {
  const { language, issuer, report } = facts;
  const content = [
    letterhead({ issuer, kind: wordsIn(language)("report"), title: report.title }),
    overview(facts),
    linesTable(facts),
    totals(facts),
    categories(facts),
    approvalTrail(facts),
  ];
  const document = { title: report.title, language, footer: `${report.memberName} · ${report.title}`, content };
  return writePdfWithReceipts(document, receiptsOf(facts, files));
}

export const renderReportPdf = offMainThread(import.meta.url, reportPdf);
