import { graphql } from "../../../api/graphql.ts";

export const SAVE_CUSTOMER = graphql(`
  mutation SaveCustomer($input: NamedRecordInput!) {
    saveCustomer(input: $input)
  }
`);
