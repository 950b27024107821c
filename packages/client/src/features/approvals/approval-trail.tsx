import type { ReactNode } from "react";
import { useWorkplace } from "../../session/session-context.ts";
import { PushInvitation } from "../notifications/phone/permission-banners.tsx";
import { RejectionBanner, Rounds } from "./trail/rounds.tsx";
import { useHistory } from "./trail/use-history.ts";
import { WithdrawButton } from "./trail/withdraw-button.tsx";

/** A record's history of approval, whom it waits for, and Withdraw for its requester. */
export function ApprovalTrail({ subjectId }: { subjectId: string }): ReactNode {
  const rounds = useHistory(subjectId).data?.rounds ?? [];
  const { member } = useWorkplace();
  const [latest] = rounds;
  if (!latest) return null;
  return (
    <>
      <RejectionBanner round={latest} />
      <Rounds rounds={rounds} />
      {latest.status === "waiting" && (
        <PushInvitation about={latest.requesterId === member.id ? "decisions" : "approvals"} />
      )}
      <WithdrawButton round={latest} />
    </>
  );
}
