import { cardName } from "@hr/rules/cards/card";
import type { ResultOf } from "gql.tada";
import { graphql } from "../../api/graphql.ts";
import type { Lookup } from "../../ui/fields/lookup-field.tsx";

export const CARDS = graphql(`
  query CompanyCards($search: String! = "", $page: PageInput) {
    page: companyCards(search: $search, page: $page) {
      items {
        id
        memberId
        holderName
        lastFour
        label
        active
      }
      nextOffset
    }
  }
`);
export type Card = ResultOf<typeof CARDS>["page"]["items"][number];

export const cardLookup: Lookup = {
  name: "cards",
  async load(api, variables) {
    const { items } = (await api.request(CARDS, variables)).page;
    return items.map((card) => ({ id: card.id, name: `${card.holderName} · ${cardName(card)}` }));
  },
};
