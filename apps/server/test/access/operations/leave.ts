import { absenceCategoryId, REQUEST_LEAVE } from "../../builders/leave.ts";
import { ANY_EMPLOYEE, only, OUR_EMPLOYEES } from "../answers.ts";

export const operations = {
  absenceCategories: { answers: ANY_EMPLOYEE, document: "{ absenceCategories { id } }" },
  absenceCategory: {
    answers: OUR_EMPLOYEES,
    document: "query ($id: Id!) { absenceCategory(id: $id) { name } }",
    arrange: async ({ hr }) => ({ id: await absenceCategoryId(hr) }),
  },
  saveAbsenceCategory: {
    answers: only("hr"),
    document: `mutation ($id: Id!) { saveAbsenceCategory(input: { id: $id, name: "Renamed", policy: { allowance: 20 } }) }`,
    arrange: async ({ hr }) => ({ id: await absenceCategoryId(hr) }),
  },
  requestLeave: {
    answers: only("owner", "hr"),
    document: REQUEST_LEAVE,
    arrange: async ({ employee }) => ({
      input: {
        memberId: employee.id,
        categoryId: await absenceCategoryId(employee),
        start: "2027-03-08",
        end: "2027-03-08",
      },
    }),
  },
};
