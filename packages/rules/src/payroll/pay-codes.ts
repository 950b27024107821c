import type { Translated } from "../language.ts";

/** The items whose codes HR sets. Credited time takes the ordinary code, and an absence that of its category. */
export const CODED_ITEMS = [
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

export const PAY_ITEMS = [...CODED_ITEMS, "credited", "absence"] as const;

export type PayItem = (typeof PAY_ITEMS)[number];

type CodedItem = (typeof CODED_ITEMS)[number];

export type PayrollSettings = Record<"companyCode" | CodedItem, string>;

export const DEFAULT_PAYROLL_SETTINGS: PayrollSettings = {
  companyCode: "",
  ordinary: "01",
  overtime: "ST",
  restDayOvertime: "SF",
  holiday: "FS",
  unexplained: "AI",
  shortfall: "OM",
  night: "MN",
  trip: "TR",
  smartWorking: "SW",
  voucher: "BP",
};

/** The screens, the files and the audit trail name these alike. */
export const SETTING_LABELS: Record<keyof PayrollSettings, Translated> = {
  companyCode: { en: "Company code", it: "Codice azienda" },
  ordinary: { en: "Ordinary hours", it: "Ore ordinarie" },
  overtime: { en: "Overtime", it: "Straordinario" },
  restDayOvertime: { en: "Rest-day overtime", it: "Straordinario festivo" },
  holiday: { en: "Public holidays", it: "Festività" },
  unexplained: { en: "Unexplained absence", it: "Assenza non giustificata" },
  shortfall: { en: "Hours short", it: "Ore mancanti" },
  night: { en: "Night hours", it: "Ore notturne" },
  trip: { en: "Trip days", it: "Giorni di trasferta" },
  smartWorking: { en: "Smart working", it: "Smart working" },
  voucher: { en: "Meal vouchers", it: "Buoni pasto" },
};

const CLOCKED = { en: "Ordinary hours (clocked)", it: "Ore ordinarie (timbrate)" };
const CREDITED = { en: "Ordinary hours (credited)", it: "Ore ordinarie (accreditate)" };

export interface PayCode {
  /** What a line names: an absence category's id, or else the item. It outlives a change of code. */
  key: string;
  item: PayItem;
  /** Text, so that leading zeros survive. Empty if HR has set none. */
  code: string;
  name: Translated;
}

/** In the order in which screens and files list them. */
export function payCodesOf(
  settings: PayrollSettings,
  categories: readonly { id: string; name: string; payCode: string }[],
): PayCode[] {
  const own = (item: CodedItem): PayCode => ({ key: item, item, code: settings[item], name: SETTING_LABELS[item] });
  const absences = categories.map(({ id, name, payCode }): PayCode => ({
    key: id,
    item: "absence",
    code: payCode,
    name: { en: name, it: name },
  }));

  return [
    { ...own("ordinary"), name: CLOCKED },
    { key: "credited", item: "credited", code: settings.ordinary, name: CREDITED },
    own("overtime"),
    own("restDayOvertime"),
    own("holiday"),
    ...absences,
    own("unexplained"),
    own("shortfall"),
    own("night"),
    own("trip"),
    own("smartWorking"),
    own("voucher"),
  ];
}

export function isCountedInDays(item: PayItem): boolean {
  return item === "trip" || item === "smartWorking" || item === "voucher";
}

/** The items that add up to a day's time. Night hours are a part of the worked ones, so they would count twice. */
export function makesUpTheDay(item: PayItem): boolean {
  return item !== "night" && !isCountedInDays(item);
}
