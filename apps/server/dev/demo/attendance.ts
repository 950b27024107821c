import { randomUUID } from "node:crypto";
import type { AttendanceDay } from "@hr/rules/attendance/attendance-day";
import { monthOf, weekdayOf, type CalendarDate } from "@hr/rules/calendar/dates";
import { addMinutes } from "@hr/rules/calendar/instants";
import { isEmployedAs } from "@hr/rules/people/role-choice";
import type { MemberContext } from "../../src/context/context.ts";
import { loadAttendanceDays } from "../../src/features/attendance/attendance-days.ts";
import { recordPunch } from "../../src/features/attendance/record-punch.ts";
import { requestCorrection } from "../../src/features/attendance/request-correction.ts";
import { declareSmartWorking } from "../../src/features/attendance/smart-working/declare-day.ts";
import { saveAllowance } from "../../src/features/attendance/smart-working/save-allowance.ts";
import { DEMO_SIGN_INS, emailOf, FOUNDER } from "./cast.ts";
import { decideRequest } from "./decide-request.ts";
import { act, forEachPerson, localTime, personNamed, roll, type Demo, type DemoPerson } from "./demo.ts";

const HALF_DAY = 240;
const SATURDAY = 5;
const MOSTLY_REMOTE = "Mei Lin Zhou";
const DECLARES_LATE = "Amina El Idrissi";
const WORKS_SOME_SATURDAYS = "Luca Ferrari";

interface UnrecordedOut {
  /** 1 is the person's last working day before today. */
  workingDaysAgo: number;
  sequel: "nothing" | "asked" | "approved" | "rejected" | "wrongClock";
}

const UNRECORDED_OUTS: Record<string, UnrecordedOut[] | undefined> = {
  "Giulia Rossi": [
    { workingDaysAgo: 9, sequel: "approved" },
    { workingDaysAgo: 2, sequel: "nothing" },
  ],
  "Marco Bianchi": [{ workingDaysAgo: 1, sequel: "wrongClock" }],
  "Sara Colombo": [{ workingDaysAgo: 2, sequel: "asked" }],
  "Tommaso Riva": [{ workingDaysAgo: 3, sequel: "asked" }],
  "Niccolò Villa": [{ workingDaysAgo: 7, sequel: "nothing" }],
  "Davide Esposito": [{ workingDaysAgo: 8, sequel: "rejected" }],
  "Alice Giordano": [{ workingDaysAgo: 5, sequel: "approved" }],
};

export async function seedAttendance(demo: Demo): Promise<void> {
  const { period } = demo;
  const people = demo.people.filter(isEmployedAs);
  const days = await act(demo, personNamed(demo, FOUNDER.name), localTime(period.start, "07:00"), async (context) => {
    const memberId = personNamed(demo, MOSTLY_REMOTE).id;
    await saveAllowance(context, { memberId, fromMonth: monthOf(period.start), days: 15 });
    const memberIds = people.map(({ id }) => id);
    return loadAttendanceDays(context, memberIds, period);
  });
  await forEachPerson(people, (person) => seedPerson(demo, person, days.get(person.id) ?? []));
}

async function seedPerson(demo: Demo, person: DemoPerson, days: AttendanceDay[]): Promise<void> {
  const workingDays = days.filter((day) => minutesToWork(person, day) > 0);
  const pastDays = workingDays.filter(({ date }) => date < demo.period.end);
  const unrecorded = new Map(
    UNRECORDED_OUTS[person.name]?.map(({ workingDaysAgo, sequel }) => [pastDays.at(-workingDaysAgo), sequel]),
  );
  // Whoever tries the demo gets to make today's punches.
  const isSignIn = Object.values(DEMO_SIGN_INS).includes(emailOf(person.name));

  await act(demo, person, demo.runtime.clock(), async (context) => {
    for (const day of isSignIn ? pastDays : workingDays) {
      const times = punchTimesOf(person, day);
      await workDay(context, day.date, unrecorded.has(day) ? times.slice(0, -1) : times);
    }
    const undeclared = person.name === DECLARES_LATE && pastDays.findLast(({ date }) => !isRemote(person.name, date));
    if (undeclared) await declareSmartWorking(context, { date: undeclared.date, declared: true });
  });
  for (const [day, sequel] of unrecorded) {
    if (!day || sequel === "nothing") continue;
    await (sequel === "wrongClock" ? clockOutOnSlowPhone(demo, person, day) : askForOut(demo, person, day, sequel));
  }
}

