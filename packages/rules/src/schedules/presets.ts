// Three Italian national contracts, as data to start from. A company's payroll consultant should confirm them.
import type { Translated } from "../language.ts";
import { findAnnualLeave, findHoursOff, type AbsenceCategory } from "../leave/category.ts";
import { band, NIGHT, STANDARD_RULES, type BandDay, type ContractRules, type PayBand } from "./contract.ts";
import { BUILT_IN_NAMES, type PayItem, type PayItemKind } from "./pay-items.ts";

export interface ContractPreset {
  name: Translated;
  /** What the rules assume or leave out. */
  note: Translated;
  rules: Partial<ContractRules>;
  annualLeaveDays: number;
  /** ROL or PAR, with the hours for the abolished holidays. */
  hoursOff: number;
}

/** Its key and code end in the percentage, as in `overtime25` and `S25`. */
function rated(key: string, item: PayItemKind, code: string, { en, it }: Translated, percents: number[]): PayItem[] {
  return percents.map((percent) => ({
    key: `${key}${percent}`,
    item,
    code: `${code}${percent}`,
    name: { en: `${en} ${percent}%`, it: `${it} ${percent}%` },
  }));
}

const NAMES = {
  ...BUILT_IN_NAMES,
  holidaySupplementary: { en: "Holiday supplementary hours", it: "Ore supplementari festive" },
  saturdayOvertime: { en: "Saturday overtime", it: "Straordinario del sabato" },
  nightOvertime: { en: "Night overtime", it: "Straordinario notturno" },
  holidayOvertime: { en: "Holiday overtime", it: "Straordinario festivo" },
  holidayNightOvertime: { en: "Holiday night overtime", it: "Straordinario notturno festivo" },
};

/** An organisation gets one of these when a contract first names it. */
const PRESET_ITEMS: PayItem[] = [
  ...rated("supplementary", "supplementary", "LS", NAMES.supplementary, [10, 35, 40]),
  ...rated("holidaySupplementary", "supplementary", "LSF", NAMES.holidaySupplementary, [50]),
  ...rated("overtime", "overtime", "S", NAMES.overtime, [15, 20, 25, 30]),
  ...rated("nightOvertime", "overtime", "SN", NAMES.nightOvertime, [30, 40, 45, 50]),
  ...rated("saturdayOvertime", "restDayOvertime", "SS", NAMES.saturdayOvertime, [50]),
  ...rated("holidayOvertime", "restDayOvertime", "SF", NAMES.holidayOvertime, [30, 55]),
  ...rated("holidayNightOvertime", "restDayOvertime", "SNF", NAMES.holidayNightOvertime, [50, 65, 75]),
  ...rated("night", "night", "MN", NAMES.night, [15, 20, 25, 30]),
  ...rated("holidayWork", "premium", "LF", NAMES.holidayWork, [30, 50]),
  ...rated("holidayNight", "premium", "NF", NAMES.holidayNight, [60, 65]),
];

const SUNDAY_OR_HOLIDAY: BandDay[] = ["sunday", "holiday"];
const AFTER_TWO_HOURS = { afterMinutes: 2 * 60 };

// A metalworker's night starts 12 hours after the morning shift does.
const FROM_EIGHT = { start: 20 * 60, end: NIGHT.end };
const FROM_SIX = { start: 18 * 60, end: NIGHT.end };

const METAL_RULES: Partial<ContractRules> = {
  countedBy: "day",
  yearlyOvertimeMinutes: 200 * 60,
  leavePartMonth: "overFifteenDays",
};
const METAL_NOTE = {
  en: "With up to 200 staff, the overtime limit is 250 hours. The lower premiums with compensatory rest are left out.",
  it: "Fino a 200 dipendenti il limite dello straordinario è di 250 ore. Mancano le maggiorazioni ridotte con riposo compensativo.",
};

