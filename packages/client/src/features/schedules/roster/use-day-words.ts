import { formatClockRanges } from "@hr/rules/calendar/site-clock";
import { DAY_NAMES, isAtWork, isAway, type RosterDay } from "@hr/rules/schedules/roster/roster-days";
import { defineText } from "../../../text/define-text.ts";
import { useLocale } from "../../../text/locale.ts";
import { useFormat } from "../../../text/use-format.ts";

export const useRosterDayText = defineText("rosterDay", {
  notEmployed: { en: "Not employed", it: "Non in forza" },
  holiday: { en: "Holiday", it: "Festivo" },
  leave: { en: "On leave", it: "Assente" },
  trip: { en: "On a trip", it: "In trasferta" },
  partLeave: { en: "Part leave", it: "Assenza parziale" },
  requestedLeave: { en: "Leave pending", it: "Assenza in attesa" },
  shortRest: { en: "{{duration}} rest", it: "Riposo di {{duration}}" },
  draft: { en: "Draft", it: "Bozza" },
  changed: { en: "Changed", it: "Modificato" },
});

interface DayWords {
  /** All about the day, in a line. */
  line: string;
  /** For a cell: the shift's label, and then its hours or a warning in their place. */
  short: string;
  /** For a screen reader. It begins with `short`, so that voice control finds a day by what it shows. */
  spoken: string;
}

export function useDayWords(): (day: RosterDay) => DayWords {
  const t = useRosterDayText();
  const format = useFormat();
  const { language } = useLocale();

  /** The shift, or why there is none to work. */
  function titleOf(day: RosterDay): string {
    if (!day.employed) return t("notEmployed");
    if (day.absence && isAway(day)) return t(day.absence);
    if (day.kind === "work" && day.expectedMinutes === 0) return t("holiday");
    return day.shift?.name ?? DAY_NAMES[day.kind][language];
  }

  function hoursOf(day: RosterDay): string | null {
    if (!isAtWork(day)) return null;
    return day.times.length > 0 ? formatClockRanges(day.times) : format.duration(day.expectedMinutes);
  }

  function warningsOf(day: RosterDay): string[] {
    const warnings = [];
    if (day.shortRestMinutes !== null)
      warnings.push(t("shortRest", { duration: format.duration(day.shortRestMinutes) }));
    if (day.absence && !isAway(day)) warnings.push(t(day.absence));
    return warnings;
  }

  return (day) => {
    const title = titleOf(day);
    const hours = hoursOf(day);
    const warnings = warningsOf(day);
    const parts = [title, hours, day.holiday, isAway(day) && day.shift?.name, ...warnings].filter(Boolean);
    const main = warnings[0] ?? hours ?? title;
    const short = day.shift ? `${day.shift.label} · ${main}` : main;
    const state = day.state === "usual" ? [] : [t(day.state)];
    const spoken = [short, ...parts.filter((part) => part !== main), ...state].join(", ");
    return { line: parts.join(" · "), short, spoken };
  };
}
