import type { ResultOf } from "gql.tada";
import { graphql } from "../../../api/graphql.ts";

export const BANK_ACCOUNT = graphql(`
  query BankAccount($id: Id!) {
    record: bankAccount(memberId: $id) {
      name
      holder
      iban
      proposedById
      proposedByName
    }
  }
`);

export type PersonsAccount = ResultOf<typeof BANK_ACCOUNT>["record"];
