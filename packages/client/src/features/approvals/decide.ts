import { graphql } from "../../api/graphql.ts";

export const DECIDE = graphql(`
  mutation Decide($stepId: Id!, $decision: Decision!, $comment: String! = "") {
    decide(stepId: $stepId, decision: $decision, comment: $comment)
  }
`);
