import {
  aQuery,
  aSavedReport,
  DELETE_SAVED_REPORT,
  EXPORT_FIGURES,
  REPORT_CHOICES,
  REPORT_RECORDS,
  RUN_REPORT,
  SAVE_CUSTOM_REPORT,
} from "@hr/testing/reports";
import { ANY_MANAGER_OR_HR, only, withFinance } from "../answers.ts";

function aboutTheEmployee(document: string) {
  return {
    answers: only("manager", "hr", "siteHr"),
    document,
    arrange: ({ employee }) => ({ query: aQuery({ filters: [{ dimension: "person", id: employee.id }] }) }),
  };
}

export const operations = {
  report: aboutTheEmployee(RUN_REPORT),
  reportRecords: aboutTheEmployee(REPORT_RECORDS),
  exportReport: aboutTheEmployee(EXPORT_FIGURES),
  reportChoices: { answers: ANY_MANAGER_OR_HR, document: REPORT_CHOICES, arrange: () => ({ dimension: "person" }) },
  reportChoice: {
    answers: ANY_MANAGER_OR_HR,
    document: "query ($id: Id!) { reportChoice(type: hours, dimension: person, id: $id) { id } }",
    arrange: ({ employee }) => ({ id: employee.id }),
  },
  savedReports: { answers: withFinance(ANY_MANAGER_OR_HR), document: "{ savedReports { id } }" },
  saveReport: {
    answers: only("manager"),
    document: SAVE_CUSTOM_REPORT,
    arrange: async ({ manager }) => ({ input: { id: await aSavedReport(manager), name: "Renamed", query: aQuery() } }),
  },
  deleteSavedReport: {
    answers: only("manager"),
    document: DELETE_SAVED_REPORT,
    arrange: async ({ manager }) => ({ id: await aSavedReport(manager) }),
  },
};
