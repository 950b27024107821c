import { importOperation } from "@hr/testing/imports";
import {
  absenceCategoryId,
  ADJUST_BALANCE,
  aLeaveRequest,
  anApprovedLeave,
  aShutdown,
  aSickNote,
  BOOK_SHUTDOWN,
  CANCEL_LEAVE,
  CANCEL_SHUTDOWN,
  CORRECT_CERTIFICATE,
  ferieAccountOf,
  INCLUDE_IN_SHUTDOWN,
  leaveOf,
  REQUEST_LEAVE,
  SET_ALLOWANCE,
  SHORTEN_LEAVE,
  shutdownOf,
} from "@hr/testing/leave";
import {
  ANY_EMPLOYEE,
  ANY_HR,
  ANY_HR_OR_SITE_HR,
  ANY_MANAGER_OR_HR,
  only,
  OUR_EMPLOYEES,
  OWNER_MANAGER_AND_HR,
} from "../answers.ts";

const theOwner = ({ employee }) => ({ id: employee.id });
const aCategory = async ({ hr }) => ({ id: await absenceCategoryId(hr) });
const aRequest = async ({ employee }) => ({ id: await aLeaveRequest(employee) });

/** An input about the owner's ferie. */
function inputWith(fields) {
  return async ({ employee }) => ({ input: { ...(await ferieAccountOf(employee)), ...fields } });
}

async function aBookedShutdown(company) {
  await aShutdown(company);
  const [{ shutdownId }] = await leaveOf(company.employee);
  return { id: shutdownId };
}

const aDayOff = inputWith({ start: "2027-03-08", end: "2027-03-08" });

export const operations = {
  absenceCategories: { answers: ANY_EMPLOYEE, document: "{ absenceCategories { id } }" },
  absenceCategory: {
    answers: OUR_EMPLOYEES,
    document: "query ($id: Id!) { absenceCategory(id: $id) { name } }",
    arrange: aCategory,
  },
  saveAbsenceCategory: {
    answers: only("hr"),
    document: `mutation ($id: Id!) { saveAbsenceCategory(input: { id: $id, name: "Renamed", policy: { allowance: 20 } }) }`,
    arrange: aCategory,
  },
  requestLeave: { answers: only("owner", "hr", "siteHr"), document: REQUEST_LEAVE, arrange: aDayOff },
  leavePreview: {
    answers: only("owner", "hr", "siteHr"),
    document: "query ($input: LeaveInput!) { leavePreview(input: $input) { counted } }",
    arrange: aDayOff,
  },
  cancelLeave: { answers: only("owner", "hr", "siteHr"), document: CANCEL_LEAVE, arrange: aRequest },
  shortenLeave: {
    answers: only("hr", "siteHr"),
    document: SHORTEN_LEAVE,
    async arrange({ employee, manager }) {
      const id = await anApprovedLeave(employee, manager, { start: "2027-03-08", end: "2027-03-09" });
      return { input: { id, start: "2027-03-08", end: "2027-03-08" } };
    },
  },
  bookShutdown: {
    answers: only("hr", "siteHr"),
    document: BOOK_SHUTDOWN,
    arrange: async (company) => ({ input: await shutdownOf(company) }),
  },
  cancelShutdown: {
    answers: only("hr", "siteHr"),
    document: CANCEL_SHUTDOWN,
    arrange: aBookedShutdown,
  },
  includeInShutdown: {
    answers: only("hr", "siteHr"),
    document: INCLUDE_IN_SHUTDOWN,
    async arrange(company) {
      const { id } = await aBookedShutdown(company);
      return { input: { shutdownId: id, ...(await ferieAccountOf(company.employee)) } };
    },
  },
  shutdown: {
    answers: only("hr", "siteHr"),
    document: "query ($id: Id!) { shutdown(id: $id) { covered } }",
    arrange: aBookedShutdown,
  },
  shutdowns: { answers: ANY_HR_OR_SITE_HR, document: "{ shutdowns { items { id } } }", arrange: aBookedShutdown },
  correctCertificate: {
    answers: only("owner", "hr", "siteHr"),
    document: CORRECT_CERTIFICATE,
    arrange: async ({ employee }) => ({ id: await aSickNote(employee) }),
  },
  leaveRequests: {
    answers: OWNER_MANAGER_AND_HR,
    document: "query ($id: Id!) { leaveRequests(memberId: $id) { items { id } } }",
    arrange: theOwner,
  },
  leaveRequest: {
    answers: OWNER_MANAGER_AND_HR,
    document: "query ($id: Id!) { leaveRequest(id: $id) { mayCancel } }",
    arrange: aRequest,
  },
  leaveCalendar: {
    answers: OWNER_MANAGER_AND_HR,
    document: `query ($id: Id!) { leaveCalendar(memberId: $id, month: "2027-03") { leave } }`,
    arrange: theOwner,
  },
  leaveBalances: {
    answers: OWNER_MANAGER_AND_HR,
    document: "query ($id: Id!) { leaveBalances(memberId: $id) { id } }",
    arrange: theOwner,
  },
  teamLeaveBalances: { answers: ANY_MANAGER_OR_HR, document: "{ teamLeaveBalances { items { id } } }" },
  leaveLedger: {
    answers: OWNER_MANAGER_AND_HR,
    document:
      "query ($memberId: Id!, $categoryId: Id!) { leaveLedger(memberId: $memberId, categoryId: $categoryId) { year } }",
    arrange: ({ employee }) => ferieAccountOf(employee),
  },
  adjustLeaveBalance: {
    answers: only("hr", "siteHr"),
    document: ADJUST_BALANCE,
    arrange: inputWith({ amount: 1, date: "2027-03-01", reason: "Worked on a holiday" }),
  },
  setLeaveAllowance: {
    answers: only("hr", "siteHr"),
    document: SET_ALLOWANCE,
    arrange: inputWith({ year: 2027, allowance: 30 }),
  },
  importOpeningBalances: {
    answers: ANY_HR,
    ...importOperation("importOpeningBalances", "Payroll number,Category,Balance\n1,FE,5"),
  },
  importBookedLeave: {
    answers: ANY_HR,
    ...importOperation("importBookedLeave", "Payroll number,Category,First day\n1,FE,2027-03-15"),
  },
  absentPeople: {
    answers: ANY_EMPLOYEE,
    document: `{ absentPeople(month: "2027-03", everyone: true) { items { id } } }`,
    arrange: async ({ employee, manager }) => ({ id: await anApprovedLeave(employee, manager) }),
  },
  absenceCounts: { answers: ANY_EMPLOYEE, document: `{ absenceCounts(month: "2027-03") { count } }` },
  calendarFeed: { answers: ANY_EMPLOYEE, document: "{ calendarFeed }" },
  createCalendarFeed: { answers: ANY_EMPLOYEE, document: "mutation { createCalendarFeed }" },
  revokeCalendarFeed: { answers: ANY_EMPLOYEE, document: "mutation { revokeCalendarFeed }" },
};
