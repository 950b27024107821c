import type { ResultOf } from "gql.tada";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { Badge } from "../../../ui/badge.tsx";
import { useCardStatementText } from "./text.ts";

export const CARD_STATEMENT = graphql(`
  fragment CardStatementFacts on CardStatement {
    id
    importedAt
    start
    end
    holderName
    holders
    charges
    total
    unexplainedCharges
    unexplained
  }
`);
export type CardStatement = ResultOf<typeof CARD_STATEMENT>;

export function ProgressBadge({ statement: { unexplainedCharges: count } }: { statement: CardStatement }): ReactNode {
  const t = useCardStatementText();
  return count > 0 ? (
    <Badge tone="warning" label={t("toExplain", { count })} />
  ) : (
    <Badge tone="good" label={t("allExplained")} />
  );
}
