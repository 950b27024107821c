import type { Translated } from "../language.ts";
import { BUILT_IN_ITEMS, isPremium, PAY_ITEM_KINDS, type PayItem, type PayItemKind } from "../schedules/pay-items.ts";

/** The built-in items whose codes the API also offers as fields of the payroll settings. */
export const SETTING_ITEMS = [
  "ordinary",
  "overtime",
  "restDayOvertime",
  "holiday",
  "unexplained",
  "shortfall",
  "night",
  "trip",
  "smartWorking",
  "voucher",
] as const;

export const DEFAULT_PAYROLL_SETTINGS: Record<string, string> = {
  companyCode: "",
  ...Object.fromEntries(
    SETTING_ITEMS.map((item) => [item, BUILT_IN_ITEMS.find(({ key }) => key === item)?.code ?? ""]),
  ),
};

const CLOCKED: Translated = { en: "Ordinary hours (clocked)", it: "Ore ordinarie (timbrate)" };
const CREDITED: Translated = { en: "Ordinary hours (credited)", it: "Ore ordinarie (accreditate)" };
const UNDECIDED: PayItem = {
  key: "undecided",
  item: "undecided",
  code: "",
  name: { en: "Extra time, not decided", it: "Ore in più, non ancora valutate" },
};

/**
 * All that a month's lines can name, in the order of screens and files. Credited time takes the ordinary code,
 * and an absence that of its category, whose id is its key. Without clocking, all ordinary time is credited.
 */
export function payCodesOf(
  items: PayItem[],
  categories: readonly { id: string; name: Translated; payCode: string }[],
  { clocks } = { clocks: true },
): PayItem[] {
  const own = items.flatMap((item): PayItem[] =>
    item.key === "ordinary"
      ? [
          { ...item, name: CLOCKED },
          { key: "credited", item: "credited", code: item.code, name: clocks ? CREDITED : item.name },
        ]
      : [item],
  );
  const absences = categories.map(({ id, name, payCode }): PayItem => ({
    key: id,
    item: "absence",
    code: payCode,
    name,
  }));
  return [...own, UNDECIDED, ...absences].sort(
    (one, other) => PAY_ITEM_KINDS.indexOf(one.item) - PAY_ITEM_KINDS.indexOf(other.item),
  );
}

export function isCountedInDays(item: PayItemKind): boolean {
  return item === "trip" || item === "smartWorking" || item === "voucher";
}

/** The items that payroll software adds up to a day's time. A premium would count twice, and undecided time has no code. */
export function makesUpTheDay(item: PayItemKind): boolean {
  return !isPremium(item) && !isCountedInDays(item) && item !== "undecided";
}

/** The other items are left out of the files for payroll software if their code is empty. */
export function needsCode(item: PayItemKind): boolean {
  return makesUpTheDay(item) || item === "premium";
}

export function isOrdinary(item: PayItemKind): boolean {
  return item === "ordinary" || item === "credited";
}
