import { useState, type ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { Header } from "../../../navigation/header.tsx";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { useAccessTo, useCan } from "../../../session/use-access.ts";
import { Banner } from "../../../ui/banner.tsx";
import { Button } from "../../../ui/button.tsx";
import { Actions, Screen } from "../../../ui/layout/screen.tsx";
import { Loaded } from "../../../ui/loaded.tsx";
import { useConfirm } from "../../../ui/overlays/confirm.tsx";
import { ApprovalTrail } from "../../approvals/approval-trail.tsx";
import { useLeaveRow } from "../use-leave-row.tsx";
import { CertificateSheet } from "./certificate-sheet.tsx";
import { RequestFacts } from "./request-facts.tsx";
import { ShortenSheet } from "./shorten-sheet.tsx";
import { useLeaveRequestText } from "./text.ts";
import { useLeaveRequest, type LeaveRequest } from "./use-leave-request.ts";

const CANCEL_LEAVE = graphql(`
  mutation CancelLeave($id: Id!) {
    cancelLeave(id: $id)
  }
`);

export default function RequestScreen({ id }: { id: string }): ReactNode {
  const rowOf = useLeaveRow();
  const { member } = useWorkplace();
  const query = useLeaveRequest(id);

  function actionsFor({ leave, mayCancel, mayCorrectCertificate }: LeaveRequest): ReactNode {
    // The approval trail already offers Withdraw for one's own waiting request.
    const canWithdraw = leave.status === "submitted" && leave.memberId === member.id;
    const offered = { cancel: mayCancel && !canWithdraw, correction: mayCorrectCertificate };
    return (offered.cancel || offered.correction) && <RequestActions leave={leave} offered={offered} />;
  }

  return (
    <Screen footer={query.data && actionsFor(query.data.request)}>
      <Loaded query={query}>
        {({ request }) => (
          <>
            {request.leave.memberId !== member.id && <Header title={request.leave.memberName} />}
            {request.leave.shutdownId !== null && <ShutdownBanner id={request.leave.shutdownId} />}
            <RequestFacts request={request} firstRow={rowOf(request.leave)} />
            <ApprovalTrail subjectId={id} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function ShutdownBanner({ id }: { id: string }): ReactNode {
  const t = useLeaveRequestText();
  const navigator = useNavigator();
  const open = { label: t("openShutdown"), onPress: () => navigator.open("shutdown", { id }) };
  return <Banner message={t("shutdown")} action={useCan("leave.manage") ? open : undefined} />;
}

interface ActionsProps extends Pick<LeaveRequest, "leave"> {
  offered: { cancel: boolean; correction: boolean };
}

function RequestActions({ leave, offered }: ActionsProps): ReactNode {
  const t = useLeaveRequestText();
  const confirm = useConfirm();
  const manages = useAccessTo(leave).permissions.includes("leave.manage");
  const cancelLeave = useApiMutation(CANCEL_LEAVE);
  const [sheet, setSheet] = useState<"certificate" | "shorten" | null>(null);
  const { id, kind, status, startTime } = leave;

  async function cancel(): Promise<void> {
    const message = t(kind === "sickness" ? "cancelSicknessMessage" : "cancelMessage");
    if (
      await confirm({
        title: t("cancelTitle"),
        message,
        action: t("cancelAction"),
        decline: t("keep"),
        destructive: true,
      })
    )
      await cancelLeave({ id });
  }

  return (
    <>
      <Actions>
        {offered.correction && <Button kind="secondary" label={t("correct")} onPress={() => setSheet("certificate")} />}
        {manages && status === "approved" && startTime === null && (
          <Button kind="secondary" label={t("shorten")} onPress={() => setSheet("shorten")} />
        )}
        {offered.cancel && <Button kind="danger" label={t("cancel")} onPress={cancel} />}
      </Actions>
      {sheet === "certificate" && <CertificateSheet leave={leave} onClose={() => setSheet(null)} />}
      {sheet === "shorten" && <ShortenSheet leave={leave} onClose={() => setSheet(null)} />}
    </>
  );
}
