import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { Button } from "../../../ui/button.tsx";
import { Actions } from "../../../ui/layout/screen.tsx";
import { useConfirm } from "../../../ui/overlays/confirm.tsx";
import { useTrailText } from "./text.ts";
import type { Round } from "./use-history.ts";

const WITHDRAW = graphql(`
  mutation WithdrawRequest($subjectId: Id!) {
    withdrawRequest(subjectId: $subjectId)
  }
`);

/** Draws nothing unless the round is the member's own and still waits. */
export function WithdrawButton({ round }: { round: Round }): ReactNode {
  const t = useTrailText();
  const confirm = useConfirm();
  const withdrawRequest = useApiMutation(WITHDRAW);
  const { member } = useWorkplace();
  if (round.status !== "waiting" || round.requesterId !== member.id) return null;

  async function withdraw(): Promise<void> {
    const question = { title: t("withdrawTitle"), message: t("withdrawMessage"), action: t("withdrawAction") };
    if (await confirm(question)) await withdrawRequest({ subjectId: round.subjectId });
  }

  return (
    <Actions>
      <Button kind="secondary" icon={Undo2} label={t("withdraw")} onPress={withdraw} />
    </Actions>
  );
}
