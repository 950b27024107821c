import { DECIDE_EXTRA_TIME, EXPLAIN_EXTRA_TIME, EXTRA_TIME_DAY } from "@hr/testing/extra-time";
import { aWorkDay } from "../../payroll-month.ts";
import { ANY_EMPLOYEE, only, OWNER_MANAGER_AND_HR } from "../answers.ts";

async function aLongDay({ employee }, server) {
  await aWorkDay(server, employee, "2027-03-02", ["09:00", "20:00"]);
  return { memberId: employee.id, date: "2027-03-02" };
}

export const operations = {
  extraTimeDay: { answers: OWNER_MANAGER_AND_HR, document: EXTRA_TIME_DAY, arrange: aLongDay },
  extraTimeMonth: {
    answers: OWNER_MANAGER_AND_HR,
    document: `query ($memberId: Id!) { extraTimeMonth(memberId: $memberId, month: "2027-03") { memberId } }`,
    arrange: aLongDay,
  },
  extraTimeWeek: {
    answers: ANY_EMPLOYEE,
    document: `{ extraTimeWeek(weekStart: "2027-03-01", everyone: true) { items { days { memberId } } } }`,
    arrange: aLongDay,
  },
  extraTimeInbox: { answers: ANY_EMPLOYEE, document: "{ extraTimeInbox { weekStart } }" },
  extraTimeCount: { answers: ANY_EMPLOYEE, document: "{ extraTimeCount }" },
  decideExtraTime: {
    answers: only("manager", "hr", "siteHr"),
    document: DECIDE_EXTRA_TIME,
    arrange: async (company, server) => ({ decisions: [{ ...(await aLongDay(company, server)), paidMinutes: 120 }] }),
  },
  explainExtraTime: {
    answers: ANY_EMPLOYEE,
    document: EXPLAIN_EXTRA_TIME,
    arrange: () => ({ date: "2027-03-02", reason: "Stocktaking" }),
  },
};
