import { randomUUID } from "node:crypto";
import { approve } from "./approvals.ts";

export const SAVE_TIME_ENTRY =
  "mutation ($write: WriteInput!, $input: TimeEntryInput!) { saveTimeEntry(write: $write, input: $input) }";
export const REMOVE_TIME_ENTRY = `mutation ($write: WriteInput!, $id: Id!, $date: Date!, $editedFrom: Id) {
  removeTimeEntry(write: $write, id: $id, date: $date, editedFrom: $editedFrom)
}`;
export const SUBMIT_WEEK = "mutation ($weekStart: Date!) { submitWeek(weekStart: $weekStart) }";
export const RETURN_WEEK = "mutation ($id: Id!, $reason: String!) { returnWeek(id: $id, reason: $reason) }";

export async function aTimeEntry(user, entry = {}) {
  const input = { id: randomUUID(), date: "2027-03-01", minutes: 480, ...entry };
  return { ...input, revision: await user.send(SAVE_TIME_ENTRY, { write: user.newWrite(), input }) };
}

/** A week of eight hours. Gives its id. */
export async function aSubmittedWeek(user, weekStart = "2027-03-01") {
  await aTimeEntry(user, { date: weekStart });
  return user.send(SUBMIT_WEEK, { weekStart });
}

export async function anApprovedWeek({ employee, manager }, weekStart = "2027-03-01") {
  const id = await aSubmittedWeek(employee, weekStart);
  await approve(manager, id);
  return id;
}

export function timesheetOf(user, weekStart = "2027-03-01") {
  return user.send(
    `query ($weekStart: Date!) {
      timesheetWeek(weekStart: $weekStart) {
        status
        returnReason
        entries { id revision date minutes projectName tripId billable note source }
      }
    }`,
    { weekStart },
  );
}
