import { graphql } from "../../api/graphql.ts";
import type { Lookup } from "../../ui/fields/lookup-field.tsx";

const PROJECTS = graphql(`
  query ProjectChoices($search: String!, $page: PageInput!) {
    projects(search: $search, page: $page) {
      items {
        id
        name
        detail: code
      }
    }
  }
`);

export const projectLookup: Lookup = {
  name: "projects",
  load: async (api, variables) => (await api.request(PROJECTS, variables)).projects.items,
};