function minutesToWork({ name }: DemoPerson, day: AttendanceDay): number {
  const isExtraSaturday = name === WORKS_SOME_SATURDAYS && weekdayOf(day.date) === SATURDAY && roll(2, day.date) === 0;
  if (day.trip || day.holiday || day.completeness === "exempt") return 0;
  return isExtraSaturday && day.leave.length === 0 ? HALF_DAY : day.dueMinutes;
}

function punchTimesOf(person: DemoPerson, day: AttendanceDay): Date[] {
  const dice = (limit: number, what: string): number => roll(limit, person.name, day.date, what);
  const extra = dice(9, "stays late") === 0 ? 40 + dice(70, "overtime") : dice(12, "lingers");
  const minutes = minutesToWork(person, day) + extra;
  const start = addMinutes(localTime(day.date, "08:15"), roll(40, person.name) + dice(20, "traffic"));
  if (minutesToWork(person, day) <= HALF_DAY) return [start, addMinutes(start, minutes)];

  const morning = HALF_DAY - 10 + dice(25, "hunger");
  const lunch = 45 + dice(25, "lunch");
  return [0, morning, morning + lunch, minutes + lunch].map((elapsed) => addMinutes(start, elapsed));
}

function isRemote(name: string, date: CalendarDate): boolean {
  if (name === MOSTLY_REMOTE) return weekdayOf(date) < 3;
  const isUsualDay = weekdayOf(date) === roll(5, name, "remote");
  return isUsualDay && roll(4, name, date, "comes in anyway") > 0;
}

async function workDay(context: MemberContext, date: CalendarDate, times: Date[]): Promise<void> {
  const { name } = context.member;
  const remote = isRemote(name, date);
  if (remote) await declareSmartWorking({ ...context, now: localTime(date, "07:00") }, { date, declared: true });

  for (const [index, at] of times.entries()) {
    const hasNoSignal = index === 0 && !remote && roll(30, name, date, "signal") === 0;
    const sentAt = hasNoSignal ? addMinutes(at, 35) : at;
    if (sentAt > context.now) return;
    const kind = index % 2 === 0 ? "in" : "out";
    await recordPunch(
      { ...context, now: sentAt },
      { id: randomUUID(), kind, at, sentAt, source: remote ? "web" : "mobile" },
    );
  }
}

function clockOutOnSlowPhone(demo: Demo, person: DemoPerson, { date }: AttendanceDay): Promise<void> {
  const now = localTime(date, "18:05");
  const at = addMinutes(now, -25);
  return act(demo, person, now, (context) =>
    recordPunch(context, { id: randomUUID(), kind: "out", at, sentAt: at, source: "mobile" }),
  );
}

async function askForOut(
  demo: Demo,
  person: DemoPerson,
  { date }: AttendanceDay,
  sequel: UnrecordedOut["sequel"],
): Promise<void> {
  const askedAt = localTime(date, "21:30");
  const id = await act(demo, person, askedAt, (context) =>
    requestCorrection(context, {
      date,
      punches: [{ kind: "out", time: sequel === "rejected" ? "21:00" : "18:00" }],
      replacesIds: [],
      reason: "I left in a hurry and forgot to clock out.",
    }),
  );
  if (sequel === "asked") return;
  await decideRequest(
    demo,
    id,
    addMinutes(askedAt, 12 * 60),
    sequel === "rejected" ? "The office closed at 19:00 that day." : "",
  );
}
