import { checkDecision, decisionInput, type DecisionInput } from "@hr/rules/approvals/decision";
import { parseInput } from "@hr/rules/input/parse-input";
import Check from "lucide-react-native/icons/check";
import { useEffect, useState, type ReactNode } from "react";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { FormSheet } from "../../../forms/form-frames.tsx";
import { useForm } from "../../../forms/use-form.ts";
import { Button } from "../../../ui/button.tsx";
import { Actions } from "../../../ui/layout/screen.tsx";
import { showToast } from "../../../ui/overlays/toasts.tsx";
import { useIsWide } from "../../../ui/theme.ts";
import { DECIDE } from "../decide.ts";
import type { Round } from "../trail/use-history.ts";
import { useRequestText } from "./text.ts";

const DOUBLE_CLICK_MS = 500;

interface Props {
  round: Round;
  stepId: string;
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

export function DecisionButtons({ round: { requesterName: name }, stepId, onDecided }: Props): ReactNode {
  const t = useRequestText();
  const sendDecision = useApiMutation(DECIDE);
  const justOpened = useHasJustOpened();
  const [rejecting, setRejecting] = useState(false);

  async function decide(decision: DecisionInput["decision"], comment = ""): Promise<void> {
    const input = parseInput(decisionInput, { stepId, decision, comment });
    checkDecision(input);
    await sendDecision(input);
    setRejecting(false);
    showToast(t(decision, { name }));
    onDecided();
  }

  return (
    <>
      <Actions>
        <Button kind="danger" label={t("reject")} onPress={() => setRejecting(true)} />
        <Button icon={Check} label={t("approve")} disabled={justOpened} onPress={() => decide("approved")} />
      </Actions>
      {rejecting && (
        <RejectSheet
          name={name}
          onReject={(comment) => decide("rejected", comment)}
          onClose={() => setRejecting(false)}
        />
      )}
    </>
  );
}

interface RejectProps {
  name: string;
  onReject: (comment: string) => Promise<void>;
  onClose: () => void;
}

function RejectSheet({ name, onReject, onClose }: RejectProps): ReactNode {
  const t = useRequestText();
  const form = useForm({ initial: { comment: "" }, save: ({ comment }) => onReject(comment) });
  return (
    <FormSheet title={t("rejectTitle", { name })} action={t("rejectAction")} form={form} onClose={onClose}>
      <form.Field name="comment">
        {(field) => <field.Text kind="note" autoFocus label={t("comment")} hint={t("commentHint", { name })} />}
      </form.Field>
    </FormSheet>
  );
}
