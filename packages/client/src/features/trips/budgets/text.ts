import { defineText } from "../../../text/define-text.ts";

export const useBudgetsText = defineText("budgets", {
  title: { en: "Budgets", it: "Budget" },
  spentOnOpen: { en: "Spent on open trips", it: "Speso nelle trasferte aperte" },
  show: { en: "Trips to show", it: "Trasferte da mostrare" },
  open: { en: "Open", it: "Aperte" },
  over: { en: "Over", it: "Sforate" },
  advances: { en: "Advances", it: "Anticipi" },
  closed: { en: "Closed", it: "Chiuse" },
  advanceDue: { en: "Advance of {{amount}}", it: "Anticipo di {{amount}}" },
  empty: { en: "No trips here", it: "Nessuna trasferta" },
  openHint: {
    en: "A trip appears here once it is approved.",
    it: "Una trasferta compare qui quando viene approvata.",
  },
  overHint: {
    en: "Open trips that spend more than their budget appear here.",
    it: "Qui compaiono le trasferte aperte che superano il budget.",
  },
  advancesHint: {
    en: "Approved trips whose advance is still to be paid appear here.",
    it: "Qui compaiono le trasferte approvate con un anticipo da pagare.",
  },
  closedHint: { en: "A trip appears here once it is closed.", it: "Una trasferta compare qui quando viene chiusa." },
});
