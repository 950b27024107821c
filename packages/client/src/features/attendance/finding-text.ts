import type { Finding } from "@hr/rules/attendance/findings";
import { defineText } from "../../text/define-text.ts";
import { useFormat } from "../../text/use-format.ts";

/** A kind of finding, without its figure. */
export const useFindingName = defineText("findingNames", {
  late: { en: "Late", it: "Ritardo" },
  leftEarly: { en: "Left early", it: "Uscita anticipata" },
  short: { en: "Hours short", it: "Ore mancanti" },
  shortRest: { en: "Short rest between days", it: "Riposo giornaliero breve" },
  noWeeklyRest: { en: "No weekly rest", it: "Manca il riposo settimanale" },
  overAverageWeek: { en: "Average week over the limit", it: "Media settimanale oltre il limite" },
  overYearlyOvertime: { en: "The year's overtime over the limit", it: "Straordinario annuo oltre il limite" },
  workOnLeave: { en: "Clocked during leave", it: "Timbrature durante un'assenza" },
  tripOnLeave: { en: "A trip on a day of leave", it: "Trasferta in un giorno di assenza" },
  smartWorkingOnLeave: { en: "Smart working on a day of leave", it: "Smart working in un giorno di assenza" },
  smartWorkingOnTrip: { en: "Smart working on a trip day", it: "Smart working in un giorno di trasferta" },
  workOutsideEmployment: { en: "Clocked outside employment", it: "Timbrature fuori dal rapporto di lavoro" },
});

/** After the name alone, these two figures would read as the amount by which the limit is passed. */
const useLimitText = defineText("findingLimits", {
  overAverageWeek: {
    en: "The average week is {{duration}}, which is over the limit",
    it: "La media settimanale è di {{duration}}, oltre il limite",
  },
  overYearlyOvertime: {
    en: "The year's overtime is {{duration}}, which is over the limit",
    it: "Lo straordinario dell'anno è di {{duration}}, oltre il limite",
  },
});

export function useFindingText(): (finding: Finding) => string {
  const nameOf = useFindingName();
  const limitText = useLimitText();
  const format = useFormat();

  return ({ kind, minutes }) => {
    const duration = format.duration(minutes);
    if (kind === "overAverageWeek" || kind === "overYearlyOvertime") return limitText(kind, { duration });
    return minutes === 0 ? nameOf(kind) : `${nameOf(kind)}: ${duration}`;
  };
}
