import type { MinorUnits } from "@hr/rules/money/currency";
import { useAccountingMoney } from "../../session/use-accounting-money.ts";
import { useFormat } from "../../text/use-format.ts";
import { useRechargeText } from "./text.ts";

interface PriceText {
  /** "No rate" where the only hours are those without one. */
  amount: (amount: MinorUnits | null, minutesWithoutRate: number) => string;
  /** As in "5 h without a rate". Null for none. */
  missing: (minutesWithoutRate: number) => string | null;
  /** The hours behind an amount, and the part of them that it leaves out. */
  hours: (minutes: number, minutesWithoutRate: number) => string;
}

export function usePriceText(): PriceText {
  const t = useRechargeText();
  const money = useAccountingMoney();
  const { duration } = useFormat();
  const missing = (minutes: number): string | null =>
    minutes === 0 ? null : t("withoutRate", { hours: duration(minutes) });
  return {
    amount: (amount, minutes) => (amount === null && minutes !== 0 ? t("noRate") : money.format(amount ?? 0)),
    missing,
    hours: (minutes, withoutRate) =>
      [duration(minutes), withoutRate !== minutes && missing(withoutRate)].filter(Boolean).join(" · "),
  };
}
