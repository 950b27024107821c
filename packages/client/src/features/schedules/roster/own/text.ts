import { defineText } from "../../../../text/define-text.ts";

export const useMyShiftsText = defineText("myShifts", {
  current: { en: "Current shift", it: "Turno in corso" },
  next: { en: "Next shift: {{day}}", it: "Prossimo turno: {{day}}" },
  today: { en: "today", it: "oggi" },
  tomorrow: { en: "tomorrow", it: "domani" },
});
