import { BULK_CHANGES, CHANGE_PEOPLE, changePeople, UNDO_BULK_CHANGE } from "@hr/testing/people";
import { ANY_EMPLOYEE, ANY_HR_OR_SITE_HR, ANY_MANAGER_OR_HR, only, withFinance } from "../answers.ts";

const TO_SALES = { field: "department", department: "Sales" };

export const operations = {
  peopleFilterChoices: { answers: withFinance(ANY_MANAGER_OR_HR), document: "{ peopleFilterChoices { departments } }" },
  teamCalendar: {
    answers: ANY_EMPLOYEE,
    document: `{ teamCalendar(month: "2027-03", everyone: true, table: { withTotals: true }) { nextOffset } }`,
  },
  bulkChanges: { answers: ANY_HR_OR_SITE_HR, document: BULK_CHANGES },
  changePeople: {
    answers: only("hr", "siteHr"),
    document: CHANGE_PEOPLE,
    arrange: ({ employee }) => ({ input: { memberIds: [employee.id], ...TO_SALES } }),
  },
  undoBulkChange: {
    answers: only("hr"),
    document: UNDO_BULK_CHANGE,
    async arrange({ hr, employee }) {
      await changePeople(hr, [employee], TO_SALES);
      const [{ id }] = await hr.send(BULK_CHANGES);
      return { id };
    },
  },
};
