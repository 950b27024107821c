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
        entries { id revision date minutes projectName taskName tripId billable note source }
      }
    }`,
    { weekStart },
  );
}

export const SAVE_TRACKER = "mutation ($input: TrackerInput!) { saveTracker(input: $input) }";
export const TRY_TRACKER = "mutation ($input: TrackerInput!) { tryTracker(input: $input) { entries people } }";
export const PULL_WEEK = `mutation { pullTrackerWeek(weekStart: "2027-03-01") }`;
export const TRACKER_PREVIEW = `{ trackerPreview(weekStart: "2027-03-01") {
  pull { id state refusal } lines { date projectName minutes } problems
} }`;
export const IMPORT_WEEK = `mutation ($pullId: Id!) { importTrackerWeek(weekStart: "2027-03-01", pullId: $pullId) }`;
export const MATCH_NAME = `mutation ($kind: TrackerNameKind!, $name: String!, $targetId: Id, $ignored: Boolean! = false) {
  matchTrackerName(kind: $kind, name: $name, targetId: $targetId, ignored: $ignored)
}`;
export const NAME_SUGGESTIONS = "{ trackerNameSuggestions { name targetId } }";
export const CONFIRM_NAMES =
  "mutation ($matches: [TrackerNameMatchInput!]!) { confirmTrackerNames(matches: $matches) }";
export const REMIND = `mutation ($memberId: Id) { remindToSubmit(weekStart: "2027-03-01", memberId: $memberId) }`;

/** At this address the sample tracker answers. */
export const SAMPLE_TRACKER = { service: "kimai", address: "https://time.example", token: "good-token" };

export function connectTracker(hr, tracker = {}) {
  return hr.send(SAVE_TRACKER, { input: { ...SAMPLE_TRACKER, ...tracker } });
}

/** Hours under each person's own name are then theirs. */
export function confirmNamesOf(hr, ...people) {
  return hr.send(CONFIRM_NAMES, { matches: people.map(({ id, name }) => ({ name, targetId: id })) });
}
