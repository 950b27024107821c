import { checkDecision, decisionInput, type DecisionInput } from "@hr/rules/approvals/decision";
import { sendBackInput } from "@hr/rules/expenses/expense";
import { parseInput } from "@hr/rules/input/parse-input";
import Check from "lucide-react-native/icons/check";
import { useEffect, useState, type ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { FormSheet } from "../../../forms/form-frames.tsx";
import { useForm } from "../../../forms/use-form.ts";
import { Button } from "../../../ui/button.tsx";
import { useKeys } from "../../../ui/keys.tsx";
import { Actions } from "../../../ui/layout/screen.tsx";
import { showToast } from "../../../ui/overlays/toasts.tsx";
import { useIsWide } from "../../../ui/theme.ts";
import { usePress } from "../../../ui/use-press.ts";
import { DECIDE } from "../decide.ts";
import type { Round } from "../trail/use-history.ts";
import { useRequestText } from "./text.ts";

const SEND_BACK_EXPENSES = graphql(`
  mutation SendBackExpenses($stepId: Id!, $expenseIds: [Id!]!, $comment: String!) {
    sendBackExpenses(stepId: $stepId, expenseIds: $expenseIds, comment: $comment)
  }
`);

const DOUBLE_CLICK_MS = 500;

interface Props {
  round: Round;
  stepId: string;
  /** The lines of an expense report that are left out of its approval. */
  sentBackIds?: string[];
  onDecided: () => void;
}

/** Beside the inbox the next request opens under the pointer, where a double click would approve it unread. */
function useHasJustOpened(): boolean {
  const [justOpened, setJustOpened] = useState(useIsWide());
  useEffect(() => {
    const timer = setTimeout(() => setJustOpened(false), DOUBLE_CLICK_MS);
    return () => clearTimeout(timer);
  }, []);
  return justOpened;
}

export function DecisionButtons({
  round: { requesterName: name },
  stepId,
  sentBackIds = [],
  onDecided,
}: Props): ReactNode {
  const t = useRequestText();
  const sendDecision = useApiMutation(DECIDE);
  const sendBackExpenses = useApiMutation(SEND_BACK_EXPENSES);
  const justOpened = useHasJustOpened();
  const [sheet, setSheet] = useState<"reject" | "sendBack" | null>(null);
  const count = sentBackIds.length;

  function finish(message: string): void {
    setSheet(null);
    showToast(message);
    onDecided();
  }

  async function decide(decision: DecisionInput["decision"], comment = ""): Promise<void> {
    const input = parseInput(decisionInput, { stepId, decision, comment });
    checkDecision(input);
    await sendDecision(input);
    finish(t(decision, { name }));
  }

  async function sendBack(comment: string): Promise<void> {
    await sendBackExpenses(parseInput(sendBackInput, { stepId, expenseIds: sentBackIds, comment }));
    finish(t("sentBack", { name, count }));
  }

  const approval = usePress(() => (count > 0 ? setSheet("sendBack") : decide("approved")));
  useKeys({ "Ctrl+Enter": () => justOpened || approval.press(), Delete: () => setSheet("reject") });

  return (
    <>
      <Actions>
        <Button kind="danger" label={t("reject")} onPress={() => setSheet("reject")} />
        <Button
          icon={Check}
          label={count > 0 ? t("approveRest", { count }) : t("approve")}
          busy={approval.busy}
          disabled={justOpened}
          onPress={approval.press}
        />
      </Actions>
      {sheet === "reject" && (
        <CommentSheet
          title={t("rejectTitle", { name })}
          action={t("rejectAction")}
          name={name}
          onSend={(comment) => decide("rejected", comment)}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === "sendBack" && (
        <CommentSheet
          title={t("sendBackTitle", { count })}
          action={t("sendBackAction")}
          name={name}
          onSend={sendBack}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}

interface CommentProps {
  title: string;
  action: string;
  name: string;
  onSend: (comment: string) => Promise<void>;
  onClose: () => void;
}

function CommentSheet({ name, onSend, ...sheet }: CommentProps): ReactNode {
  const t = useRequestText();
  const form = useForm({ initial: { comment: "" }, save: ({ comment }) => onSend(comment) });
  useKeys({ "Ctrl+Enter": form.submit }, sheet.title);
  return (
    <FormSheet {...sheet} form={form}>
      <form.Field name="comment">
        {(field) => <field.Text kind="note" autoFocus label={t("comment")} hint={t("commentHint", { name })} />}
      </form.Field>
    </FormSheet>
  );
}
