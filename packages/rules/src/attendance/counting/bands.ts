import { addDays, type CalendarDate, weekdayOf } from "../../calendar/dates.ts";
import { MINUTES_IN_A_DAY } from "../../calendar/instants.ts";
import { epochMinuteOf, toClockMinute } from "../../calendar/site-clock.ts";
import type { BandDay, PayBand } from "../../schedules/contract.ts";
import { expectedMinutes } from "../../schedules/planned-day.ts";
import type { WorkCalendar } from "../../schedules/work-calendar.ts";
import type { DayFacts } from "../day-facts.ts";
import type { WorkedStretch } from "./count-day.ts";

const SATURDAY = 5;
const SUNDAY = 6;

export interface ItemMinutes {
  key: string;
  minutes: number;
}

/** All that a band can test of one minute. */
interface Minute {
  day: DayFacts;
  /** Its own date, which after midnight is not the work day's. */
  date: CalendarDate;
  /** From that date's midnight. */
  clock: number;
  /** How many minutes of its kind came before it. */
  place: Record<PayBand["within"], number>;
  holidays: WorkCalendar["holidays"];
}

/** Gives each minute to the first band that fits it. A minute that none fits is left out. */
export function applyBands(
  stretches: WorkedStretch[],
  bands: PayBand[],
  { holidays, earlierInWeek = 0 }: Pick<Minute, "holidays"> & { earlierInWeek?: number },
): ItemMinutes[] {
  const found: ItemMinutes[] = [];
  let done = 0;

  for (const { start, end, day } of stretches) {
    for (let at = start; at < end;) {
      const shown = toClockMinute(day, at);
      const days = Math.floor(shown / MINUTES_IN_A_DAY);
      const minute: Minute = {
        day,
        date: days === 0 ? day.date : addDays(day.date, days),
        clock: shown - days * MINUTES_IN_A_DAY,
        place: { day: done, week: earlierInWeek + done },
        holidays,
      };
      const minutes = Math.min(end - at, minutesAlike(minute, at, bands));
      const key = bands.find((band) => fits(band, minute))?.itemKey;
      if (key) found.push({ key, minutes });
      at += minutes;
      done += minutes;
    }
  }
  return found;
}

/** For how many minutes from this one on no band's answer can change. */
function minutesAlike({ day, clock, place }: Minute, at: number, bands: PayBand[]): number {
  const { nextChange } = day.zone;
  const distances = [MINUTES_IN_A_DAY - clock];
  if (nextChange) distances.push(epochMinuteOf(nextChange.at) - at);
  for (const band of bands) {
    distances.push(band.afterMinutes - place[band.within]);
    if (band.clock) distances.push(band.clock.start - clock, (band.clock.end % MINUTES_IN_A_DAY) - clock);
  }
  return Math.min(...distances.filter((distance) => distance > 0));
}

function fits({ days, clock, afterMinutes, within }: PayBand, minute: Minute): boolean {
  if (minute.place[within] < afterMinutes) return false;
  if (clock && (minute.clock < clock.start ? minute.clock + MINUTES_IN_A_DAY : minute.clock) >= clock.end) return false;
  return days.length === 0 || days.some((kind) => isOn(kind, minute));
}

function isOn(kind: BandDay, { day, date, holidays }: Minute): boolean {
  switch (kind) {
    case "weekday":
      return weekdayOf(date) < SATURDAY;
    case "saturday":
      return weekdayOf(date) === SATURDAY;
    case "sunday":
      return weekdayOf(date) === SUNDAY;
    case "holiday":
      return holidays.get(day.siteId)?.has(date) ?? false;
    case "free":
    case "rest":
      return day.kind === kind;
    case "dayOff":
      return expectedMinutes(day) === 0;
  }
}
