import type { DayFacts } from "../attendance/day-facts.ts";
import type { PunchKind } from "../attendance/punch.ts";
import { addDays, type CalendarDate } from "../calendar/dates.ts";
import { addMinutes, offsetAt, type ZoneOffsets } from "../calendar/instants.ts";

/** `HH:MM` on the site's clock, or null for no reminder. */
export type ReminderTimes = Record<PunchKind, string | null>;

interface Day extends Pick<DayFacts, "date" | "expected" | "trip" | "exemptFromClocking"> {
  leave: { minutes: number }[];
}

export interface ReminderFacts {
  days: Day[];
  punches: { workDate: CalendarDate }[];
  clocksPerDay: number;
  zone: ZoneOffsets;
}

interface ClockReminder {
  kind: PunchKind;
  at: Date;
}

/** A reminder for each first In and last Out that is still to come. */
export function clockReminders(times: ReminderTimes, facts: ReminderFacts, now: Date): ClockReminder[] {
  const endsNextDay = times.in !== null && times.out !== null && times.out < times.in;
  const reminders: ClockReminder[] = [];

  for (const day of facts.days) {
    const due = punchesDue(day, facts.clocksPerDay);
    const made = facts.punches.filter(({ workDate }) => workDate === day.date).length;
    if (times.in && due > 0 && made === 0) {
      reminders.push({ kind: "in", at: instantAt(day.date, times.in, facts.zone) });
    }
    if (times.out && due > 1 && made < due) {
      reminders.push({ kind: "out", at: instantAt(addDays(day.date, endsNextDay ? 1 : 0), times.out, facts.zone) });
    }
  }
  return reminders.filter(({ at }) => at > now);
}

/** Even an hour of leave moves the usual times, so such a day is silent as a whole. */
function punchesDue({ expected, leave, trip, exemptFromClocking }: Day, clocksPerDay: number): number {
  if (leave.length > 0 || trip || exemptFromClocking) return 0;
  const halvesToWork = [expected.morning, expected.afternoon].filter((minutes) => minutes > 0).length;
  return Math.min(clocksPerDay, 2 * halvesToWork);
}

function instantAt(date: CalendarDate, time: string, zone: ZoneOffsets): Date {
  const wallClock = new Date(`${date}T${time}:00Z`);
  return addMinutes(wallClock, -offsetAt(zone, addMinutes(wallClock, -zone.offsetMinutes)));
}
