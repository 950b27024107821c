import {
  aDraft,
  COPY_ROSTER,
  DISCARD_ROSTER_DRAFTS,
  DRAFT_ROSTER,
  PUBLISH_ROSTER,
  shownDrafts,
  WEEK,
} from "@hr/testing/roster";
import { ANY_EMPLOYEE, ANY_MANAGER_OR_HR, only } from "../answers.ts";

const ofWeek = { answers: ANY_MANAGER_OR_HR, arrange: () => ({ view: WEEK, from: "2027-03-01" }) };

const ofShownDrafts = {
  answers: ANY_MANAGER_OR_HR,
  arrange: ({ manager, employee }) => aDraft(manager, employee, WEEK.start, "free"),
  variables: (_, caller) => shownDrafts(caller).catch(() => ({ view: WEEK, revision: "" })),
};

export const operations = {
  roster: { ...ofWeek, document: "query ($view: RosterViewInput!) { roster(view: $view) { items { id } } }" },
  rosterCover: { ...ofWeek, document: "query ($view: RosterViewInput!) { rosterCover(view: $view) { date } }" },
  rosterDrafts: { ...ofWeek, document: "query ($view: RosterViewInput!) { rosterDrafts(view: $view) { count } }" },
  myShifts: { answers: ANY_EMPLOYEE, document: `{ myShifts(month: "2027-03") { date } }` },
  draftRoster: {
    answers: only("manager", "hr", "siteHr"),
    document: DRAFT_ROSTER,
    arrange: ({ employee }) => ({ changes: [{ memberId: employee.id, date: WEEK.start, entry: "free" }] }),
  },
  copyRoster: { ...ofWeek, document: COPY_ROSTER },
  discardRosterDrafts: { ...ofShownDrafts, document: DISCARD_ROSTER_DRAFTS },
  publishRoster: { ...ofShownDrafts, document: PUBLISH_ROSTER },
};
