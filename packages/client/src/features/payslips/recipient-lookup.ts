import { graphql } from "../../api/graphql.ts";
import type { Lookup } from "../../ui/fields/lookup-field.tsx";

const RECIPIENTS = graphql(`
  query DeliveryRecipients($search: String!, $page: PageInput!) {
    deliveryRecipients(search: $search, page: $page) {
      items {
        id
        name
        detail: codiceFiscale
      }
    }
  }
`);

export const recipientLookup: Lookup = {
  name: "recipients",
  load: async (api, variables) => (await api.request(RECIPIENTS, variables)).deliveryRecipients.items,
};
