import { randomUUID } from "node:crypto";
import { DEFAULT_PAYROLL_SETTINGS } from "@hr/rules/payroll/pay-codes";
import {
  ADD_DOCUMENT,
  aDocument,
  CLOSE_MONTH,
  closeMonth,
  DOWNLOAD_DOCUMENT,
  EXPORT_ATTENDANCE,
  REMIND_ABOUT_MONTH,
  DELETE_DOCUMENT,
  SAVE_DOCUMENT,
  SAVE_PAY_CODES,
  SHARE_RUN_TOTALS,
} from "@hr/testing/payroll";
import { changePerson } from "@hr/testing/people";
import { approvedExpenses, aRun, savePayer } from "@hr/testing/reimbursements";
import { ANY_HR, ANY_HR_OR_CONSULTANT, ANY_MEMBER, only } from "../answers.ts";

const FEBRUARY = `selection: { month: "2027-02" }`;

async function aSharedDocument({ hr }) {
  return { id: await aDocument(hr, { sharedWithPayroll: true }), input: { title: "Renamed" } };
}

export const operations = {
  monthBoard: { answers: ANY_HR, document: `{ monthBoard(month: "2027-02") { items { personId } } }` },
  closeMonth: { answers: ANY_HR, document: CLOSE_MONTH },
  remindAboutMonth: { answers: ANY_HR, document: REMIND_ABOUT_MONTH },
  payrollSettings: { answers: ANY_HR, document: "{ payrollSettings { companyCode } }" },
  savePayrollSettings: {
    answers: ANY_HR,
    document: SAVE_PAY_CODES,
    arrange: () => ({ input: DEFAULT_PAYROLL_SETTINGS }),
  },

  payrollClients: { answers: ANY_MEMBER, document: "{ payrollClients { memberId } }" },
  payrollMonth: { answers: ANY_HR_OR_CONSULTANT, document: "{ payrollMonth { sites { id } } }" },
  payrollPeople: { answers: ANY_HR_OR_CONSULTANT, document: `{ payrollPeople(${FEBRUARY}) { items { id } } }` },
  payrollGaps: { answers: ANY_HR_OR_CONSULTANT, document: `{ payrollGaps(${FEBRUARY}) { items { personId } } }` },
  payrollPerson: {
    answers: only("hr", "consultant"),
    document: `query ($id: Id!) { payrollPerson(${FEBRUARY}, id: $id) { id } }`,
    arrange: ({ employee }) => ({ id: employee.id }),
  },
  payrollDifferences: {
    answers: only("hr", "consultant"),
    document: `query ($version: Int!) { payrollDifferences(month: "2027-02", version: $version) { items { personId } } }`,
    arrange: async ({ hr }) => ({ version: await closeMonth(hr) }),
  },
  exportAttendance: { answers: ANY_HR_OR_CONSULTANT, document: EXPORT_ATTENDANCE },
  export: {
    answers: only("consultant"),
    document: "query ($id: Id!) { export(id: $id) { status } }",
    arrange: async ({ consultant }) => ({ id: await consultant.send(EXPORT_ATTENDANCE) }),
  },

  documents: { answers: ANY_HR_OR_CONSULTANT, document: "{ documents { items { id } } }" },
  addDocument: {
    answers: ANY_HR,
    document: ADD_DOCUMENT,
    variables: async (_, caller) => ({
      uploadId: await caller.upload("Terms of work").catch(() => randomUUID()),
      input: { title: "Contract" },
    }),
  },
  saveDocument: { answers: only("hr"), document: SAVE_DOCUMENT, arrange: aSharedDocument },
  shareRunTotals: {
    answers: only("hr", "finance"),
    document: SHARE_RUN_TOTALS,
    async arrange(company) {
      await savePayer(company.hr);
      await changePerson(company.hr, company.employee, { payrollNumber: "007" });
      await approvedExpenses(company, {});
      return { id: await aRun(company.hr, { route: "payroll" }) };
    },
  },
  deleteDocument: { answers: only("hr"), document: DELETE_DOCUMENT, arrange: aSharedDocument },
  downloadDocument: { answers: only("hr", "consultant"), document: DOWNLOAD_DOCUMENT, arrange: aSharedDocument },
};
