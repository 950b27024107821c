import { randomUUID } from "node:crypto";

export const SAVE_TIME_ENTRY =
  "mutation ($write: WriteInput!, $input: TimeEntryInput!) { saveTimeEntry(write: $write, input: $input) }";
export const SUBMIT_WEEK = "mutation ($weekStart: Date!) { submitWeek(weekStart: $weekStart) }";

export async function aTimeEntry(user, entry = {}) {
  const input = { id: randomUUID(), date: "2027-03-01", minutes: 480, ...entry };
  return { ...input, revision: await user.send(SAVE_TIME_ENTRY, { write: user.newWrite(), input }) };
}

/** A week of eight hours. Gives its id. */
export async function aSubmittedWeek(user, weekStart = "2027-03-01") {
  await aTimeEntry(user, { date: weekStart });
  return user.send(SUBMIT_WEEK, { weekStart });
}
