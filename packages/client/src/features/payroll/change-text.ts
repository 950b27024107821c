import type { ResultOf } from "gql.tada";
import { graphql } from "../../api/graphql.ts";

export const CHANGE = graphql(`
  fragment PayrollChange on PayrollChange {
    what
    before
    after
  }
`);

export function changeText({ what, before, after }: ResultOf<typeof CHANGE>): string {
  return `${what}: ${before ?? "—"} → ${after ?? "—"}`;
}
