import { randomUUID } from "node:crypto";
import { rolesWith } from "@hr/rules/accounts/access";
import { addDays, daysBetween, weekdayOf, weekOf, type CalendarDate } from "@hr/rules/calendar/dates";
import { isEmployedAs } from "@hr/rules/people/role-choice";
import { minutesDue, type TimesheetDay } from "@hr/rules/timesheets/fill-week";
import { roundToQuarterHour } from "@hr/rules/timesheets/hours";
import type { TimeEntryInput } from "@hr/rules/timesheets/time-entry";
import type { MemberContext } from "../../src/context/context.ts";
import { loadAttendanceDays } from "../../src/features/attendance/attendance-days.ts";
import { saveTimeEntry } from "../../src/features/timesheets/save-time-entry.ts";
import { submitWeek } from "../../src/features/timesheets/submit-week.ts";
import { saveTracker } from "../../src/features/timesheets/tracker/save-tracker.ts";
import { FOUNDER } from "./cast.ts";
import { decideRequest } from "./decide-request.ts";
import { act, localTime, personNamed, roll, type Demo, type DemoPerson } from "./demo.ts";

const MAIN_PROJECTS = { Milano: "ALP-01", Roma: "TEV-01", Torino: "MOL-01", Verona: "INT-01" };

/** By weekday. */
const SIDE_JOBS = new Map([
  [1, { code: "ALP-02", minutes: 120, billable: true, note: "Support calls" }],
  [4, { code: "INT-01", minutes: 90, billable: false, note: "Team meeting" }],
]);

/** Everyone else's last week is approved, as are all earlier ones. */
const LAST_WEEK = {
  waiting: ["Luca Ferrari", "Sara Colombo", "Davide Esposito", "Alice Giordano", "Marco Bianchi"],
  notSubmitted: ["Tommaso Riva", "Mei Lin Zhou", "Andrei Popescu", "Simone Martino"],
  rejected: "Niccolò Villa",
};

type Facts = Awaited<ReturnType<typeof loadFacts>>;
type Hours = Omit<TimeEntryInput, "id" | "editedFrom">;

export async function seedTimesheets(demo: Demo): Promise<void> {
  const founder = personNamed(demo, FOUNDER.name);
  const people = demo.people.filter(isEmployedAs);
  const facts = await act(demo, founder, demo.runtime.clock(), (context) => loadFacts(context, demo));

  await Promise.all(
    [...Map.groupBy(people, ({ city }) => city).values()].map(async (colleagues) => {
      for (const person of colleagues) {
        const pastDays = (facts.days.get(person.id) ?? []).filter(({ date }) => isFilledIn(demo, date));
        for (const [weekStart, days] of Map.groupBy(pastDays, ({ date }) => weekOf(date).start)) {
          const entries = days.flatMap((day) => hoursOf(person, day, facts));
          if (entries.length > 0) await seedWeek(demo, person, weekStart, entries);
        }
      }
    }),
  );
  await seedThisMorning(demo, facts);
  await act(demo, founder, demo.runtime.clock(), (context) =>
    saveTracker(context, {
      service: "kimai",
      address: "https://time.aurora.example",
      workspace: "",
      token: "sample",
      nightly: false,
    }),
  );
}

/** Of the current week only a past Monday is filled in, which leaves punches to fill the rest from. */
function isFilledIn({ period }: Demo, date: CalendarDate): boolean {
  return date < period.end && date <= weekOf(period.end).start;
}

async function loadFacts(context: MemberContext, { people, period }: Demo) {
  const { db } = context;
  const projects = await db.selectFrom("projects").select(["id", "code"]).execute();
  return {
    projectIds: new Map(projects.map(({ id, code }) => [code, id])),
    trips: await db.selectFrom("trips").selectAll().where("status", "=", "approved").execute(),
    days: await loadAttendanceDays(
      context,
      people.map(({ id }) => id),
      period,
    ),
  };
}

function hoursOf(person: DemoPerson, day: TimesheetDay, { projectIds, trips }: Facts): Hours[] {
  const { date } = day;
  const minutes = roundToQuarterHour(day.countedMinutes || minutesDue(day));
  const trip = trips.find(
    ({ memberId, startDate, endDate }) => memberId === person.id && startDate <= date && date <= endDate,
  );
  const projectId = trip?.projectId ?? projectIds.get(MAIN_PROJECTS[person.city]) ?? null;
  const main: Hours = { date, minutes, projectId, tripId: trip?.id ?? null, billable: true, kind: "work", note: "" };
  if (minutes === 0) return [];
  if (rolesWith("people.manage").includes(person.role))
    return [{ ...main, projectId: projectIds.get("INT-01") ?? null, billable: false }];

  const job = SIDE_JOBS.get(weekdayOf(date));
  if (trip) return split(main, { ...main, minutes: 120, kind: "travel" });
  if (!job || roll(3, person.name, date) === 0) return [main];
  const { code, ...side } = job;
  return split(main, { ...main, ...side, projectId: projectIds.get(code) ?? null });
}

function split(day: Hours, part: Hours): Hours[] {
  return day.minutes > part.minutes ? [{ ...day, minutes: day.minutes - part.minutes }, part] : [day];
}

function save(context: MemberContext, hours: Hours): Promise<void> {
  return saveTimeEntry(context, { ...hours, id: randomUUID(), editedFrom: null }, randomUUID());
}

async function seedWeek(demo: Demo, person: DemoPerson, weekStart: CalendarDate, entries: Hours[]): Promise<void> {
  const weeksAgo = daysBetween(weekStart, weekOf(demo.period.end).start) / 7;
  const isLastWeek = weeksAgo === 1;
  const staysDraft = weeksAgo === 0 || (isLastWeek && LAST_WEEK.notSubmitted.includes(person.name));

  const weekId = await act(demo, person, localTime(addDays(weekStart, 4), "18:20"), async (context) => {
    for (const hours of entries) await save(context, hours);
    return staysDraft ? null : submitWeek(context, weekStart);
  });
  if (weekId === null || (isLastWeek && LAST_WEEK.waiting.includes(person.name))) return;

  const rejection =
    isLastWeek && person.name === LAST_WEEK.rejected ? "Some of these hours belong to maintenance." : "";
  await decideRequest(demo, weekId, localTime(addDays(weekStart, 7), "09:30"), rejection);
}

/** The demo employee's week is begun on any day, a Monday too. */
async function seedThisMorning(demo: Demo, { projectIds }: Facts): Promise<void> {
  await act(demo, personNamed(demo, "Giulia Rossi"), demo.runtime.clock(), (context) =>
    save(context, {
      date: demo.period.end,
      minutes: 90,
      projectId: projectIds.get("ALP-01") ?? null,
      tripId: null,
      billable: true,
      kind: "work",
      note: "Conveyor layout review",
    }),
  );
}
