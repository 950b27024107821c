import type { ReactNode } from "react";
import { graphql } from "../../api/graphql.ts";
import { useApiMutation } from "../../api/use-api-mutation.ts";
import { Button } from "../../ui/button.tsx";
import { Actions } from "../../ui/layout/screen.tsx";
import { useRechargeText } from "./text.ts";

const REVIEW_LINES = graphql(`
  mutation ReviewRechargeLines($expenseIds: [Id!]!) {
    reviewRechargeLines(expenseIds: $expenseIds)
  }
`);

export function ReviewButton({ expenseIds }: { expenseIds: string[] }): ReactNode {
  const t = useRechargeText();
  const review = useApiMutation(REVIEW_LINES);
  return (
    <Actions>
      <Button label={t("review", { count: expenseIds.length })} onPress={() => review({ expenseIds })} />
    </Actions>
  );
}
