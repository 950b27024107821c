import { graphql } from "../../api/graphql.ts";
import type { Lookup } from "../../ui/fields/lookup-field.tsx";

const CUSTOMERS = graphql(`
  query CustomerChoices($search: String!, $page: PageInput!) {
    customers(search: $search, page: $page) {
      items {
        id
        name
      }
    }
  }
`);

const PROFILES = graphql(`
  query ProfileChoices($search: String!, $page: PageInput!) {
    profiles(search: $search, page: $page) {
      items {
        id
        name
      }
    }
  }
`);

const SITES = graphql(`
  query SiteChoices($search: String!, $page: PageInput!) {
    sites(search: $search, page: $page) {
      items {
        id
        name
      }
    }
  }
`);

export const customerLookup: Lookup = {
  name: "customers",
  load: async (api, variables) => (await api.request(CUSTOMERS, variables)).customers.items,
};

export const profileLookup: Lookup = {
  name: "profiles",
  load: async (api, variables) => (await api.request(PROFILES, variables)).profiles.items,
};

export const siteLookup: Lookup = {
  name: "sites",
  load: async (api, variables) => (await api.request(SITES, variables)).sites.items,
};
