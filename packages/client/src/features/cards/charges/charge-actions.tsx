import { refusalOfChargeAction, type ChargeAction } from "@hr/rules/cards/charge-actions";
import { isEditable } from "@hr/rules/expenses/lifecycle";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { useAccountingMoney } from "../../../session/use-accounting-money.ts";
import { Button } from "../../../ui/button.tsx";
import { FieldNote } from "../../../ui/fields/field.tsx";
import { Stack } from "../../../ui/layout/stack.tsx";
import { useConfirm } from "../../../ui/overlays/confirm.tsx";
import { ReasonButton } from "../../expenses/corrections/reason-sheet.tsx";
import type { ChargeDetail } from "./queries.ts";
import { useChargeText } from "./text.ts";

const MARK_PRIVATE = graphql(`
  mutation MarkChargePrivate($chargeId: Id!) {
    markChargePrivate(chargeId: $chargeId)
  }
`);

const SET_ASIDE = graphql(`
  mutation SetChargeAside($chargeId: Id!, $reason: String!) {
    setChargeAside(chargeId: $chargeId, reason: $reason)
  }
`);

const REOPEN = graphql(`
  mutation ReopenCharge($chargeId: Id!) {
    reopenCharge(chargeId: $chargeId)
  }
`);

const UNDO_MATCH = graphql(`
  mutation UndoMatch($chargeId: Id!) {
    undoMatch(chargeId: $chargeId)
  }
`);

export function ChargeActions({ charge }: { charge: ChargeDetail }): ReactNode {
  const t = useChargeText();
  const money = useAccountingMoney();
  const confirm = useConfirm();
  const navigator = useNavigator();
  const markPrivate = useApiMutation(MARK_PRIVATE);
  const setAside = useApiMutation(SET_ASIDE);
  const reopen = useApiMutation(REOPEN);
  const undoMatch = useApiMutation(UNDO_MATCH);
  const { id: chargeId, memberId, holderName, amountBase, expense } = charge;
  const isOwn = useWorkplace().member.id === memberId;
  const may = (action: ChargeAction): boolean => refusalOfChargeAction(action, charge, isOwn) === null;
  const othersMayMarkPrivate = refusalOfChargeAction("markPrivate", charge, false) === null;

  async function askIfPrivate(): Promise<void> {
    const facts = { name: holderName, amount: money.format(Math.abs(amountBase)) };
    const message = t(amountBase < 0 ? "privateRefundMessage" : "privateMessage", facts);
    if (await confirm({ title: t("privateTitle"), message, action: t("itIsPrivate") })) await markPrivate({ chargeId });
  }

  async function askToUndoMatch(): Promise<void> {
    const question = { title: t("undoTitle"), message: t("undoMessage"), action: t("twoPayments") };
    if (await confirm(question)) await undoMatch({ chargeId });
  }

  return (
    <Stack gap="s">
      {isOwn && expense && isEditable(expense) && (
        <Button
          label={t(expense.receipts.length === 0 ? "addReceipt" : "openExpense")}
          onPress={() => navigator.open("expense", { id: expense.id })}
        />
      )}
      {may("markPrivate") && <Button kind="secondary" label={t("markPrivate")} onPress={askIfPrivate} />}
      {!may("markPrivate") && othersMayMarkPrivate && <FieldNote hint={t("privateRefundHint")} />}
      {may("reopen") && <Button kind="secondary" label={t("reopen")} onPress={() => reopen({ chargeId })} />}
      {may("setAside") && (
        <ReasonButton
          kind="plain"
          title={t("doSetAside")}
          message={t("setAsideHint")}
          onConfirm={(reason) => setAside({ chargeId, reason })}
        />
      )}
      {may("undoMatch") && <Button kind="plain" label={t("undoMatch")} onPress={askToUndoMatch} />}
    </Stack>
  );
}
