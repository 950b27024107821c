import type { ExpenseFacts } from "@hr/rules/expenses/expense";
import type { ExpenseWarning } from "@hr/rules/expenses/review";
import { formatRate } from "@hr/rules/money/rates";
import type { ReactNode } from "react";
import { useWorkplace } from "../../session/session-context.ts";
import { useLocale } from "../../text/locale.ts";
import { Banner } from "../../ui/banner.tsx";
import { useExpenseText } from "./text.ts";

export function Warnings({ warnings }: { warnings: ExpenseWarning[] }): ReactNode {
  const t = useExpenseText();
  const { currency } = useWorkplace().organisation;
  return warnings.map(({ kind, limit }) => (
    <Banner key={kind} tone="warning" message={t(kind, { amount: limit ?? 0, currency })} />
  ));
}

/** The employee's own rate beside the table's, if they entered one. */
export function OverriddenRate({ expense: { rateOverride, tableRate } }: { expense: ExpenseFacts }): ReactNode {
  const t = useExpenseText();
  const { tag } = useLocale();
  if (rateOverride === null) return null;
  const rate = formatRate(rateOverride, tag);
  const message = tableRate
    ? t("ownRate", { rate, tableRate: formatRate(tableRate, tag) })
    : t("ownRateOnly", { rate });
  return <Banner tone="warning" message={message} />;
}
