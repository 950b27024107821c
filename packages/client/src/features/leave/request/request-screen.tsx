import { useState, type ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { Header } from "../../../navigation/header.tsx";
import { useWorkplace } from "../../../session/session-context.ts";
import { useAccessTo } from "../../../session/use-access.ts";
import { Banner } from "../../../ui/banner.tsx";
import { Button } from "../../../ui/button.tsx";
import { Actions, Screen } from "../../../ui/layout/screen.tsx";
import { Loaded } from "../../../ui/loaded.tsx";
import { useConfirm } from "../../../ui/overlays/confirm.tsx";
import { ApprovalTrail } from "../../approvals/approval-trail.tsx";
import { useLeaveRow } from "../use-leave-row.tsx";
import { RequestFacts } from "./request-facts.tsx";
import { ShortenSheet } from "./shorten-sheet.tsx";
import { useLeaveRequestText } from "./text.ts";
import { useLeaveRequest, type LeaveRequest } from "./use-leave-request.ts";

const CANCEL_LEAVE = graphql(`
  mutation CancelLeave($id: Id!) {
    cancelLeave(id: $id)
  }
`);

const CANCEL_SHUTDOWN = graphql(`
  mutation CancelShutdown($id: Id!) {
    cancelShutdown(id: $id)
  }
`);

export default function RequestScreen({ id }: { id: string }): ReactNode {
  const t = useLeaveRequestText();
  const rowOf = useLeaveRow();
  const { member } = useWorkplace();
  const query = useLeaveRequest(id);

  function actionsFor({ leave, mayCancel }: LeaveRequest): ReactNode {
    // The approval trail already offers Withdraw for one's own waiting request.
    const canWithdraw = leave.status === "submitted" && leave.memberId === member.id;
    return mayCancel && !canWithdraw && <RequestActions leave={leave} />;
  }

  return (
    <Screen footer={query.data && actionsFor(query.data.request)}>
      <Loaded query={query}>
        {({ request }) => (
          <>
            {request.leave.memberId !== member.id && <Header title={request.leave.memberName} />}
            {request.leave.shutdownId !== null && <Banner message={t("shutdown")} />}
            <RequestFacts request={request} firstRow={rowOf(request.leave)} />
            <ApprovalTrail subjectId={id} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function RequestActions({ leave }: Pick<LeaveRequest, "leave">): ReactNode {
  const t = useLeaveRequestText();
  const confirm = useConfirm();
  const manages = useAccessTo(leave).permissions.includes("leave.manage");
  const cancelLeave = useApiMutation(CANCEL_LEAVE);
  const cancelShutdown = useApiMutation(CANCEL_SHUTDOWN);
  const [shortening, setShortening] = useState(false);
  const { id, shutdownId, status, startTime } = leave;

  async function afterAsking(title: string, cancel: () => Promise<unknown>): Promise<void> {
    if (await confirm({ title, message: t("cancelMessage"), action: t("cancelAction"), destructive: true }))
      await cancel();
  }

  return (
    <>
      <Actions>
        {manages && status === "approved" && startTime === null && (
          <Button kind="secondary" label={t("shorten")} onPress={() => setShortening(true)} />
        )}
        <Button
          kind="danger"
          label={t("cancel")}
          onPress={() => afterAsking(t("cancelTitle"), () => cancelLeave({ id }))}
        />
        {manages && shutdownId !== null && (
          <Button
            kind="danger"
            label={t("cancelShutdown")}
            onPress={() => afterAsking(t("cancelShutdownTitle"), () => cancelShutdown({ id: shutdownId }))}
          />
        )}
      </Actions>
      {shortening && <ShortenSheet leave={leave} onClose={() => setShortening(false)} />}
    </>
  );
}
