import { EMPLOYEE_ROLES, MANAGING_ROLES, type Role } from "@hr/rules/accounts/roles";
import { graphql } from "../../api/graphql.ts";
import type { Lookup } from "../../ui/lookup-field.tsx";

const DIRECTORY = graphql(`
  query Directory($search: String!, $roles: [Role!]!, $inSight: Boolean!, $page: PageInput!) {
    directory(search: $search, roles: $roles, inSight: $inSight, page: $page) {
      items {
        id
        name
      }
    }
  }
`);

const ADDRESSES = graphql(`
  query PeopleAddresses($search: String!, $page: PageInput!) {
    people(search: $search, page: $page) {
      items {
        id
        name
        role
        detail: email
      }
    }
  }
`);

function directoryLookup(name: string, roles: readonly Role[], inSight: boolean): Lookup {
  return {
    name,
    load: async (api, variables) =>
      (await api.request(DIRECTORY, { ...variables, roles: [...roles], inSight })).directory.items,
  };
}

export const colleagueLookup = directoryLookup("colleagues", EMPLOYEE_ROLES, false);
export const managerLookup = directoryLookup("managers", MANAGING_ROLES, false);

/** The people whose records the member may see: their team, or everyone for HR. */
export const teamLookup = directoryLookup("team", EMPLOYEE_ROLES, true);

/** For HR, where a name is not enough: every employee with their e-mail address. */
export const addressLookup: Lookup = {
  name: "addresses",
  load: async (api, variables) =>
    (await api.request(ADDRESSES, variables)).people.items.filter(({ role }) => role !== "payroll"),
};
