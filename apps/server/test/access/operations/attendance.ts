import {
  aCorrection,
  DECLARE_SMART_WORKING,
  DELETE_SMART_WORKING_ALLOWANCE,
  PUNCH,
  REQUEST_CORRECTION,
  SAVE_ATTENDANCE_SETTINGS,
  SAVE_SMART_WORKING_ALLOWANCE,
  USUAL_SETTINGS,
} from "@hr/testing/attendance";
import { START } from "../../fixtures.ts";
import { ANY_EMPLOYEE, ANY_HR, ANY_HR_OR_SITE_HR, ANY_MANAGER_OR_HR, only, OWNER_MANAGER_AND_HR } from "../answers.ts";

const ofEmployee = ({ employee }) => ({ memberId: employee.id, date: "2027-03-01", fromMonth: "2027-03", days: 4 });

export const operations = {
  clock: { answers: ANY_EMPLOYEE, document: "{ clock { days { siteId } } }" },
  punch: {
    answers: ANY_EMPLOYEE,
    document: PUNCH,
    variables: (_, caller) => ({ write: caller.newWrite(), kind: "in", at: START, sentAt: START }),
  },
  attendanceMonth: {
    answers: OWNER_MANAGER_AND_HR,
    document: `query ($memberId: Id) { attendanceMonth(memberId: $memberId, month: "2027-03") { person { id } } }`,
    arrange: ofEmployee,
  },
  attendanceDay: {
    answers: OWNER_MANAGER_AND_HR,
    document:
      "query ($memberId: Id, $date: Date!) { attendanceDay(memberId: $memberId, date: $date) { person { id } } }",
    arrange: ofEmployee,
  },
  dayPayLines: {
    answers: OWNER_MANAGER_AND_HR,
    document: "query ($memberId: Id, $date: Date!) { dayPayLines(memberId: $memberId, date: $date) { key } }",
    arrange: ofEmployee,
  },
  attendanceRequest: {
    answers: OWNER_MANAGER_AND_HR,
    document: "query ($id: Id!) { attendanceRequest(id: $id) { memberId } }",
    arrange: async ({ employee }) => ({ id: await aCorrection(employee) }),
  },
  requestAttendanceCorrection: {
    answers: only("owner", "hr", "siteHr"),
    document: REQUEST_CORRECTION,
    arrange: ({ employee }) => ({
      input: { memberId: employee.id, date: "2027-03-01", punches: [{ kind: "in", time: "08:00" }], reason: "Forgot." },
    }),
  },
  declareSmartWorking: { answers: only("owner", "hr", "siteHr"), document: DECLARE_SMART_WORKING, arrange: ofEmployee },
  teamPresence: { answers: ANY_MANAGER_OR_HR, document: "{ teamPresence { items { id } } }" },
  presenceCounts: { answers: ANY_MANAGER_OR_HR, document: "{ presenceCounts { people } }" },
  teamAttendance: { answers: ANY_MANAGER_OR_HR, document: `{ teamAttendance(month: "2027-03") { items { id } } }` },
  attendanceSettings: { answers: ANY_HR, document: "{ attendanceSettings { voucherHours } }" },
  saveAttendanceSettings: {
    answers: ANY_HR,
    document: SAVE_ATTENDANCE_SETTINGS,
    arrange: () => ({ input: USUAL_SETTINGS }),
  },
  smartWorkingAllowances: {
    answers: ANY_HR_OR_SITE_HR,
    document: "{ smartWorkingAllowances { items { memberId } } }",
    async arrange(company) {
      await company.hr.send(SAVE_SMART_WORKING_ALLOWANCE, ofEmployee(company));
    },
  },
  saveSmartWorkingAllowance: {
    answers: only("hr", "siteHr"),
    document: SAVE_SMART_WORKING_ALLOWANCE,
    arrange: ofEmployee,
  },
  deleteSmartWorkingAllowance: {
    answers: only("hr", "siteHr"),
    document: DELETE_SMART_WORKING_ALLOWANCE,
    arrange: ofEmployee,
  },
};
