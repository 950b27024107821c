import type { ContractRules } from "@hr/rules/schedules/contract";
import { PART_MONTH_NAMES, PERIOD_NAMES, POLICY_NAMES, RULE_LABELS } from "@hr/rules/schedules/labels";
import { useArea } from "../../../session/use-access.ts";
import { defineText } from "../../../text/define-text.ts";
import { useFormat } from "../../../text/use-format.ts";

export const useContractText = defineText("contractSettings", {
  ...RULE_LABELS,
  ...POLICY_NAMES,
  ...PERIOD_NAMES,
  ...PART_MONTH_NAMES,
  add: { en: "New contract", it: "Nuovo contratto" },
  empty: { en: "No contracts yet", it: "Ancora nessun contratto" },
  fullTimeWeek: { en: "{{hours}} a week", it: "{{hours}} a settimana" },
  summary: { en: "{{hours}} a week · Extra time {{policy}}", it: "{{hours}} a settimana · Le ore in più {{policy}}" },
  preset: { en: "Start from", it: "Parti da" },
  noPreset: { en: "No collective contract", it: "Nessun contratto collettivo" },
  confirmPreset: {
    en: "Ask your payroll consultant to confirm these rules",
    it: "Fai confermare queste regole al consulente del lavoro",
  },
  countedByHint: {
    en: "By the week, long and short days make up for each other.",
    it: "Per settimana, le giornate lunghe e quelle corte si compensano.",
  },
  fullTimeHint: {
    en: "A part-timer's extra time is supplementary up to these hours, and overtime beyond them.",
    it: "Per un part time, le ore in più sono supplementari fino a queste soglie e straordinario oltre.",
  },
  bandsSummary: {
    en: "Which pay code goes to overtime, nights and holidays",
    it: "Quale codice paghe spetta a straordinari, notti e festivi",
  },
  sixDayHint: {
    en: "A day off then costs 1.2 days for someone who works five days a week.",
    it: "Per chi lavora cinque giorni a settimana, un giorno di ferie vale quindi 1,2.",
  },
  allowancesSummary: {
    en: "In place of each absence category's own",
    it: "Al posto di quelle delle causali di assenza",
  },
  daysAYear: {
    en: "Days a year. Empty keeps the category's {{usual, number}}.",
    it: "Giorni all'anno. Se è vuoto, restano i {{usual, number}} della causale.",
  },
  hoursAYear: {
    en: "Hours a year. Empty keeps the category's {{usual, number}}.",
    it: "Ore all'anno. Se è vuoto, restano le {{usual, number}} della causale.",
  },
  daysAMonth: {
    en: "Days a month. Empty keeps the category's {{usual, number}}.",
    it: "Giorni al mese. Se è vuoto, restano i {{usual, number}} della causale.",
  },
  hoursAMonth: {
    en: "Hours a month. Empty keeps the category's {{usual, number}}.",
    it: "Ore al mese. Se è vuoto, restano le {{usual, number}} della causale.",
  },
  clocking: { en: "Counting punches", it: "Conteggio delle timbrature" },
  clockingSummary: { en: "Lateness, lunch and days away", it: "Ritardi, pranzo e giorni fuori sede" },
  edgeHint: {
    en: "Before its start or after its end. Past this limit, all of them count.",
    it: "Prima dell'inizio o dopo la fine. Oltre questo limite contano tutti.",
  },
  graceHint: { en: "Past this limit, all of them are missing.", it: "Oltre questo limite mancano tutti." },
  lunchHint: {
    en: "From 13:00, with two clock-ins a day. It comes only off extra time. With 0, a lunch that is not punched counts as work.",
    it: "Dalle 13:00, con due timbrature al giorno. Si toglie solo dalle ore in più. Con 0, il pranzo non timbrato conta come lavoro.",
  },
  tripsHint: {
    en: "Switched off, only the punched time counts on such a day.",
    it: "Se è disattivato, in quel giorno contano solo le ore timbrate.",
  },
  limits: { en: "Legal limits", it: "Limiti di legge" },
  limitsSummary: {
    en: "Rest, the average week and yearly overtime. A limit never refuses a punch.",
    it: "Riposi, media settimanale e straordinario annuo. Un limite non blocca mai una timbratura.",
  },
  noLimit: { en: "No limit", it: "Nessun limite" },
});

export function useContractSummary(): (version: { rules: ContractRules }) => string {
  const t = useContractText();
  const format = useFormat();
  const clocks = useArea("clocking");
  return ({ rules }) => {
    const hours = format.duration(rules.fullTimeWeekMinutes);
    return clocks ? t("summary", { hours, policy: t(rules.extraTime).toLowerCase() }) : t("fullTimeWeek", { hours });
  };
}
