import type { ResultOf } from "gql.tada";
import { graphql } from "../../api/graphql.ts";
import type { Lookup } from "../../ui/fields/lookup-field.tsx";

const PROJECTS = graphql(`
  query ProjectChoices($search: String!, $page: PageInput!) {
    projects(search: $search, bookableFirst: true, page: $page) {
      items {
        id
        name
        detail: code
        customerId
        bookable
        tasks {
          id
          name
          active
        }
      }
    }
  }
`);

export type ProjectChoice = ResultOf<typeof PROJECTS>["projects"]["items"][number];

export const projectLookup: Lookup<ProjectChoice> = {
  name: "projects",
  load: async (api, variables) => (await api.request(PROJECTS, variables)).projects.items,
};

/** The projects that take the member's hours. */
export const bookableProjectLookup: Lookup<ProjectChoice> = { ...projectLookup, isOffered: ({ bookable }) => bookable };
