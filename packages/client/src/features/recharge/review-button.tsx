import type { ReactNode } from "react";
import { graphql } from "../../api/graphql.ts";
import { useApiMutation } from "../../api/use-api-mutation.ts";
import { Button } from "../../ui/button.tsx";
import { Actions } from "../../ui/layout/screen.tsx";
import { useRechargeText } from "./text.ts";

const REVIEW_LINES = graphql(`
  mutation ReviewRechargeLines($expenseIds: [Id!]!, $revisions: [Id!]) {
    reviewRechargeLines(expenseIds: $expenseIds, revisions: $revisions)
  }
`);

export function ReviewButton({ lines }: { lines: { expenseId: string; revision: string }[] }): ReactNode {
  const t = useRechargeText();
  const review = useApiMutation(REVIEW_LINES);
  const expenseIds = lines.map(({ expenseId }) => expenseId);
  const revisions = lines.map(({ revision }) => revision);
  return (
    <Actions>
      <Button label={t("review", { count: lines.length })} onPress={() => review({ expenseIds, revisions })} />
    </Actions>
  );
}
