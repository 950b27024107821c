import { randomUUID } from "node:crypto";
import { aTimeEntry, SAVE_TIME_ENTRY, SUBMIT_WEEK } from "../../builders/timesheets.ts";
import { ANY_EMPLOYEE } from "../answers.ts";

export const operations = {
  timesheetWeek: { answers: ANY_EMPLOYEE, document: `{ timesheetWeek(weekStart: "2027-03-01") { status } }` },
  saveTimeEntry: {
    answers: ANY_EMPLOYEE,
    document: SAVE_TIME_ENTRY,
    variables: (_, caller) => ({
      write: caller.newWrite(),
      input: { id: randomUUID(), date: "2027-03-01", minutes: 60 },
    }),
  },
  submitWeek: {
    answers: ANY_EMPLOYEE,
    document: SUBMIT_WEEK,
    async variables(_, caller) {
      // Those who may not submit may not enter hours either.
      await aTimeEntry(caller).catch(() => {});
      return { weekStart: "2027-03-01" };
    },
  },
};
