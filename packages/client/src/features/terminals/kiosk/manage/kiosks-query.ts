import type { ResultOf } from "gql.tada";
import { graphql } from "../../../../api/graphql.ts";

export const KIOSKS = graphql(`
  query Kiosks($page: PageInput) {
    page: kiosks(page: $page) {
      items {
        id
        name
        siteName
        syncedAt
        refusedPunches
      }
      nextOffset
    }
  }
`);

export type ListedKiosk = ResultOf<typeof KIOSKS>["page"]["items"][number];
