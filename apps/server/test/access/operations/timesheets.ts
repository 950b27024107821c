import { randomUUID } from "node:crypto";
import { somePunches } from "@hr/testing/attendance";
import { importOperation } from "@hr/testing/imports";
import { DISCARD_TIMER, START_TIMER, startTimer, STOP_TIMER } from "@hr/testing/timer";
import {
  anApprovedWeek,
  aSubmittedWeek,
  aTimeEntry,
  CONFIRM_NAMES,
  connectTracker,
  IMPORT_WEEK,
  MATCH_NAME,
  NAME_SUGGESTIONS,
  PULL_WEEK,
  REMIND,
  REMOVE_TIME_ENTRY,
  RETURN_WEEK,
  SAMPLE_TRACKER,
  SAVE_TIME_ENTRY,
  SAVE_TRACKER,
  SUBMIT_WEEK,
  TRACKER_PREVIEW,
  TRY_TRACKER,
} from "@hr/testing/timesheets";
import { anApprovedTrip } from "@hr/testing/trips";
import { START } from "../../fixtures.ts";
import { ANY_EMPLOYEE, ANY_HR, ANY_MANAGER_OR_HR, only, OWNER_MANAGER_AND_HR } from "../answers.ts";

/** Lets each caller prepare their own week. Those who may not use the operation cannot prepare either. */
function after(prepare, variables = {}) {
  return async (_, caller) => {
    await prepare(caller).catch(() => {});
    return variables;
  };
}

export const operations = {
  timesheetWeek: { answers: ANY_EMPLOYEE, document: `{ timesheetWeek(weekStart: "2027-03-01") { status } }` },
  timesheetHints: { answers: ANY_EMPLOYEE, document: `{ timesheetHints(weekStart: "2027-03-01") { days { date } } }` },
  timesheetReview: {
    answers: OWNER_MANAGER_AND_HR,
    document: "query ($id: Id!) { timesheetReview(id: $id) { memberName } }",
    arrange: async ({ employee }) => ({ id: await aSubmittedWeek(employee) }),
  },
  tripForHours: {
    answers: only("owner"),
    document: "query ($id: Id!) { tripForHours(id: $id) { destination } }",
    arrange: async (company) => ({ id: await anApprovedTrip(company) }),
  },
  saveTimeEntry: {
    answers: ANY_EMPLOYEE,
    document: SAVE_TIME_ENTRY,
    variables: (_, caller) => ({
      write: caller.newWrite(),
      input: { id: randomUUID(), date: "2027-03-01", minutes: 60 },
    }),
  },
  removeTimeEntry: {
    answers: ANY_EMPLOYEE,
    document: REMOVE_TIME_ENTRY,
    variables: (_, caller) => ({ write: caller.newWrite(), id: randomUUID(), date: "2027-03-01" }),
  },
  startTimer: {
    answers: ANY_EMPLOYEE,
    document: START_TIMER,
    variables: (_, caller) => ({ write: caller.newWrite(), input: { id: randomUUID(), startedAt: START } }),
  },
  stopTimer: {
    answers: only("owner"),
    document: STOP_TIMER,
    arrange: async ({ employee }) => ({ id: await startTimer(employee, START) }),
    variables: ({ id }, caller) => ({ write: caller.newWrite(), id, stoppedAt: START }),
  },
  discardTimer: {
    answers: only("owner"),
    document: DISCARD_TIMER,
    arrange: async ({ employee }) => ({ id: await startTimer(employee, START) }),
    variables: ({ id }, caller) => ({ write: caller.newWrite(), id }),
  },
  copyLastWeek: {
    answers: ANY_EMPLOYEE,
    document: `mutation { copyLastWeek(weekStart: "2027-03-08") }`,
    variables: after(aTimeEntry),
  },
  fillFromPunches: {
    answers: ANY_EMPLOYEE,
    document: `mutation { fillFromPunches(weekStart: "2027-03-01") }`,
    variables: after((caller) =>
      somePunches(caller, ["2027-03-01T06:00:00+01:00", "2027-03-01T08:00:00+01:00"], START),
    ),
  },
  submitWeek: {
    answers: ANY_EMPLOYEE,
    document: SUBMIT_WEEK,
    variables: after(aTimeEntry, { weekStart: "2027-03-01" }),
  },
  reopenWeek: { answers: ANY_EMPLOYEE, document: `mutation { reopenWeek(weekStart: "2027-03-01") }` },
  returnWeek: {
    answers: only("hr", "siteHr"),
    document: RETURN_WEEK,
    arrange: async (company) => ({ id: await anApprovedWeek(company), reason: "Wrong project." }),
  },
  teamWeeks: { answers: ANY_MANAGER_OR_HR, document: `{ teamWeeks(weekStart: "2027-03-01") { items { memberId } } }` },
  teamWeekCount: { answers: ANY_MANAGER_OR_HR, document: `{ teamWeekCount(weekStart: "2027-03-01") { people } }` },
  remindToSubmit: {
    answers: only("manager", "hr", "siteHr"),
    document: REMIND,
    arrange: ({ employee }) => ({ memberId: employee.id }),
  },
  timeTracker: { answers: ANY_HR, document: "{ timeTracker { service } }" },
  tryTracker: { answers: ANY_HR, document: TRY_TRACKER, variables: () => ({ input: SAMPLE_TRACKER }) },
  saveTracker: { answers: ANY_HR, document: SAVE_TRACKER, variables: () => ({ input: SAMPLE_TRACKER }) },
  disconnectTracker: { answers: ANY_HR, document: "mutation { disconnectTracker }" },
  pullTrackerWeek: { answers: ANY_EMPLOYEE, document: PULL_WEEK },
  trackerPreview: { answers: ANY_EMPLOYEE, document: TRACKER_PREVIEW },
  importTrackerWeek: {
    answers: ANY_EMPLOYEE,
    document: IMPORT_WEEK,
    arrange: ({ hr }, server) => ({ hr, server }),
    async variables({ hr, server }, caller) {
      // Only HR can connect a tracker, and the outsider is HR of their own company.
      const ownHr = await connectTracker(caller).then(
        () => caller,
        () => connectTracker(hr).then(() => hr),
      );
      await server.runJobs();
      return { pullId: (await ownHr.send(TRACKER_PREVIEW)).pull.id };
    },
  },
  trackerNames: { answers: ANY_HR, document: "{ trackerNames { items { targetId } } }" },
  trackerNameSuggestions: { answers: ANY_HR, document: NAME_SUGGESTIONS },
  confirmTrackerNames: {
    answers: only("hr"),
    document: CONFIRM_NAMES,
    arrange: ({ employee }) => ({ matches: [{ name: "Emma Employee", targetId: employee.id }] }),
  },
  matchTrackerName: {
    answers: only("hr"),
    document: MATCH_NAME,
    arrange: ({ employee }) => ({ kind: "person", name: "emma@home.example", targetId: employee.id }),
  },
  importHours: { answers: ANY_EMPLOYEE, ...importOperation("importHours", "Date,Hours\n2027-03-01,8") },
  removeImportedHours: { answers: ANY_EMPLOYEE, document: `mutation { removeImportedHours(weekStart: "2027-03-01") }` },
};
