import { randomUUID } from "node:crypto";
import { somePunches } from "../../builders/attendance.ts";
import {
  anApprovedWeek,
  aSubmittedWeek,
  aTimeEntry,
  REMOVE_TIME_ENTRY,
  RETURN_WEEK,
  SAVE_TIME_ENTRY,
  SUBMIT_WEEK,
} from "../../builders/timesheets.ts";
import { anApprovedTrip } from "../../builders/trips.ts";
import { START } from "../../fixtures.ts";
import { ANY_EMPLOYEE, only, OWNER_MANAGER_AND_HR } from "../answers.ts";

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
    answers: only("hr"),
    document: RETURN_WEEK,
    arrange: async (company) => ({ id: await anApprovedWeek(company), reason: "Wrong project." }),
  },
};
