// March 2027 at a manufacturer. The punches are worked out here from the shifts' times, without the rules under test.
import { hash, randomUUID } from "node:crypto";
import { addDays, datesOf, daysBetween } from "@hr/rules/calendar/dates";
import { aSchedule, aShift, EARLY, NIGHT, OFFICE } from "@hr/testing/schedules";
import { sql } from "kysely";
import { inOrganisation } from "../src/context/context.ts";
import { jsonb } from "../src/database/sql.ts";

const FIRST_MONDAY = "2027-03-01";
const DATES = datesOf({ start: FIRST_MONDAY, end: "2027-03-31" });
const EASTER_MONDAY = "2027-03-29";
const SUMMER_TIME_FROM = "2027-03-28";
const RUSH_SATURDAY = "2027-03-13";

const LATE = { name: "Late", times: "14:00-22:00" };
const ROTATION_HOURS = [
  [6, 14],
  [14, 22],
  [22, 30],
];
const OFFICE_HOURS = [9, 18];

function roll(limit: number, ...words: string[]) {
  return hash("sha1", words.join(), "buffer").readUInt32BE() % limit;
}

/** Adds the people and their punches. All report to the manager. Gives each day that was worked. */
export async function aPlantMonth(server, company, { workers, officeStaff }) {
  const { rotation, office } = await addSchedules(company.hr);
  const people = [
    ...Array.from({ length: workers }, (_, n) => aPerson(`Worker ${n}`, rotation, n % 3)),
    ...Array.from({ length: officeStaff }, (_, n) => aPerson(`Clerk ${n}`, office, null)),
  ];
  const days = people.flatMap((person) => DATES.flatMap((date) => workOn(person, date) ?? []));

  await inOrganisation(server.runtime, company.id, async ({ db }) => {
    await insertPeople(db, people, company);
    await insertPunches(db, days.flatMap(punchesOf));
  });
  return days;
}

async function addSchedules(hr) {
  const weekOf = async (shift) => [...Array(5).fill(await aShift(hr, shift)), "free", "rest"];
  const days = [...(await weekOf(EARLY)), ...(await weekOf(LATE)), ...(await weekOf(NIGHT))];
  return {
    rotation: await aSchedule(hr, { name: "Three shifts", days }),
    office: await aSchedule(hr, { name: "Office", days: await weekOf(OFFICE) }),
  };
}

function aPerson(name: string, scheduleId: string, crew: number | null) {
  return { id: randomUUID(), name, scheduleId, crew, cycleStart: addDays(FIRST_MONDAY, -7 * (crew ?? 0)) };
}

/** People badge up to 12 minutes outside their shift, or 4 inside it. On one day in twelve they stay on. */
function workOn({ id, name, crew }, date: string) {
  const dayNumber = daysBetween(FIRST_MONDAY, date);
  if (date === RUSH_SATURDAY && crew === 2) return { id, name, date, from: 480, to: 720, overtime: 240 };
  if (dayNumber % 7 > 4 || date === EASTER_MONDAY) return null;

  const [start, end] = crew === null ? OFFICE_HOURS : ROTATION_HOURS[(Math.floor(dayNumber / 7) + crew) % 3];
  const overtime = roll(12, name, date, "stays") === 0 ? 30 + roll(120, name, date, "for") : 0;
  const from = start * 60 + 4 - roll(17, name, date, "in");
  const to = end * 60 + (overtime || roll(17, name, date, "out") - 4);
  return { id, name, date, from, to, overtime };
}

function punchesOf({ id, date, from, to }) {
  const offset = date < SUMMER_TIME_FROM ? 60 : 120;
  const at = (minute: number) => new Date(Date.parse(date) + (minute - offset) * 60_000);
  return [
    { id, date, offset, kind: "in", at: at(from) },
    { id, date, offset, kind: "out", at: at(to) },
  ];
}

function insertPeople(db, people, { manager }) {
  return sql`
    with person as (
      select * from jsonb_to_recordset(${jsonb(people)}) as (id uuid, name text, "scheduleId" uuid, "cycleStart" date)
    ), hired as (
      insert into members (id, email, name, role, language, added_on, manager_id)
      select id, id || '@example.com', name, 'employee', 'en', ${FIRST_MONDAY}, ${manager.id} from person
    ), employed as (
      insert into employments (member_id, hire_date) select id, '2020-01-01' from person
    )
    insert into terms (member_id, valid_from, site_id, pattern, contract_id, schedule_id, cycle_start)
    select person.id, valid_from, site_id, pattern, contract_id, "scheduleId", "cycleStart"
    from person, terms where member_id = ${manager.id}
  `.execute(db);
}

function insertPunches(db, punches) {
  return sql`
    insert into punches (id, member_id, kind, at, offset_minutes, work_date, received_at, source)
    select gen_random_uuid(), id, kind, at, "offset", date, at, 'import'
    from jsonb_to_recordset(${jsonb(punches)}) as (id uuid, kind punch_kind, at timestamptz, "offset" integer, date date)
  `.execute(db);
}
