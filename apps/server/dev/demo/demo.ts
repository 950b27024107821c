import { hash } from "node:crypto";
import type { CalendarDate, Period } from "@hr/rules/calendar/dates";
import { addMinutes } from "@hr/rules/calendar/instants";
import { offsetInZone } from "@hr/rules/calendar/zones";
import pLimit from "p-limit";
import { onBehalfOf, type MemberContext } from "../../src/context/context.ts";
import type { Runtime } from "../../src/services.ts";
import type { CastMember } from "./cast.ts";

export const TIME_ZONE = "Europe/Rome";

export interface DemoPerson extends CastMember {
  id: string;
}

export interface Demo {
  runtime: Runtime;
  orgId: string;
  /** From the first day of last month to today. */
  period: Period;
  people: DemoPerson[];
}

export function personNamed({ people }: Demo, name: string): DemoPerson {
  const person = people.find((candidate) => candidate.name === name);
  if (!person) throw new Error(`${name} is not in the demo company.`);
  return person;
}

/** Runs real actions in one transaction, as that person and at that time, but never in the future. */
export function act<Result>(
  demo: Demo,
  person: DemoPerson,
  at: Date,
  work: (context: MemberContext) => Promise<Result>,
): Promise<Result> {
  const now = demo.runtime.clock();
  const clock = (): Date => (at < now ? at : now);
  return onBehalfOf({ ...demo.runtime, clock }, { orgId: demo.orgId, memberId: person.id }, work);
}

/** A time of day in Italy, given as `HH:MM`. */
export function localTime(date: CalendarDate, time: string): Date {
  const asUtc = new Date(`${date}T${time}Z`);
  return addMinutes(asUtc, -offsetInZone(asUtc, TIME_ZONE));
}

/** A whole number below the limit that looks random, and is always the same for the same words. */
export function roll(limit: number, ...words: string[]): number {
  return hash("sha1", words.join(), "buffer").readUInt32BE() % limit;
}

const PEOPLE_AT_ONCE = 4;

/** A few at a time, so that on a slow machine nobody waits too long for a database connection. */
export async function forEachPerson<Person>(
  people: Person[],
  seed: (person: Person) => Promise<unknown>,
): Promise<void> {
  const limit = pLimit(PEOPLE_AT_ONCE);
  await Promise.all(people.map((person) => limit(() => seed(person))));
}
