import { graphql } from "../../../api/graphql.ts";

export const BANK_ACCOUNT = graphql(`
  query BankAccount($id: Id!) {
    record: bankAccount(memberId: $id) {
      name
      holder
      iban
    }
  }
`);
