// The forms and the audit log use the same words.
import type { Translated } from "../language.ts";
import type { BandDay, ContractRules, PayBand } from "./contract.ts";
import type { ShiftName } from "./shift.ts";

export const SHIFT_LABELS = {
  label: { en: "Short label", it: "Sigla" },
  colour: { en: "Colour", it: "Colore" },
  intervals: { en: "Times", it: "Orario" },
  morning: { en: "Hours in the morning", it: "Ore al mattino" },
  afternoon: { en: "Hours in the afternoon", it: "Ore al pomeriggio" },
  entryWindow: { en: "Entry window", it: "Fascia di ingresso" },
  graceMinutes: { en: "Minutes late or early that are forgiven", it: "Minuti di ritardo o anticipo tollerati" },
  roundingMinutes: { en: "Rounding in minutes", it: "Arrotondamento in minuti" },
  paidBreakMinutes: { en: "Minutes of paid break", it: "Minuti di pausa retribuita" },
  clocksPerDay: { en: "Clock-ins a day", it: "Timbrature al giorno" },
};

export const COLOUR_NAMES: Record<ShiftName["colour"], Translated> = {
  blue: { en: "Blue", it: "Blu" },
  green: { en: "Green", it: "Verde" },
  amber: { en: "Amber", it: "Ambra" },
  purple: { en: "Purple", it: "Viola" },
  teal: { en: "Teal", it: "Turchese" },
  pink: { en: "Pink", it: "Rosa" },
  red: { en: "Red", it: "Rosso" },
  grey: { en: "Grey", it: "Grigio" },
};

export const IS_DEFAULT = { en: "New people get it", it: "Assegnato ai nuovi assunti" };

export const SCHEDULE_LABELS = {
  days: { en: "Days", it: "Giorni" },
  worksHolidays: { en: "Public holidays are worked", it: "Si lavora nelle festività" },
};

export const DAY_OFF_NAMES = {
  free: { en: "Free day", it: "Giorno libero" },
  rest: { en: "Weekly rest", it: "Riposo settimanale" },
};

export const RULE_LABELS = {
  extraTime: { en: "Extra time", it: "Ore in più" },
  countedBy: { en: "Extra time is counted", it: "Le ore in più si contano" },
  fullTimeWeekMinutes: { en: "Full-time week", it: "Settimana a tempo pieno" },
  fullTimeDayMinutes: { en: "Full-time day", it: "Giornata a tempo pieno" },
  bands: { en: "Pay bands", it: "Fasce retributive" },
  premiumsOnExtraTime: {
    en: "Extra time also gets the night premium",
    it: "Maggiorazione notturna anche sulle ore in più",
  },
  edgeMinutes: { en: "Minutes outside a shift that do not count", it: "Minuti fuori turno che non contano" },
  graceMinutes: SHIFT_LABELS.graceMinutes,
  lunchMinutes: { en: "Minutes of lunch on a flexible day", it: "Minuti di pranzo con orario flessibile" },
  creditsPunchedTrips: {
    en: "A trip day with punches counts in full",
    it: "Un giorno di trasferta con timbrature conta per intero",
  },
  creditsSmartWorking: { en: "Smart working needs no punches", it: "In smart working non serve timbrare" },
  smartWorkingOnDaysOff: {
    en: "Smart working counts on days off too",
    it: "Lo smart working conta anche nei giorni non lavorativi",
  },
  lateSmartWorkingNeedsApproval: {
    en: "Smart working that is declared late needs approval",
    it: "Lo smart working dichiarato in ritardo va approvato",
  },
  dailyRestMinutes: { en: "Shortest daily rest", it: "Riposo giornaliero minimo" },
  weeklyRestMinutes: { en: "Shortest weekly rest", it: "Riposo settimanale minimo" },
  averageWeekMinutes: { en: "Longest average week", it: "Media settimanale massima" },
  averagedWeeks: { en: "Weeks in that average", it: "Settimane su cui si calcola la media" },
  yearlyOvertimeMinutes: { en: "Most overtime in a year", it: "Straordinario massimo in un anno" },
  allowances: { en: "Leave allowances", it: "Spettanze di ferie e permessi" },
  leavePartMonth: { en: "A part of a month earns leave", it: "Una frazione di mese matura" },
  sixDayLeaveWeek: { en: "A week off costs six days", it: "Una settimana di ferie vale sei giorni" },
} satisfies Record<keyof ContractRules, Translated>;

export const POLICY_NAMES: Record<ContractRules["extraTime"], Translated> = {
  wait: { en: "Waits for a decision", it: "Attendono una decisione" },
  pay: { en: "Is paid", it: "Sono pagate" },
  bank: { en: "Goes into the hours bank", it: "Vanno in banca ore" },
  refuse: { en: "Is not authorised", it: "Non sono autorizzate" },
};

export const PERIOD_NAMES: Record<ContractRules["countedBy"], Translated> = {
  day: { en: "By the day", it: "Per giorno" },
  week: { en: "By the week", it: "Per settimana" },
};

export const PART_MONTH_NAMES: Record<ContractRules["leavePartMonth"], Translated> = {
  byDays: { en: "In proportion to its days", it: "In proporzione ai giorni" },
  fromFifteenDays: { en: "In full, from 15 days", it: "Per intero, da 15 giorni" },
  overFifteenDays: { en: "In full, above 15 days", it: "Per intero, oltre 15 giorni" },
};

export const BAND_TIME_NAMES: Record<PayBand["time"], Translated> = {
  ordinary: { en: "Ordinary time", it: "Ore ordinarie" },
  supplementary: { en: "Supplementary time", it: "Ore supplementari" },
  overtime: { en: "Overtime", it: "Straordinario" },
  extra: { en: "Any extra time", it: "Tutte le ore in più" },
};

/** Each goes on from a kind of time, as in "Overtime on Sundays". */
export const BAND_DAY_NAMES: Record<BandDay, Translated> = {
  weekday: { en: "from Monday to Friday", it: "dal lunedì al venerdì" },
  saturday: { en: "on Saturdays", it: "di sabato" },
  sunday: { en: "on Sundays", it: "di domenica" },
  holiday: { en: "on public holidays", it: "nelle festività" },
  free: { en: "on a free day", it: "in un giorno libero" },
  rest: { en: "on the weekly rest", it: "nel riposo settimanale" },
  dayOff: { en: "on any day off", it: "in ogni giorno non lavorativo" },
};
