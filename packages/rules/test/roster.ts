import { aCalendar, EARLY, NIGHT, timed } from "./working-time.ts";

export const WEEK = { start: "2027-02-01", end: "2027-02-07" };

const HOURS = { night: NIGHT, shift: EARLY, late: timed("14:00-22:00") };
const SHIFTS = new Map(
  Object.entries(HOURS).map(([id, hours]) => [id, { id, name: id, versions: [{ ...hours, validFrom: "1900-01-01" }] }]),
);

/** Works the early `shift` from Monday to Friday. `published` and `drafts` give dates a `late`, a `night` or another entry. */
export function aWorker({ published = {}, drafts = {}, leave = [], trips = [], ...calendar } = {}) {
  return {
    calendar: aCalendar({ shift: EARLY, shifts: SHIFTS, roster: new Map(Object.entries(published)), ...calendar }),
    drafts: Object.entries(drafts).map(([date, entry]) => ({ date, entry })),
    leave: leave.map((span) => ({ approved: true, ...span })),
    trips,
  };
}
