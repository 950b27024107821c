import { rolesWith } from "@hr/rules/accounts/access";
import type { Role } from "@hr/rules/accounts/roles";
import { graphql } from "../../api/graphql.ts";
import type { Lookup } from "../../ui/fields/lookup-field.tsx";

const DIRECTORY = graphql(`
  query Directory($search: String!, $roles: [Role!], $inSight: Boolean!, $page: PageInput!) {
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
        employed
        email
        payrollNumber
      }
    }
  }
`);

function directoryLookup(name: string, roles: Role[] | null, inSight: boolean): Lookup {
  return {
    name,
    load: async (api, variables) => (await api.request(DIRECTORY, { ...variables, roles, inSight })).directory.items,
  };
}

export const colleagueLookup = directoryLookup("colleagues", null, false);
const managerLookup = directoryLookup("managers", rolesWith("team.lead"), false);

/** Nobody is their own manager or successor. */
export function managersOtherThan(personId: string | undefined): Lookup {
  if (!personId) return managerLookup;
  return {
    name: `managers other than ${personId}`,
    load: async (api, variables) => (await managerLookup.load(api, variables)).filter(({ id }) => id !== personId),
  };
}

/** The people whose leave the member may see. */
export const teamLookup = directoryLookup("team", null, true);

/** For HR, where a name is not enough: every employee with their e-mail address, or else their payroll number. */
export const addressLookup: Lookup = {
  name: "addresses",
  load: async (api, variables) =>
    (await api.request(ADDRESSES, variables)).people.items
      .filter(({ employed }) => employed)
      .map(({ id, name, email, payrollNumber }) => ({ id, name, detail: email || payrollNumber })),
};
