import { CATEGORY_LABELS, CATEGORY_WORDS } from "@hr/rules/leave/category-words";
import { defineText } from "../../../text/define-text.ts";

export const useCategoriesText = defineText("absenceCategories", {
  ...CATEGORY_LABELS,
  ...CATEGORY_WORDS,
  add: { en: "Add category", it: "Aggiungi causale" },
  empty: { en: "No categories", it: "Nessuna causale" },
  noBalance: { en: "No balance", it: "Senza saldo" },
  noApproval: { en: "No approval needed", it: "Senza approvazione" },
  payCodeHint: { en: "As your payroll consultant knows it.", it: "Quello usato dal consulente del lavoro." },
  paidHint: { en: "Leave is earned as usual", it: "Ferie e permessi maturano come sempre" },
  unpaidHint: {
    en: "No leave is earned, and holidays are not paid",
    it: "Non matura nulla e le festività non sono pagate",
  },
  sicknessHint: { en: "Takes the place of other leave", it: "Prende il posto delle altre assenze" },
  calendarDaysHint: { en: "Weekends and holidays count too.", it: "Contano anche i fine settimana e le festività." },
  daysAYear: { en: "Days a year", it: "Giorni all'anno" },
  hoursAYear: { en: "Hours a year", it: "Ore all'anno" },
  daysAMonth: { en: "Days a month", it: "Giorni al mese" },
  hoursAMonth: { en: "Hours a month", it: "Ore al mese" },
  grantedYearlyHint: { en: "All of it on 1 January", it: "Disponibile dal 1° gennaio" },
  earnedMonthlyHint: { en: "A twelfth at each month's end", it: "Un dodicesimo a ogni fine mese" },
  lapsesMonthlyHint: { en: "What is not used in its month is lost", it: "Ciò che non si usa nel mese si perde" },
  policyHint: {
    en: "A change applies from 1 January {{year}}. Earlier years stay as they were.",
    it: "Le modifiche valgono dal 1° gennaio {{year}}. Gli anni precedenti non cambiano.",
  },
  carryOverHint: { en: "Leave it empty to carry everything over.", it: "Lascia vuoto per riportare tutto il residuo." },
  never: { en: "Never", it: "Mai" },
  endOf: { en: "At the end of {{month}}", it: "A fine {{month}}" },
});
