import { aProject, CREATE_ORGANISATION, NEW_ORGANISATION, SAVE_PROJECT } from "../../builders/organisation.ts";
import { ANY_EMPLOYEE, ANY_MEMBER, only, OUR_EMPLOYEES } from "../answers.ts";

export const operations = {
  regions: { answers: ANY_MEMBER, document: "{ regions(language: en) { countries { code } } }" },
  createOrganisation: {
    answers: ANY_MEMBER,
    document: CREATE_ORGANISATION,
    arrange: () => ({ input: NEW_ORGANISATION }),
  },
  projects: { answers: ANY_EMPLOYEE, document: "{ projects { items { id } } }" },
  project: {
    answers: OUR_EMPLOYEES,
    document: "query ($id: Id!) { project(id: $id) { name } }",
    arrange: async ({ hr }) => ({ id: await aProject(hr) }),
  },
  saveProject: {
    answers: only("hr"),
    document: SAVE_PROJECT,
    arrange: async ({ hr }) => ({ input: { id: await aProject(hr), code: "NEW", name: "Renamed" } }),
  },
};