export const CONTRACT_PRESETS = {
  metal: {
    name: { en: "Metalmeccanici industria", it: "Metalmeccanici industria" },
    note: {
      en: `Night starts at 20:00, which is right for a day that starts at 08:00. ${METAL_NOTE.en}`,
      it: `Il notturno parte dalle 20:00, come previsto se la giornata inizia alle 08:00. ${METAL_NOTE.it}`,
    },
    rules: {
      ...METAL_RULES,
      bands: [
        band("overtime", "holidayNightOvertime75", { days: SUNDAY_OR_HOLIDAY, clock: FROM_EIGHT }),
        band("overtime", "holidayOvertime55", { days: SUNDAY_OR_HOLIDAY }),
        band("overtime", "nightOvertime50", { clock: FROM_EIGHT }),
        band("overtime", "saturdayOvertime50", { days: ["free"], ...AFTER_TWO_HOURS }),
        band("overtime", "overtime30", AFTER_TWO_HOURS),
        band("overtime", "overtime25"),
        band("supplementary", "holidaySupplementary50", { days: SUNDAY_OR_HOLIDAY }),
        band("supplementary", "supplementary10"),
        band("ordinary", "holidayNight60", { days: SUNDAY_OR_HOLIDAY, clock: FROM_EIGHT }),
        band("ordinary", "holidayWork50", { days: SUNDAY_OR_HOLIDAY }),
        band("ordinary", "night30", { clock: NIGHT }),
        band("ordinary", "night20", { clock: FROM_EIGHT }),
      ],
    },
    annualLeaveDays: 20,
    hoursOff: 104,
  },
  metalShifts: {
    name: { en: "Metalmeccanici industria, shift work", it: "Metalmeccanici industria, turnisti" },
    note: {
      en: `Night starts at 18:00, which is right for a morning shift that starts at 06:00. Some shift patterns earn 8 or 12 more hours off. ${METAL_NOTE.en}`,
      it: `Il notturno parte dalle 18:00, come previsto se il primo turno inizia alle 06:00. Alcune turnazioni danno 8 o 12 ore di PAR in più. ${METAL_NOTE.it}`,
    },
    rules: {
      ...METAL_RULES,
      bands: [
        band("overtime", "holidayNightOvertime65", { days: SUNDAY_OR_HOLIDAY, clock: FROM_SIX }),
        band("overtime", "holidayOvertime55", { days: SUNDAY_OR_HOLIDAY }),
        band("overtime", "saturdayOvertime50", { days: ["free"], ...AFTER_TWO_HOURS }),
        band("overtime", "nightOvertime45", { clock: FROM_SIX, ...AFTER_TWO_HOURS }),
        band("overtime", "nightOvertime40", { clock: FROM_SIX }),
        band("overtime", "overtime30", AFTER_TWO_HOURS),
        band("overtime", "overtime25"),
        band("supplementary", "holidaySupplementary50", { days: SUNDAY_OR_HOLIDAY }),
        band("supplementary", "supplementary10"),
        band("ordinary", "holidayNight65", { days: SUNDAY_OR_HOLIDAY, clock: NIGHT }),
        band("ordinary", "holidayNight60", { days: SUNDAY_OR_HOLIDAY, clock: FROM_SIX }),
        band("ordinary", "holidayWork50", { days: SUNDAY_OR_HOLIDAY }),
        band("ordinary", "night25", { clock: NIGHT }),
        band("ordinary", "night20", { clock: FROM_SIX }),
      ],
    },
    annualLeaveDays: 20,
    hoursOff: 104,
  },
  commerce: {
    name: { en: "Terziario", it: "Terziario" },
    note: {
      en: "The 88 hours off are for up to 15 staff. Above that they are 104. New hires earn fewer for four years.",
      it: "Le 88 ore di permesso valgono fino a 15 dipendenti. Oltre sono 104. I neoassunti ne maturano meno per quattro anni.",
    },
    rules: {
      countedBy: "week",
      yearlyOvertimeMinutes: 250 * 60,
      leavePartMonth: "fromFifteenDays",
      sixDayLeaveWeek: true,
      bands: [
        band("extra", "holidayNightOvertime50", { days: ["holiday"], clock: NIGHT }),
        band("extra", "holidayOvertime30", { days: ["holiday"] }),
        band("overtime", "nightOvertime50", { clock: NIGHT }),
        band("overtime", "holidayOvertime30", { days: ["sunday"] }),
        band("overtime", "overtime20", { afterMinutes: 8 * 60, within: "week" }),
        band("overtime", "overtime15"),
        band("supplementary", "supplementary35"),
        band("ordinary", "holidayWork30", { days: SUNDAY_OR_HOLIDAY }),
        band("ordinary", "night15", { clock: NIGHT }),
      ],
    },
    annualLeaveDays: 26,
    hoursOff: 56 + 32,
  },
  professional: {
    name: { en: "Studi professionali", it: "Studi professionali" },
    note: {
      en: "This is the 2024 text, for a five-day week. The renewal of December 2026 has higher premiums, on Sundays too. New hires earn fewer hours off for three years.",
      it: "È il testo del 2024, per la settimana di cinque giorni. Il rinnovo di dicembre 2026 ha maggiorazioni più alte, anche la domenica. I neoassunti maturano meno permessi per tre anni.",
    },
    rules: {
      countedBy: "week",
      yearlyOvertimeMinutes: 200 * 60,
      leavePartMonth: "fromFifteenDays",
      bands: [
        band("extra", "holidayNightOvertime50", { days: ["holiday"], clock: NIGHT }),
        band("extra", "holidayOvertime30", { days: ["holiday"] }),
        band("overtime", "nightOvertime30", { clock: NIGHT }),
        band("overtime", "overtime15"),
        band("supplementary", "supplementary40"),
        band("ordinary", "holidayWork30", { days: ["holiday"] }),
      ],
    },
    annualLeaveDays: 22,
    hoursOff: 40 + 32,
  },
} satisfies Record<string, ContractPreset>;

type Category = Pick<AbsenceCategory, "id" | "name" | "payCode" | "unit">;

/** The allowances go to the categories that still have the usual code or name. Without one, HR enters them. */
export function rulesOfPreset(
  { rules, annualLeaveDays, hoursOff }: ContractPreset,
  categories: Category[],
): ContractRules {
  const annual = findAnnualLeave(categories);
  const hourly = findHoursOff(categories);
  const allowances: ContractRules["allowances"] = [];
  if (annual) allowances.push({ categoryId: annual.id, allowance: annualLeaveDays });
  if (hourly) allowances.push({ categoryId: hourly.id, allowance: hoursOff });

  // Their overtime has night bands of its own.
  return { ...STANDARD_RULES, premiumsOnExtraTime: false, ...rules, allowances };
}

/** The organisation's items, and after them those of the presets that these bands need. */
export function withPresetItems(items: PayItem[], bands: PayBand[]): PayItem[] {
  const isNeeded = ({ key }: PayItem): boolean =>
    bands.some(({ itemKey }) => itemKey === key) && !items.some((item) => item.key === key);
  return [...items, ...PRESET_ITEMS.filter(isNeeded)];
}
