import type { ResultOf } from "gql.tada";
import { graphql } from "../../api/graphql.ts";

export const API_KEYS = graphql(`
  query ApiKeys($page: PageInput) {
    page: apiKeys(page: $page) {
      items {
        id
        name
        permissions
        ending
        status
        madeByName
        madeAt
        expiresOn
        lastDay
        lastUsedAt
      }
      nextOffset
    }
  }
`);

export type ListedKey = ResultOf<typeof API_KEYS>["page"]["items"][number];
