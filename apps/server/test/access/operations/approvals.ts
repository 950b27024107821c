import { DECIDE, stepOf } from "../../builders/approvals.ts";
import { aSubmittedWeek } from "../../builders/timesheets.ts";
import { ANY_EMPLOYEE, only } from "../answers.ts";

export const operations = {
  inbox: { answers: ANY_EMPLOYEE, document: "{ inbox { items { stepId } } }" },
  decide: {
    answers: only("manager", "hr"),
    document: DECIDE,
    arrange: async ({ employee, manager }) => ({
      stepId: await stepOf(manager, await aSubmittedWeek(employee)),
      decision: "approved",
    }),
  },
};
