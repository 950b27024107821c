import { importOperation } from "@hr/testing/imports";
import { aProject, SAVE_PROJECT } from "@hr/testing/organisation";
import { ANY_EMPLOYEE, ANY_HR, only, OUR_EMPLOYEES, withFinance } from "../answers.ts";

export const operations = {
  importProjects: { answers: ANY_HR, ...importOperation("importProjects", "Code,Name\nAPO,Apollo") },
  projects: { answers: withFinance(ANY_EMPLOYEE), document: "{ projects { items { id } } }" },
  project: {
    answers: withFinance(OUR_EMPLOYEES),
    document: "query ($id: Id!) { project(id: $id) { name } }",
    arrange: async ({ hr }) => ({ id: await aProject(hr) }),
  },
  saveProject: {
    answers: only("hr"),
    document: SAVE_PROJECT,
    arrange: async ({ hr }) => ({ input: { id: await aProject(hr), code: "NEW", name: "Renamed" } }),
  },
};
