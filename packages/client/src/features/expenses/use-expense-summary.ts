import { yearOf } from "@hr/rules/calendar/dates";
import type { ExpenseFacts } from "@hr/rules/expenses/expense";
import { titleOf } from "@hr/rules/expenses/listing";
import { useWorkplace } from "../../session/session-context.ts";
import { useToday } from "../../session/use-site-clock.ts";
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

/** Gives an expense in the few words of a row. Its date has the year if asked, and always if that is not this one. */
export function useExpenseSummary({ withYear = false }: { withYear?: boolean } = {}): (
  expense: ExpenseFacts,
) => ExpenseSummary {
  const t = useExpenseText();
  const format = useFormat();
  const thisYear = yearOf(useToday());
  const accountingCurrency = useWorkplace().organisation.currency;

  function originOf({ journey, amount, currency }: ExpenseFacts): string {
    if (journey) return t(journey.roundTrip ? "roundTripKm" : "oneWayKm", { km: journey.km });
    return amount === null || currency === accountingCurrency ? "" : format.money(amount, currency);
  }

  return (expense) => {
    const { date, category, amountBase } = expense;
    const title = titleOf(expense) || t("untitled");
    const origin = originOf(expense);
    const day = format.date(date, withYear || yearOf(date) !== thisYear ? "date" : "dayAndMonth");
    const details = [day, category?.name !== title && category?.name, origin];
    return {
      title,
      origin,
      subtitle: details.filter(Boolean).join(" · "),
      value: amountBase === null ? "" : format.money(amountBase, accountingCurrency),
    };
  };
}
