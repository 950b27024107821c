import { graphql } from "../../../api/graphql.ts";

export const ACCOUNTS_TO_CONFIRM = graphql(`
  query AccountsToConfirm($page: PageInput) {
    page: accountsToConfirm(page: $page) {
      items {
        memberId
        name
        holder
        iban
        proposedByName
        isShared
      }
      nextOffset
    }
  }
`);
