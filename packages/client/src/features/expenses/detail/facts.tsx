import type { ExpenseFacts } from "@hr/rules/expenses/expense";
import { vatLinesOf } from "@hr/rules/expenses/vat";
import { toTypedNumber } from "@hr/rules/input/typed-number";
import type { MinorUnits } from "@hr/rules/money/currency";
import { formatRate } from "@hr/rules/money/rates";
import type { ReactNode } from "react";
import { useWorkplace } from "../../../session/session-context.ts";
import { useLocale } from "../../../text/locale.ts";
import { useFormat } from "../../../text/use-format.ts";
import { Section } from "../../../ui/layout/section.tsx";
import { Inline, Stack } from "../../../ui/layout/stack.tsx";
import { Text } from "../../../ui/text.tsx";
import { useExpenseText } from "../text.ts";
import { useExpenseSummary } from "../use-expense-summary.ts";
import { useSplitText } from "../use-split-text.ts";

/** Each fact in words, by its label. It is empty where it does not apply. */
function useFactTexts(expense: ExpenseFacts): Record<string, string | null | undefined | false> {
  const t = useExpenseText();
  const format = useFormat();
  const { tag } = useLocale();
  const accountingCurrency = useWorkplace().organisation.currency;
  const summary = useExpenseSummary()(expense);
  const split = useSplitText(expense);
  const { journey, currency, perKm } = expense;
  const rate = expense.rateOverride ?? expense.tableRate;
  const money = (amount: MinorUnits | null): string => (amount === null ? "" : format.money(amount, currency));

  const vat = vatLinesOf(expense).map(
    (line) => money(line.amount) + (line.rate === null ? "" : ` (${toTypedNumber(line.rate, tag)}%)`),
  );

  return {
    [t("date")]: format.date(expense.date),
    [t("category")]: expense.category?.name,
    [t("merchant")]: expense.merchant,
    [t("from")]: journey?.from,
    [t("to")]: journey?.to,
    [t("distance")]: journey && summary.origin,
    [t("vehicle")]: journey?.vehicle,
    [t("perKm")]: perKm && formatRate(perKm, tag),
    [t("amount")]: money(expense.amount),
    [t("split")]: split,
    [t("vat")]: vat.join("\n"),
    [t("vatCountry")]: vat.length > 0 && expense.vatCountry,
    [t("documentKind")]: expense.documentKind && t(expense.documentKind),
    [t("rate")]: rate && formatRate(rate, tag),
    [t("inCurrency", { currency: accountingCurrency })]: currency !== accountingCurrency && summary.value,
    [t("paidBy")]: expense.category?.kind === "purchase" && t(expense.paidBy),
    [t("paymentMethod")]: expense.category?.kind === "purchase" && t(expense.paymentMethod),
    [t("project")]: expense.project?.name,
    [t("customer")]: expense.customer?.name,
    [t("trip")]: expense.trip?.name,
    [t("rechargeable")]: expense.rechargeable && t("yes"),

    [t("note")]: expense.note,
  };
}

function Fact({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Inline align="flex-start" gap="l">
      <Text colour="muted">{label}</Text>
      <Stack grow>
        <Text align="right">{value}</Text>
      </Stack>
    </Inline>
  );
}

export function Facts({ expense }: { expense: ExpenseFacts }): ReactNode {
  const facts = Object.entries(useFactTexts(expense));
  return (
    <Section padded>
      {facts.map(([label, value]) => (value ? <Fact key={label} label={label} value={value} /> : null))}
    </Section>
  );
}

/** The facts that differ between two versions of an expense. */
export function Changes({ before, after }: { before: ExpenseFacts; after: ExpenseFacts }): ReactNode {
  const old = useFactTexts(before);
  return Object.entries(useFactTexts(after)).map(([label, value]) => {
    const [was, is] = [old[label] || "—", value || "—"];
    return was !== is && <Fact key={label} label={label} value={`${was} → ${is}`} />;
  });
}
