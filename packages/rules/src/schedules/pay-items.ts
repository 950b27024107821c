import { idField } from "../input/fields.ts";
import type { Translated } from "../language.ts";
import type { Flags } from "../organisation/areas.ts";
import { Refusal } from "../refusals/refusal.ts";

/** In the order in which screens and files list them. */
export const PAY_ITEM_KINDS = [
  "ordinary",
  "credited",
  "supplementary",
  "overtime",
  "restDayOvertime",
  "banked",
  "undecided",
  "holiday",
  "absence",
  "unexplained",
  "shortfall",
  "night",
  "premium",
  "trip",
  "smartWorking",
  "voucher",
] as const;
export type PayItemKind = (typeof PAY_ITEM_KINDS)[number];

/** Something that payroll gets a line for. An organisation starts with the built-in ones, and its contracts add more. */
export interface PayItem {
  /** What a pay band and a line name. It outlives a change of code. */
  key: string;
  item: PayItemKind;
  /** Text, so that leading zeros survive. Empty if HR has set none. */
  code: string;
  name: Translated;
}

export const BUILT_IN_NAMES = {
  ordinary: { en: "Ordinary hours", it: "Ore ordinarie" },
  supplementary: { en: "Supplementary hours", it: "Ore supplementari" },
  overtime: { en: "Overtime", it: "Straordinario" },
  restDayOvertime: { en: "Rest-day overtime", it: "Straordinario festivo" },
  banked: { en: "Hours banked", it: "Ore accantonate in banca ore" },
  holiday: { en: "Public holidays", it: "Festività" },
  unexplained: { en: "Unexplained absence", it: "Assenza non giustificata" },
  shortfall: { en: "Hours short", it: "Ore mancanti" },
  night: { en: "Night hours", it: "Ore notturne" },
  holidayNight: { en: "Holiday night work", it: "Lavoro notturno festivo" },
  holidayWork: { en: "Holiday work", it: "Lavoro festivo" },
  trip: { en: "Trip days", it: "Giorni di trasferta" },
  smartWorking: { en: "Smart working", it: "Smart working" },
  voucher: { en: "Meal vouchers", it: "Buoni pasto" },
};

function builtIn(key: keyof typeof BUILT_IN_NAMES, item: PayItemKind, code: string): PayItem {
  return { key, item, code, name: BUILT_IN_NAMES[key] };
}

export const BUILT_IN_ITEMS: PayItem[] = [
  builtIn("ordinary", "ordinary", "01"),
  builtIn("supplementary", "supplementary", "ST"),
  builtIn("overtime", "overtime", "ST"),
  builtIn("restDayOvertime", "restDayOvertime", "SF"),
  builtIn("banked", "banked", "BO"),
  builtIn("holiday", "holiday", "FS"),
  builtIn("unexplained", "unexplained", "AI"),
  builtIn("shortfall", "shortfall", "OM"),
  builtIn("night", "night", "MN"),
  builtIn("holidayNight", "premium", "MN"),
  builtIn("holidayWork", "premium", "LF"),
  builtIn("trip", "trip", "TR"),
  builtIn("smartWorking", "smartWorking", "SW"),
  builtIn("voucher", "voucher", "BP"),
];

export function isBuiltIn(key: string): boolean {
  return BUILT_IN_ITEMS.some((item) => item.key === key);
}

/** Whether an organisation's months can have lines of this kind. Planned hours earn premiums even without clocking. */
export function isKindInUse(kind: PayItemKind, { areas, mealVouchersEnabled, smartWorkingEnabled }: Flags): boolean {
  if (kind === "ordinary" || kind === "credited" || kind === "holiday" || kind === "absence") return true;
  if (kind === "trip") return areas.includes("trips");
  if (kind === "smartWorking") return smartWorkingEnabled;
  if (kind === "voucher") return mealVouchersEnabled;
  return areas.includes("clocking") || (isPremium(kind) && areas.includes("shifts"));
}

/** The kinds of item that HR can add. */
export const OWN_ITEM_KINDS = ["overtime", "supplementary", "premium"] as const;

/** An item never changes its kind, nor a built-in one its name. A new one has a UUID for a key. */
export function checkedPayItem(item: PayItem, stored: PayItem | undefined, field: string): PayItem {
  if (stored) return { ...stored, code: item.code, name: isBuiltIn(stored.key) ? stored.name : item.name };

  if (!idField.safeParse(item.key).success) throw new Refusal("INVALID_VALUE", { field: `${field}.key` });
  if (!OWN_ITEM_KINDS.some((kind) => kind === item.item))
    throw new Refusal("INVALID_VALUE", { field: `${field}.item` });
  return item;
}

/** A premium's minutes are a part of the worked ones, never more time. */
export function isPremium(kind: PayItemKind): boolean {
  return kind === "night" || kind === "premium";
}

export function isPaidExtraTime(kind: PayItemKind): boolean {
  return kind === "supplementary" || kind === "overtime" || kind === "restDayOvertime";
}
