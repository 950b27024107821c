import { decimalsOf, formatRoundMoney, toMajorUnits, type MinorUnits } from "@hr/rules/money/currency";
import { parseOptionalMoney, parseTypedMoney, toTypedMoney } from "@hr/rules/money/typed-money";
import type { NumberCell } from "@hr/rules/tables/cells";
import { useLocale } from "../text/locale.ts";
import { useFormat } from "../text/use-format.ts";
import { useWorkplace } from "./session-context.ts";

interface AccountingMoney {
  format: (amount: MinorUnits) => string;
  /** Without the decimals of a whole amount. */
  formatRound: (amount: MinorUnits) => string;
  /** For a spreadsheet. */
  toCell: (amount: MinorUnits) => NumberCell;
  /** A field's label, with the currency that it takes. */
  label: (name: string) => string;
  /** Empty for no amount. */
  toTyped: (amount: MinorUnits | null | undefined) => string;
  parse: (typed: string, field: string) => MinorUnits;
  /** Null for an empty field. */
  parseOptional: (typed: string, field: string) => MinorUnits | null;
}

/** Shows and reads amounts in the organisation's accounting currency. */
export function useAccountingMoney(): AccountingMoney {
  const { currency } = useWorkplace().organisation;
  const { tag: locale } = useLocale();
  const { money } = useFormat();
  return {
    format: (amount) => money(amount, currency),
    formatRound: (amount) => formatRoundMoney(amount, currency, locale),
    toCell: (amount) => ({ number: toMajorUnits(amount, currency), decimals: decimalsOf(currency) }),
    label: (name) => `${name} (${currency})`,
    toTyped: (amount) => toTypedMoney(amount ?? null, currency, locale),
    parse: (typed, field) => parseTypedMoney(typed, currency, { field, locale }),
    parseOptional: (typed, field) => parseOptionalMoney(typed, currency, { field, locale }),
  };
}
