import { datesOf, type CalendarDate } from "@hr/rules/calendar/dates";
import { MINUTE_MS } from "@hr/rules/calendar/instants";
import { expectedMinutes, plannedDay } from "@hr/rules/schedules/planned-day";
import { ZKTECO } from "@hr/rules/terminals/punch-layout";
import type { MemberContext } from "../../src/context/context.ts";
import { invitePerson } from "../../src/features/people/invite-person.ts";
import { loadWorkCalendar } from "../../src/features/schedules/work-calendars.ts";
import { loadCodeHolders } from "../../src/features/terminals/files/code-holders.ts";
import { importBatch } from "../../src/features/terminals/files/import-file.ts";
import type { CodePunches } from "../../src/features/terminals/files/read-punch-file.ts";
import { switchOn } from "./areas.ts";
import { FOUNDER } from "./cast.ts";
import { act, localTime, personNamed, roll, type Demo } from "./demo.ts";

const MANAGER = "Giorgio Moretti";
const UNKNOWN_BADGE = "7099";

const WORKERS = [
  { givenName: "Nadia", surname: "Bellini", payrollNumber: "00701", badgeNumber: "7001" },
  { givenName: "Samir", surname: "Haddad", payrollNumber: "00702", badgeNumber: "7002" },
];

/** Two warehouse workers at the plant who have no e-mail address, and the file of the terminal at which they clock. */
export async function seedPunchFiles(demo: Demo): Promise<void> {
  const hr = personNamed(demo, FOUNDER.name);
  const dates = await act(demo, hr, localTime(demo.period.start, "06:00"), (context) => hireWorkers(context, demo));
  await act(demo, hr, demo.runtime.clock(), (context) => importFile(context, dates));
}

/** Gives their working days until yesterday. */
async function hireWorkers(context: MemberContext, demo: Demo): Promise<CalendarDate[]> {
  const { db } = context;
  await switchOn(context, "terminals");

  const site = await db.selectFrom("sites").select("id").where("name", "=", "Verona").executeTakeFirstOrThrow();
  const job = {
    siteId: site.id,
    managerId: personNamed(demo, MANAGER).id,
    department: "Warehouse",
    hireDate: "2024-05-02",
  };
  let id = "";
  for (const worker of WORKERS)
    id = await invitePerson(context, { ...worker, ...job, email: "", role: "employee", language: "it" });

  const calendar = await loadWorkCalendar(db, id, demo.period);
  return datesOf(demo.period).filter(
    (date) => date < demo.period.end && expectedMinutes(plannedDay(calendar, date)) > 0,
  );
}

/** Without the job, since the punches must be there before last month is closed. */
async function importFile(context: MemberContext, dates: CalendarDate[]): Promise<void> {
  const { db, member, now } = context;
  const { id } = await db
    .insertInto("punchImports")
    .values({ fileName: "1_attlog.dat", layoutId: ZKTECO.id, startedBy: member.id, startedAt: now, status: "imported" })
    .returning("id")
    .executeTakeFirstOrThrow();

  const badges = [
    ...WORKERS.map(({ badgeNumber }) => punchesOf(badgeNumber, dates)),
    punchesOf(UNKNOWN_BADGE, dates.slice(-1)),
  ];
  await importBatch(
    context,
    { importId: id, importedAt: now, codeKind: "badge", findHolder: await loadCodeHolders(db) },
    badges,
  );
}

/** Now and then a worker taps twice in the morning, or presses In on the way home. */
function punchesOf(code: string, dates: CalendarDate[]): CodePunches {
  const times: CodePunches["times"] = { in: [], out: [], unknown: [] };
  for (const date of dates) {
    const around = (time: string): number => Date.parse(`${date}T${time}Z`) + roll(10, code, date) * MINUTE_MS;
    times.in.push(around("07:55"), around("12:55"));
    times.out.push(around("11:55"));
    times[roll(8, code, date, "wrong key") === 0 ? "in" : "out"].push(around("16:55"));
    if (roll(6, code, date, "taps twice") === 0) times.in.push(around("07:55:04"));
  }
  return { code, count: times.in.length + times.out.length, times };
}
