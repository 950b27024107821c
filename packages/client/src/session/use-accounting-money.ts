import type { MinorUnits } from "@hr/rules/money/currency";
import { parseTypedMoney, toTypedMoney } from "@hr/rules/money/typed-money";
import { useLocale } from "../text/locale.ts";
import { useFormat } from "../text/use-format.ts";
import { useWorkplace } from "./session-context.ts";

interface AccountingMoney {
  format: (amount: MinorUnits) => string;
  /** A field's label, with the currency that it takes. */
  label: (name: string) => string;
  toTyped: (amount: MinorUnits) => string;
  parse: (typed: string, field: string) => MinorUnits;
}

/** Shows and reads amounts in the organisation's accounting currency. */
export function useAccountingMoney(): AccountingMoney {
  const { currency } = useWorkplace().organisation;
  const { tag: locale } = useLocale();
  const { money } = useFormat();
  return {
    format: (amount) => money(amount, currency),
    label: (name) => `${name} (${currency})`,
    toTyped: (amount) => toTypedMoney(amount, currency, locale),
    parse: (typed, field) => parseTypedMoney(typed, currency, { field, locale }),
  };
}
