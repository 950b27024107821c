import { FROM_THE_START } from "@hr/rules/calendar/dated";
import { intervalsOf, type TimeRange } from "@hr/rules/calendar/site-clock";
import { parseInput } from "@hr/rules/input/parse-input";
import { workingWeek } from "@hr/rules/schedules/schedule";
import { checkIntervals, shiftHours } from "@hr/rules/schedules/shift";
import type { MemberContext } from "../../context/context.ts";
import { saveSchedule } from "./save-schedule.ts";
import { saveShift } from "./save-shift.ts";

const SHIFT_NAME = { en: "Day", it: "Giornata" };
const SCHEDULE_NAME = { en: "Usual hours", it: "Orario abituale" };

/** Makes the hours that a founder gave the default schedule, from Monday to Friday. */
export async function addUsualHours(context: MemberContext, times: TimeRange[]): Promise<void> {
  const { language } = context.member;
  const intervals = intervalsOf(times);
  checkIntervals(intervals, "usualHours");

  const shiftId = await saveShift(context, {
    name: SHIFT_NAME[language],
    label: SHIFT_NAME[language].charAt(0),
    colour: "blue",
    active: true,
    validFrom: FROM_THE_START,
    hours: parseInput(shiftHours, { intervals }),
  });
  await saveSchedule(context, {
    name: SCHEDULE_NAME[language],
    active: true,
    isDefault: true,
    validFrom: FROM_THE_START,
    cycle: { days: workingWeek(shiftId), worksHolidays: false },
  });
}
