import { groupBy } from "../group-by.ts";
import type { AttendanceFacts, PersonFacts } from "./attendance-days.ts";
import type { Punch } from "./punch.ts";

interface PackedPerson extends Omit<PersonFacts, "punches"> {
  /** In order of time and parted by commas, each as its kind, epoch milliseconds, offset and work date. */
  punches: string;
}

/**
 * Facts with each person's punches as one text. A company's month has tens of thousands, and as objects they take
 * longer to read from the database and to hand to a worker thread than to count.
 */
export interface PackedFacts extends Omit<AttendanceFacts, "people"> {
  people: PackedPerson[];
}

export function unpackFacts({ people, ...facts }: PackedFacts): AttendanceFacts {
  return { ...facts, people: people.map(unpackPerson) };
}

function unpackPerson(person: PackedPerson): PersonFacts {
  const punches = person.punches === "" ? [] : person.punches.split(",").map(unpackPunch);
  return { ...person, punches: groupBy(punches, ({ workDate }) => workDate) };
}

function unpackPunch(text: string): Punch {
  const [kind, at, offset, workDate = ""] = text.split(" ");
  return { kind: kind === "in" ? "in" : "out", at: new Date(Number(at)), offsetMinutes: Number(offset), workDate };
}
