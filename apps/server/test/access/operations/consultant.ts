import { STARTING_LAYOUT } from "@hr/rules/payroll/layout";
import {
  aLayout,
  CHOOSE_FILE_OF_CLIENTS,
  CHOOSE_USUAL_FILE,
  EXPORT_CLIENTS,
  EXPORT_SHEET,
  LET_CONSULTANT_KEEP_CODES,
  SAVE_LAYOUT,
  SAVE_PAYROLL_CODES,
} from "@hr/testing/payroll";
import { ANY_HR, ANY_HR_OR_CONSULTANT, ANY_HR_OR_FINANCE, only } from "../answers.ts";

const SAVE_LIMIT = `mutation { saveTaxFreeLimit(input: { validFrom: "2027-01-01", home: 5000, abroad: 8000 }) }`;

const aLayoutInput = () => ({ input: { ...STARTING_LAYOUT, name: "Mine" } });
const theConsultantsLayout = async ({ consultant }) => ({ id: await aLayout(consultant) });
const thisClient = ({ consultant }) => ({ memberIds: [consultant.id], memberId: consultant.id });

export const operations = {
  hasPayrollConsultant: { answers: ANY_HR_OR_FINANCE, document: "{ hasPayrollConsultant }" },
  exportAttendanceSheet: {
    answers: only("owner", "manager", "hr", "siteHr", "consultant"),
    document: EXPORT_SHEET,
    arrange: ({ employee }) => ({ memberId: employee.id }),
  },

  chooseUsualPayrollFile: { answers: ANY_HR_OR_CONSULTANT, document: CHOOSE_USUAL_FILE },
  chooseFileOfClients: { answers: only("consultant"), document: CHOOSE_FILE_OF_CLIENTS, arrange: thisClient },
  exportClients: { answers: only("consultant"), document: EXPORT_CLIENTS, arrange: thisClient },

  consultantKeepsCodes: { answers: ANY_HR_OR_CONSULTANT, document: "{ consultantKeepsCodes }" },
  letConsultantKeepCodes: { answers: ANY_HR, document: LET_CONSULTANT_KEEP_CODES },
  payrollCodes: { answers: ANY_HR_OR_CONSULTANT, document: "{ payrollCodes { companyCode } }" },
  payrollNumbers: { answers: ANY_HR_OR_CONSULTANT, document: `{ payrollNumbers(month: "2027-02") { items { id } } }` },
  savePayrollCodes: { answers: ANY_HR, document: SAVE_PAYROLL_CODES },
  payrollCodesOfClient: {
    answers: only("consultant"),
    document: "query ($memberId: Id!) { payrollCodesOfClient(memberId: $memberId) { companyCode } }",
    arrange: thisClient,
  },

  payrollLayouts: { answers: ANY_HR_OR_CONSULTANT, document: "{ payrollLayouts { id } }" },
  savePayrollLayout: { answers: ANY_HR_OR_CONSULTANT, document: SAVE_LAYOUT, arrange: aLayoutInput },
  previewPayrollLayout: {
    answers: ANY_HR_OR_CONSULTANT,
    document: `query ($input: PayrollLayoutInput!) { previewPayrollLayout(month: "2027-02", input: $input) }`,
    arrange: aLayoutInput,
  },
  payrollLayout: {
    answers: only("consultant"),
    document: "query ($id: Id!) { payrollLayout(id: $id) { id } }",
    arrange: theConsultantsLayout,
  },
  deletePayrollLayout: {
    answers: only("consultant"),
    document: "mutation ($id: Id!) { deletePayrollLayout(id: $id) }",
    arrange: theConsultantsLayout,
  },

  taxFreeLimits: { answers: ANY_HR_OR_FINANCE, document: "{ taxFreeLimits { items { id } } }" },
  saveTaxFreeLimit: { answers: ANY_HR_OR_FINANCE, document: SAVE_LIMIT },
  deleteTaxFreeLimit: {
    answers: only("hr", "finance"),
    document: "mutation ($id: Id!) { deleteTaxFreeLimit(id: $id) }",
    arrange: async ({ hr }) => ({ id: await hr.send(SAVE_LIMIT) }),
  },
};
