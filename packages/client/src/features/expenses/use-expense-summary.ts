import type { ExpenseFacts } from "@hr/rules/expenses/expense";
import { titleOf } from "@hr/rules/expenses/listing";
import { useWorkplace } from "../../session/session-context.ts";
import { useFormat } from "../../text/use-format.ts";
import { useExpenseText } from "./text.ts";

interface ExpenseSummary {
  title: string;
  subtitle: string;
  /** In the accounting currency. */
  value: string;
  /** The distance or the foreign amount that the value comes from. */
  origin: string;
}

/** Gives an expense in the few words of a row. */
export function useExpenseSummary(): (expense: ExpenseFacts) => ExpenseSummary {
  const t = useExpenseText();
  const format = useFormat();
  const accountingCurrency = useWorkplace().organisation.currency;

  function originOf({ journey, amount, currency }: ExpenseFacts): string {
    if (journey) return t(journey.roundTrip ? "roundTripKm" : "oneWayKm", { km: journey.km });
    return amount === null || currency === accountingCurrency ? "" : format.money(amount, currency);
  }

  return (expense) => {
    const { date, category, amountBase } = expense;
    const title = titleOf(expense) || t("untitled");
    const origin = originOf(expense);
    const details = [format.date(date, "dayAndMonth"), category?.name !== title && category?.name, origin];
    return {
      title,
      origin,
      subtitle: details.filter(Boolean).join(" · "),
      value: amountBase === null ? "" : format.money(amountBase, accountingCurrency),
    };
  };
}
