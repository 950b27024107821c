import { mayHolderConfirm, mayHolderDismiss } from "@hr/rules/cards/charge-actions";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { Banner } from "../../../ui/banner.tsx";
import { Button } from "../../../ui/button.tsx";
import { FieldNote } from "../../../ui/fields/field.tsx";
import { Actions } from "../../../ui/layout/screen.tsx";
import { Section } from "../../../ui/layout/section.tsx";
import { Stack } from "../../../ui/layout/stack.tsx";
import type { Expense } from "../../expenses/expense.ts";
import { ExpenseRow } from "./expense-row.tsx";
import type { ChargeDetail } from "./queries.ts";
import { useChargeText } from "./text.ts";

const CONFIRM_MATCH = graphql(`
  mutation ConfirmMatch($chargeId: Id!, $expenseId: Id!) {
    confirmMatch(chargeId: $chargeId, expenseId: $expenseId)
  }
`);

const DISMISS_OFFER = graphql(`
  mutation DismissOffer($chargeId: Id!, $expenseId: Id!) {
    dismissOffer(chargeId: $chargeId, expenseId: $expenseId)
  }
`);

/** An expense that may be the charge's, with the answers that the member may give. */
export function Offer({ charge, expense }: { charge: ChargeDetail; expense: Expense }): ReactNode {
  const t = useChargeText();
  const confirmMatch = useApiMutation(CONFIRM_MATCH);
  const dismissOffer = useApiMutation(DISMISS_OFFER);
  const isOwn = useWorkplace().member.id === charge.memberId;
  const mayConfirm = charge.isOpen && (!isOwn || mayHolderConfirm(charge, expense));
  const mayDismiss = !isOwn || mayHolderDismiss(expense);
  const mayAnswer = mayConfirm || mayDismiss;
  const pair = { chargeId: charge.id, expenseId: expense.id };

  return (
    <Stack gap="s">
      <Section title={t(mayAnswer ? "offer" : "possibleMatch")}>
        <ExpenseRow expense={expense} />
      </Section>
      {expense.paidBy === "employee" && (
        <Banner tone="warning" message={t(charge.isOpen ? "claimed" : "claimedTwice")} />
      )}
      <Actions>
        {mayDismiss && <Button kind="secondary" label={t("different")} onPress={() => dismissOffer(pair)} />}
        {mayConfirm && <Button label={t("same")} onPress={() => confirmMatch(pair)} />}
      </Actions>
      {isOwn && !(mayConfirm && mayDismiss) && <FieldNote hint={t(mayAnswer ? "othersDecide" : "othersCheck")} />}
    </Stack>
  );
}
