import { OUTCOME_NAMES } from "@hr/rules/attendance/extra-time-decision";
import { defineText } from "../../../text/define-text.ts";

/** What a button or a choice says for each outcome. */
export const useOutcomeAction = defineText("extraTimeActions", {
  paid: { en: "Pay", it: "Paga" },
  banked: { en: "Bank", it: "Accantona" },
  refused: { en: "Don't authorise", it: "Non autorizzare" },
  split: { en: "Split", it: "Dividi" },
});

export const useExtraTimeText = defineText("extraTime", {
  ...OUTCOME_NAMES,
  undecided: { en: "Not decided", it: "Da valutare" },
  split: { en: "Split", it: "Suddivise" },
  extraTime: { en: "Extra time", it: "Ore in più" },
  allDecided: { en: "Nothing left to decide", it: "Nulla da decidere" },
  andFindings: { en: "Extra time and findings", it: "Ore in più e anomalie" },

  decidedBy: { en: "Decided by {{name}}, {{moment}}.", it: "Valutate da {{name}}, {{moment}}." },
  byContract: { en: "The contract decides {{duration}} by itself.", it: "Per {{duration}} decide il contratto." },
  waitsFor: { en: "Waits for {{names}}.", it: "In attesa di {{names}}." },
  waitsForNobody: {
    en: "Nobody can decide this. HR can name a fallback approver under Approval workflows.",
    it: "Nessuno può valutarle. Le Risorse umane possono indicare un approvatore di riserva in Flussi di approvazione.",
  },

  decide: { en: "Decide", it: "Valuta" },
  change: { en: "Change the decision", it: "Modifica la decisione" },
  decision: { en: "Decision", it: "Decisione" },
  takeBack: { en: "Take back", it: "Annulla la decisione" },
  rest: { en: "The rest ({{duration}}): {{outcome}}", it: "Il resto ({{duration}}): {{outcome}}" },
  openDay: { en: "See the punches", it: "Vedi le timbrature" },

  reason: { en: "Reason", it: "Motivo" },
  reasonHint: { en: "Whoever decides your extra time sees it.", it: "Lo vede chi valuta le tue ore in più." },
  giveReason: { en: "Give a reason", it: "Indica il motivo" },
  giveReasonAhead: { en: "Staying longer? Say why", it: "Ti fermi di più? Indica il motivo" },

  previousWeek: { en: "Previous week", it: "Settimana precedente" },
  nextWeek: { en: "Next week", it: "Settimana successiva" },
  show: { en: "Show", it: "Mostra" },
  forYou: { en: "For you", it: "Per te" },
  everyone: { en: "Everyone", it: "Tutti" },
  nothing: { en: "No extra time or findings", it: "Né ore in più né anomalie" },
  nothingHint: {
    en: "Time beyond the plan appears here, and so do late arrivals and short rests.",
    it: "Qui compaiono le ore oltre l'orario previsto, i ritardi e i riposi troppo brevi.",
  },
  toDecide: { en: "{{duration}} to decide", it: "{{duration}} da valutare" },
  daysToDecide_one: { en: "1 day to decide", it: "1 giornata da valutare" },
  daysToDecide_other: { en: "{{count}} days to decide", it: "{{count}} giornate da valutare" },
  findings_one: { en: "1 finding", it: "1 anomalia" },
  findings_other: { en: "{{count}} findings", it: "{{count}} anomalie" },
  decideDays_one: { en: "Decide 1 day", it: "Valuta 1 giornata" },
  decideDays_other: { en: "Decide {{count}} days", it: "Valuta {{count}} giornate" },
});
