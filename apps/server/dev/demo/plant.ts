import { randomUUID } from "node:crypto";
import { FROM_THE_START } from "@hr/rules/calendar/dated";
import { addDays, datesOf, monthOf, weekOf, type CalendarDate } from "@hr/rules/calendar/dates";
import { offsetAt } from "@hr/rules/calendar/instants";
import { clockRangeOf, instantOf } from "@hr/rules/calendar/site-clock";
import { leaveInput } from "@hr/rules/leave/inputs";
import { expectedMinutes, plannedDay, type PlannedDay } from "@hr/rules/schedules/planned-day";
import { shiftInput } from "@hr/rules/schedules/shift";
import type { MemberContext } from "../../src/context/context.ts";
import { acceptInvitation } from "../../src/features/accounts/memberships.ts";
import { ensureAccount } from "../../src/features/accounts/sign-in-with-code.ts";
import type { NewPunch } from "../../src/features/attendance/punches.ts";
import { requestLeave } from "../../src/features/leave/request-leave.ts";
import { saveSite } from "../../src/features/organisation/save-site.ts";
import { invitePerson } from "../../src/features/people/invite-person.ts";
import { saveTerms } from "../../src/features/people/save-terms.ts";
import { draftRoster } from "../../src/features/schedules/roster/draft-roster.ts";
import { summariseDrafts } from "../../src/features/schedules/roster/drafts.ts";
import { publishRoster } from "../../src/features/schedules/roster/publish-roster.ts";
import { saveSchedule } from "../../src/features/schedules/save-schedule.ts";
import { saveShift } from "../../src/features/schedules/save-shift.ts";
import { calendarOf, loadWorkCalendars } from "../../src/features/schedules/work-calendars.ts";
import { DEMO_SIGN_INS, DEPARTMENTS, emailOf, FOUNDER, particularsOf, type CastMember } from "./cast.ts";
import { decideRequest } from "./decide-request.ts";
import { act, localTime, personNamed, roll, TIME_ZONE, type Demo, type DemoPerson } from "./demo.ts";

const CITY = "Verona";
const SHIFT_LEAD = "Giorgio Moretti";
const SWAPS_A_DAY = "Anna Zanetti";
const ON_LEAVE = "Marta Benedetti";
const RESTS_TOO_LITTLE = "Omar Diallo";

/** In the order of the rotation, a week on each. Each crew is listed with the shift that it works this week. */
const SHIFTS = [
  { name: "Early", colour: "amber", from: "06:00", to: "14:00", crew: [ON_LEAVE, "Dario Fabbri", "Ion Munteanu"] },
  { name: "Late", colour: "teal", from: "14:00", to: "22:00", crew: [SWAPS_A_DAY, "Enrico Pavan", "Harpreet Singh"] },
  {
    name: "Night",
    colour: "purple",
    from: "22:00",
    to: "06:00",
    crew: [RESTS_TOO_LITTLE, "Katia Longo", "Pietro Sartori"],
  },
];
const WORKERS = SHIFTS.flatMap(({ crew }) => crew);

interface WorkedDay extends PlannedDay {
  person: DemoPerson;
  extraMinutes: number;
}

/** A site with three shifts, nine workers who rotate through them, and their manager. */
export async function seedPlant(demo: Demo): Promise<void> {
  const hr = personNamed(demo, FOUNDER.name);
  await act(demo, hr, localTime(demo.period.start, "06:00"), (context) => setUpPlant(context, demo));
  for (const name of [SHIFT_LEAD, ...WORKERS]) {
    const accountId = await ensureAccount(demo.runtime, emailOf(name));
    await acceptInvitation(demo.runtime.database.owner, accountId, personNamed(demo, name).id);
  }
  await bookLeave(demo);
  await planThisWeek(demo);
  await act(demo, hr, demo.runtime.clock(), (context) => recordWork(context, demo));
}

/** Monday is 0. */
function dayOfThisWeek({ period }: Demo, weekday: number): CalendarDate {
  return addDays(weekOf(period.end).start, weekday);
}

async function setUpPlant(context: MemberContext, demo: Demo): Promise<void> {
  const siteId = await saveSite(context, { name: CITY, city: CITY, country: "IT", timeZone: TIME_ZONE, active: true });
  const scheduleId = await saveRotation(context);
  const terms = { validFrom: FROM_THE_START, siteId, keepsTimesheet: false };

  async function hire(name: string, role: CastMember["role"], manager: string): Promise<string> {
    const email = emailOf(name);
    const member: CastMember = { name, role, manager, city: CITY, department: DEPARTMENTS[CITY] };
    const id = await invitePerson(context, {
      ...particularsOf(member),
      email,
      role,
      siteId,
      language: Object.values(DEMO_SIGN_INS).includes(email) ? "en" : "it",
      managerId: personNamed(demo, manager).id,
      payrollNumber: String(100 + demo.people.length).padStart(5, "0"),
      hireDate: "2023-03-01",
    });
    demo.people.push({ ...member, id });
    return id;
  }

  await saveTerms(context, {
    ...terms,
    memberId: await hire(SHIFT_LEAD, "manager", FOUNDER.name),
    exemptFromClocking: true,
  });
  for (const [week, { crew }] of SHIFTS.entries()) {
    const cycleStart = dayOfThisWeek(demo, -7 * week);
    for (const name of crew) {
      const memberId = await hire(name, "employee", SHIFT_LEAD);
      await saveTerms(context, { ...terms, memberId, scheduleId, cycleStart, exemptFromClocking: false });
    }
  }
}

