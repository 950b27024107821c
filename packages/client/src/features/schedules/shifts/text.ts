import { formatClockRanges } from "@hr/rules/calendar/site-clock";
import { COLOUR_NAMES, SHIFT_LABELS } from "@hr/rules/schedules/labels";
import { halvesOf, type ShiftHours } from "@hr/rules/schedules/shift";
import { defineText } from "../../../text/define-text.ts";
import { useFormat } from "../../../text/use-format.ts";

export const useShiftSettingsText = defineText("shiftSettings", {
  ...SHIFT_LABELS,
  ...COLOUR_NAMES,
  add: { en: "New shift", it: "Nuovo turno" },
  empty: { en: "No shifts yet", it: "Ancora nessun turno" },
  emptyHint: {
    en: "A shift is one day's hours, such as 09:00 to 18:00. Without one, people have flexible hours of their own.",
    it: "Un turno è l'orario di una giornata, ad esempio dalle 09:00 alle 18:00. Senza turni, ognuno ha le proprie ore flessibili.",
  },
  labelHint: {
    en: "Up to 3 letters. If empty, it is taken from the name.",
    it: "Fino a 3 lettere. Se è vuota, si ricava dal nome.",
  },
  kind: { en: "Hours", it: "Orario" },
  timed: { en: "Fixed times", it: "Orario fisso" },
  flexible: { en: "Flexible", it: "Flessibile" },
  more: { en: "More settings", it: "Altre impostazioni" },
  moreTimed: {
    en: "Entry window, lateness, paid break, rounding and clock-ins",
    it: "Fascia di ingresso, ritardi, pausa retribuita, arrotondamento e timbrature",
  },
  moreFlexible: { en: "Rounding and clock-ins", it: "Arrotondamento e timbrature" },
  entryWindowHint: {
    en: "An In within it moves the start and the end of the day.",
    it: "Un'entrata in questa fascia sposta l'inizio e la fine della giornata.",
  },
  earliestIn: { en: "Earliest In", it: "Entrata dalle" },
  latestIn: { en: "Latest In", it: "Entrata entro le" },
  asContract: { en: "As in the contract", it: "Come da contratto" },
  paidBreakHint: {
    en: "So much of a punched break counts as work.",
    it: "Fino a questa durata, una pausa timbrata conta come lavoro.",
  },
  roundingHint: {
    en: "An In is rounded up, and an Out down.",
    it: "L'entrata si arrotonda per eccesso, l'uscita per difetto.",
  },
  asOrganisation: { en: "As for everyone", it: "Come per tutti" },
});

/** As in `06:00–14:00 · 8 h`. */
export function useHoursSummary(): (hours: ShiftHours) => string {
  const t = useShiftSettingsText();
  const format = useFormat();
  return (hours) => {
    const { morning, afternoon } = halvesOf(hours);
    return `${formatClockRanges(hours.intervals) || t("flexible")} · ${format.duration(morning + afternoon)}`;
  };
}
