import { graphql } from "../../../api/graphql.ts";
import type { Lookup } from "../../../ui/fields/lookup-field.tsx";

const CHOICES = graphql(`
  query RateChoices($dimension: ReportDimension!, $search: String!, $page: PageInput!) {
    reportChoices(type: revenue, dimension: $dimension, search: $search, page: $page) {
      items {
        id
        name
        detail
      }
    }
  }
`);

/** All that the revenue report can name. The past hours of a leaver or an archived project need a rate too. */
function lookupOf(dimension: "customer" | "project" | "person"): Lookup {
  return {
    name: `${dimension} of a rate`,
    load: async (api, variables) => (await api.request(CHOICES, { ...variables, dimension })).reportChoices.items,
  };
}

export const anyCustomer = lookupOf("customer");
export const anyProject = lookupOf("project");
export const anyPerson = lookupOf("person");
