import { absenceCategoryId } from "@hr/testing/leave";
import {
  ACCEPT_DAYS,
  CHANGE_SHIFT,
  CORRECT_DAYS,
  correctedDay,
  PAY_EXTRA_TIME,
  RECORD_LEAVE,
  seenDays,
  UNDO_BATCH,
} from "@hr/testing/month-grid";
import { aWorkDay } from "../../payroll-month.ts";
import { ANY_MANAGER_OR_HR, only, OWNER_MANAGER_AND_HR } from "../answers.ts";

const OUR_HR = only("hr", "siteHr");
const OUR_SUPERVISORS = only("manager", "hr", "siteHr");
const MARCH = `view: { month: "2027-03" }`;

async function aLongDay({ employee }, server) {
  await aWorkDay(server, employee, "2027-03-02", ["09:00", "20:00"]);
  return { days: await seenDays(employee, "2027-03-02"), entry: "free" };
}

async function aMissingOut({ employee }, server) {
  await aWorkDay(server, employee, "2027-03-02", ["09:00"]);
  return { days: await seenDays(employee, "2027-03-02") };
}

async function aDayWithoutPunches({ employee }) {
  return { days: await seenDays(employee, "2027-03-01"), categoryId: await absenceCategoryId(employee) };
}

const aCorrection = async ({ employee }) => ({ days: [await correctedDay(employee, "2027-02-26")] });

async function aBatch(company) {
  return { id: await company.hr.send(CORRECT_DAYS, await aCorrection(company)), memberId: company.employee.id };
}

export const operations = {
  monthGrid: { answers: ANY_MANAGER_OR_HR, document: `{ monthGrid(${MARCH}) { count } }` },
  monthProblems: {
    answers: ANY_MANAGER_OR_HR,
    document: `{ monthProblems(${MARCH}) { count } }`,
    arrange: aMissingOut,
  },
  gridDays: {
    answers: OWNER_MANAGER_AND_HR,
    document: `query ($memberId: Id!) { gridDays(memberId: $memberId, month: "2027-03") { date } }`,
    arrange: ({ employee }) => ({ memberId: employee.id }),
  },
  dayBatches: {
    answers: ANY_MANAGER_OR_HR,
    document: `{ dayBatches(month: "2027-02") { nextOffset } }`,
    arrange: aBatch,
  },
  dayChanges: {
    answers: OWNER_MANAGER_AND_HR,
    document: `query ($memberId: Id!) { dayChanges(memberId: $memberId, date: "2027-02-26") { id } }`,
    arrange: aBatch,
  },
  correctDays: { answers: OUR_HR, document: CORRECT_DAYS, arrange: aCorrection },
  recordLeaveOnDays: { answers: OUR_HR, document: RECORD_LEAVE, arrange: aDayWithoutPunches },
  acceptDays: { answers: OUR_HR, document: ACCEPT_DAYS, arrange: aMissingOut },
  changeShiftOnDays: { answers: OUR_SUPERVISORS, document: CHANGE_SHIFT, arrange: aLongDay },
  decideExtraTimeOnDays: { answers: OUR_SUPERVISORS, document: PAY_EXTRA_TIME, arrange: aLongDay },
  undoDayBatch: { answers: only("hr"), document: UNDO_BATCH, arrange: aBatch },
};