async function saveRotation(context: MemberContext): Promise<string> {
  const always = { active: true, validFrom: FROM_THE_START };
  const days = [];
  for (const { name, colour, from, to } of SHIFTS) {
    const hours = { intervals: [clockRangeOf(from, to)], clocksPerDay: 2 };
    const id = await saveShift(context, shiftInput.parse({ ...always, name, label: name[0], colour, hours }));
    days.push(id, id, id, id, id, "free", "rest");
  }
  return saveSchedule(context, {
    ...always,
    name: "Three shifts",
    isDefault: false,
    cycle: { days, worksHolidays: false },
  });
}

function leaveDates(demo: Demo): CalendarDate[] {
  return datesOf({ start: dayOfThisWeek(demo, 3), end: dayOfThisWeek(demo, 8) });
}

async function bookLeave(demo: Demo): Promise<void> {
  const dates = leaveDates(demo);
  const askedAt = localTime(dayOfThisWeek(demo, -10), "15:00");
  const id = await act(demo, personNamed(demo, ON_LEAVE), askedAt, async (context) => {
    const ferie = await context.db
      .selectFrom("absenceCategories")
      .select("id")
      .orderBy("position")
      .executeTakeFirstOrThrow();
    return requestLeave(context, leaveInput.parse({ categoryId: ferie.id, start: dates[0], end: dates.at(-1) }));
  });
  await decideRequest(demo, id, askedAt);
}

/** One worker's Tuesday has moved to Saturday. Another's Sunday is still a draft, and ends eight hours before an early shift. */
function planThisWeek(demo: Demo): Promise<void> {
  const view = { ...weekOf(demo.period.end), search: "" };
  const dayOf = (name: string, weekday: number): { memberId: string; date: CalendarDate } => ({
    memberId: personNamed(demo, name).id,
    date: dayOfThisWeek(demo, weekday),
  });

  return act(demo, personNamed(demo, SHIFT_LEAD), localTime(dayOfThisWeek(demo, -3), "11:00"), async (context) => {
    const late = await context.db
      .selectFrom("shifts")
      .select("id")
      .where("name", "=", "Late")
      .executeTakeFirstOrThrow();
    await draftRoster(context, [
      { ...dayOf(SWAPS_A_DAY, 1), entry: "free" },
      { ...dayOf(SWAPS_A_DAY, 5), entry: late.id },
    ]);
    await publishRoster(context, view, (await summariseDrafts(context, view)).revision);
    await draftRoster(context, [{ ...dayOf(RESTS_TOO_LITTLE, 6), entry: late.id }]);
  });
}

/** Written straight to the tables: a tap at a time, these hundreds of punches would slow the first start. */
async function recordWork(context: MemberContext, demo: Demo): Promise<void> {
  const { db, now } = context;
  const days = await loadWorkedDays(context, demo);
  await db
    .insertInto("punches")
    .values(days.flatMap(punchesOf).filter(({ at }) => at <= now))
    .execute();

  // Last month's extra time is paid. This month's waits for the manager.
  const decisions = days
    .filter(({ date, extraMinutes }) => extraMinutes > 0 && monthOf(date) === monthOf(demo.period.start))
    .map(({ person, date, extraMinutes }) => ({
      memberId: person.id,
      date,
      paidMinutes: extraMinutes,
      bankedMinutes: 0,
      refusedMinutes: 0,
      decidedBy: personNamed(demo, SHIFT_LEAD).id,
      decidedAt: localTime(addDays(date, 1), "10:00"),
    }));
  if (decisions.length > 0) await db.insertInto("extraTimeDecisions").values(decisions).execute();
}

async function loadWorkedDays({ db }: MemberContext, demo: Demo): Promise<WorkedDay[]> {
  const workers = WORKERS.map((name) => personNamed(demo, name));
  const calendars = await loadWorkCalendars(
    db,
    workers.map(({ id }) => id),
    demo.period,
  );
  // Whoever tries the demo gets to make today's punches.
  const unpunched = new Map([
    [ON_LEAVE, leaveDates(demo)],
    [SWAPS_A_DAY, [demo.period.end]],
  ]);

  return workers.flatMap((person) =>
    datesOf(demo.period)
      .filter((date) => !unpunched.get(person.name)?.includes(date))
      .map((date) => plannedDay(calendarOf(calendars, person.id), date))
      .filter((day) => expectedMinutes(day) > 0)
      .map((day) => ({ ...day, person, extraMinutes: extraMinutesOf(person, day.date) })),
  );
}

function extraMinutesOf({ name }: DemoPerson, date: CalendarDate): number {
  return roll(12, name, date, "stays on") === 0 ? 60 + 30 * roll(3, name, date, "for how long") : 0;
}

/** Workers badge a few minutes before and after their shift, which counts nothing. */
function punchesOf({ person, date, zone, intervals, extraMinutes }: WorkedDay): NewPunch[] {
  function punch(kind: NewPunch["kind"], minute: number): NewPunch {
    const at = instantOf(minute);
    const time = { at, offsetMinutes: offsetAt(zone, at), receivedAt: at, deviceAt: null };
    return { ...time, id: randomUUID(), memberId: person.id, kind, workDate: date, source: "kiosk" };
  }

  return intervals.flatMap(({ start, end }) => [
    punch("in", start - roll(13, person.name, date, "in")),
    punch("out", end + (extraMinutes || roll(10, person.name, date, "out"))),
  ]);
}
