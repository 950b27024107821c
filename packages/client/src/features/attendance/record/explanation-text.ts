import type { ExplanationKind } from "@hr/rules/attendance/counting/explanation";
import { defineText } from "../../../text/define-text.ts";

const COUNTED_FROM = { en: "{{from}} counted from {{to}}", it: "{{from}} conta dalle {{to}}" };
const COUNTED_UNTIL = { en: "{{from}} counted until {{to}}", it: "{{from}} conta fino alle {{to}}" };
const CREDITED = { en: "Credited {{times}}", it: "Accreditate {{times}}" };

/** What a step did. */
export const useExplanationText = defineText("dayExplanation", {
  graceIn: COUNTED_FROM,
  roundedIn: COUNTED_FROM,
  edgeIn: COUNTED_FROM,
  graceOut: COUNTED_UNTIL,
  roundedOut: COUNTED_UNTIL,
  edgeOut: COUNTED_UNTIL,
  unpaidBreak: { en: "Unpaid break {{times}}", it: "Pausa non pagata {{times}}" },
  paidBreak: { en: "Paid break", it: "Pausa pagata" },
  tolerance: { en: "Within the overtime tolerance", it: "Entro la tolleranza sullo straordinario" },
  loneInCredit: CREDITED,
  tripCredit: CREDITED,
  smartWorkingCredit: CREDITED,
  exemptCredit: CREDITED,

  entryWindow: { en: "The day runs from {{from}} to {{to}}", it: "La giornata va dalle {{from}} alle {{to}}" },
  clockChange: { en: "The shift is {{duration}} longer", it: "Il turno dura {{duration}} in più" },
  clockChange_less: { en: "The shift is {{duration}} shorter", it: "Il turno dura {{duration}} in meno" },
  openIn: { en: "The time from {{from}} is not counted yet", it: "Le ore dalle {{from}} non sono ancora conteggiate" },
  weekOrdinary: {
    en: "{{duration}} beyond the plan is ordinary time",
    it: "Ore ordinarie oltre il previsto: {{duration}}",
  },
  weekMadeUp: { en: "{{duration}} is made up on other days", it: "Ore recuperate in altri giorni: {{duration}}" },
  weekExtra: { en: "{{duration}} is beyond the week's hours", it: "Ore oltre l'orario settimanale: {{duration}}" },
  extraMoved: { en: "{{duration}} extra comes from {{day}}", it: "Ore in più riportate da {{day}}: {{duration}}" },
  extraMoved_less: { en: "{{duration}} extra passes to {{day}}", it: "Ore in più riportate a {{day}}: {{duration}}" },
  shortMoved: { en: "{{duration}} short comes from {{day}}", it: "Ore mancanti riportate da {{day}}: {{duration}}" },
  shortMoved_less: { en: "{{duration}} short passes to {{day}}", it: "Ore mancanti riportate a {{day}}: {{duration}}" },
});

const ROUNDING = { en: "This shift's punches are rounded.", it: "Le timbrature di questo turno si arrotondano." };
const EDGE = { en: "A few minutes outside the shift do not count.", it: "Pochi minuti fuori orario non contano." };
const BY_THE_WEEK = { en: "Hours are counted by the week.", it: "Le ore si contano a settimana." };
const LAST_MONTH = {
  en: "A week belongs to the month in which it ends.",
  it: "La settimana appartiene al mese in cui finisce.",
};

/** The rule behind it. */
export const useReasonText = defineText<ExplanationKind>("dayExplanationReason", {
  graceIn: { en: "A few minutes late are forgiven.", it: "Pochi minuti di ritardo sono tollerati." },
  graceOut: { en: "A few minutes early are forgiven.", it: "Pochi minuti di anticipo sono tollerati." },
  roundedIn: ROUNDING,
  roundedOut: ROUNDING,
  edgeIn: EDGE,
  edgeOut: EDGE,
  unpaidBreak: { en: "What was not punched of it is taken off.", it: "La parte non timbrata viene sottratta." },
  paidBreak: { en: "This shift pays for a break.", it: "Questo turno prevede una pausa pagata." },
  tolerance: { en: "Too few minutes to count as extra time.", it: "Troppo pochi minuti per contare come ore in più." },
  loneInCredit: { en: "One clock-in stands for the day.", it: "Basta una timbratura al giorno." },
  tripCredit: { en: "A day of a trip counts in full.", it: "Un giorno di trasferta conta per intero." },
  smartWorkingCredit: { en: "Smart working needs no punches.", it: "In smart working non serve timbrare." },
  exemptCredit: { en: "Exempt from clocking.", it: "Esente dalla timbratura." },
  entryWindow: { en: "Its times follow the first In.", it: "L'orario segue la prima entrata." },
  clockChange: { en: "The clocks change that night.", it: "Quella notte cambia l'ora." },
  openIn: { en: "It counts once its Out is recorded.", it: "Contano quando l'uscita è registrata." },
  weekOrdinary: BY_THE_WEEK,
  weekMadeUp: BY_THE_WEEK,
  weekExtra: BY_THE_WEEK,
  extraMoved: LAST_MONTH,
  shortMoved: LAST_MONTH,
});
