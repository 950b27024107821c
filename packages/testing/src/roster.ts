import { aShift, EARLY, giveShift, NIGHT } from "./schedules.ts";

export const DRAFT_ROSTER = "mutation ($changes: [RosterChangeInput!]!) { draftRoster(changes: $changes) }";
export const COPY_ROSTER = "mutation ($view: RosterViewInput!, $from: Date!) { copyRoster(view: $view, from: $from) }";
export const PUBLISH_ROSTER =
  "mutation ($view: RosterViewInput!, $revision: String!) { publishRoster(view: $view, revision: $revision) }";
export const DISCARD_ROSTER_DRAFTS =
  "mutation ($view: RosterViewInput!, $revision: String!) { discardRosterDrafts(view: $view, revision: $revision) }";

export const WEEK = { start: "2027-03-08", end: "2027-03-14" };

/** A company with two shifts, whose employee works the early one from Monday to Friday. Gives the shifts' ids. */
export async function workShifts({ hr, employee }) {
  const { shiftId } = await giveShift(hr, employee, EARLY);
  return { early: shiftId, night: await aShift(hr, NIGHT) };
}

export function aDraft(planner, person, date: string, entry: string) {
  return planner.send(DRAFT_ROSTER, { changes: [{ memberId: person.id, date, entry }] });
}

export function draftsOf(planner, view = WEEK) {
  return planner.send("query ($view: RosterViewInput!) { rosterDrafts(view: $view) { count revision otherDate } }", {
    view,
  });
}

/** The arguments that publish or discard what the planner sees now. */
export async function shownDrafts(planner, view = WEEK) {
  return { view, revision: (await draftsOf(planner, view)).revision };
}

export async function publishDrafts(planner, view = WEEK) {
  return planner.send(PUBLISH_ROSTER, await shownDrafts(planner, view));
}

export async function aPublishedChange(planner, person, date: string, entry: string) {
  await aDraft(planner, person, date, entry);
  await publishDrafts(planner, { start: date, end: date });
}

/** What a person sees of their own day: the shift's name, or else the kind of day. */
export async function ownShiftOn(person, date: string) {
  const days = await person.send("query ($month: Month!) { myShifts(month: $month) { date kind shift { name } } }", {
    month: date.slice(0, 7),
  });
  const { shift, kind } = days.find((day) => day.date === date);
  return shift?.name ?? kind;
}
