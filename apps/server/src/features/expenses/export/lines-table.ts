import { formatDate } from "@hr/rules/calendar/format-dates";
import { amendmentsInForce } from "@hr/rules/expenses/amendments";
import { titleOf } from "@hr/rules/expenses/listing";
import { vatLinesOf } from "@hr/rules/expenses/vat";
import type { Decimal } from "@hr/rules/input/typed-number";
import { DEFAULT_LOCALES } from "@hr/rules/language";
import { formatMoney, type MinorUnits } from "@hr/rules/money/currency";
import { formatRate } from "@hr/rules/money/rates";
import type { Content } from "pdfmake/interfaces.js";
import { pdfTable, type Detail } from "../../../exports/pdf-parts.ts";
import type { Expense } from "../select-expenses.ts";
import type { ReportFacts } from "./report-facts.ts";
import { describeSplit, describeVat, paymentOf, wordsIn } from "./words.ts";

function joined(parts: (Detail | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}

/** The PDF's table of expenses, each with how its amount came about. */
export function linesTable({ language, currency, report }: ReportFacts): Content {
  const t = wordsIn(language);
  const locale = DEFAULT_LOCALES[language];
  const rate = (value: Decimal): string => formatRate(value, locale);
  const money = (amount: MinorUnits | null, unit: string): string =>
    amount === null ? t("unpriced") : formatMoney(amount, unit, locale);

  function particulars(line: Expense): Detail[] {
    const { category, journey, receipts, project, customer, trip } = line;
    return [
      joined([
        category?.name !== titleOf(line) && category?.name,
        paymentOf(line, t),
        line.documentKind && t(line.documentKind),
        journey?.vehicle,
        journey?.roundTrip && t("roundTrip"),
        receipts.length > 0 && `${t("receipts")}: ${receipts.length}`,
      ]),
      joined([
        project?.name,
        customer?.name,
        line.rechargeable && t("rechargeable"),
        trip && `${t("trip")}: ${trip.name}`,
      ]),
      ...describeSplit(line, currency, locale),
      line.note,
      ...amendmentsInForce(line).map(
        ({ amendedByName, before, reason }) =>
          `${t("amendedBy")} ${amendedByName} (${t("was")} ${money(before.amountBase, currency)}): ${reason}`,
      ),
    ];
  }

  function workings(line: Expense): Detail[] {
    const { journey, perKm, vatCountry, rateOverride, tableRate } = line;
    return [
      journey && perKm && `${journey.roundTrip ? "2 × " : ""}${journey.km.toLocaleString(locale)} km × ${rate(perKm)}`,
      ...vatLinesOf(line).map((vat) =>
        [t("vat"), vatCountry, describeVat(vat, line.currency, locale)].filter(Boolean).join(" "),
      ),
      line.charge && t("asCharged"),
      rateOverride && `${t("ownRate")} ${rate(rateOverride)}`,
      tableRate && `${t(rateOverride ? "tableRate" : "rate")} ${rate(tableRate)}`,
    ];
  }

  return pdfTable<Expense & { number: number }>(
    [
      { heading: t("number"), share: 4, text: ({ number }) => String(number) },
      { heading: t("date"), share: 12, text: ({ date }) => formatDate(date, locale) },
      { heading: t("description"), share: 46, text: titleOf, details: particulars },
      {
        heading: t("amount"),
        share: 22,
        figure: true,
        text: (line) => money(line.amount, line.currency),
        details: workings,
      },
      {
        heading: `${t("total")} (${currency})`,
        share: 16,
        figure: true,
        text: ({ amountBase }) => money(amountBase, currency),
        details: ({ paidBy, voided }) => [paidBy !== "employee" && t(paidBy), voided && t("voided")],
      },
    ],
    report.lines.map((line, index) => ({ ...line, number: index + 1 })),
  );
}
