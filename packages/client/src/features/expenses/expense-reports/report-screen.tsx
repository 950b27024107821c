import { isEditable } from "@hr/rules/expenses/lifecycle";
import { totalsOf } from "@hr/rules/expenses/price";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { Header } from "../../../navigation/header.tsx";
import { useNavigator } from "../../../navigation/use-navigator.ts";
import { useWorkplace } from "../../../session/session-context.ts";
import { useAccountingMoney } from "../../../session/use-accounting-money.ts";
import { useSlots } from "../../../slots.ts";
import { useQueue } from "../../../sync/queue-context.ts";
import { useCommonText } from "../../../text/common-text.ts";
import { Button } from "../../../ui/button.tsx";
import { Actions, Screen } from "../../../ui/layout/screen.tsx";
import { Stack } from "../../../ui/layout/stack.tsx";
import { Loaded } from "../../../ui/loaded.tsx";
import { useConfirm } from "../../../ui/overlays/confirm.tsx";
import { showToast } from "../../../ui/overlays/toasts.tsx";
import { Text } from "../../../ui/text.tsx";
import { ApprovalTrail } from "../../approvals/approval-trail.tsx";
import { StatusBadge } from "../badges.tsx";
import { ReportExportButtons } from "../export/report-export-buttons.tsx";
import { useExpenseText } from "../text.ts";
import { untilSent } from "../until-sent.ts";
import { useExpenseOptions } from "../use-expense-options.ts";
import { ReportLines } from "./report-lines.tsx";
import { useReportText } from "./text.ts";
import { useReport, type Report } from "./use-report.ts";

const SUBMIT_REPORT = graphql(`
  mutation SubmitExpenseReport($id: Id!) {
    submitExpenseReport(id: $id)
  }
`);

const DELETE_REPORT = graphql(`
  mutation DeleteExpenseReport($id: Id!) {
    deleteExpenseReport(id: $id)
  }
`);

export default function ReportScreen({ id }: { id: string }): ReactNode {
  return <Loaded query={useReport(id)}>{(report) => <ReportView report={report} />}</Loaded>;
}

function ReportView({ report }: { report: Report }): ReactNode {
  const money = useAccountingMoney();
  const { member } = useWorkplace();
  const { ReportPayments } = useSlots();
  const mayEdit = report.memberId === member.id && isEditable(report);

  return (
    <Screen footer={mayEdit && <OwnerActions report={report} />}>
      <Stack gap="xs" align="center">
        <Text variant="figure">{money.format(totalsOf(report.lines).total)}</Text>
        <Text variant="strong" align="center">
          {report.title}
        </Text>
        {report.memberId !== member.id && <Text colour="muted">{report.memberName}</Text>}
        <StatusBadge status={report.status} />
      </Stack>
      {report.status === "reimbursed" && report.memberId === member.id && <ReportPayments reportId={report.id} />}
      <ApprovalTrail subjectId={report.id} />
      {mayEdit ? <CheckedLines report={report} /> : <ReportLines report={report} />}
      <ReportExportButtons reportId={report.id} />
    </Screen>
  );
}

/** Against the policies of the member, who is the report's owner. */
function CheckedLines({ report }: { report: Report }): ReactNode {
  return <ReportLines report={report} policyFacts={useExpenseOptions().data} />;
}

function OwnerActions({ report: { id, lines } }: { report: Report }): ReactNode {
  const t = useReportText();
  const words = useExpenseText();
  const common = useCommonText();
  const queue = useQueue();
  const confirm = useConfirm();
  const navigator = useNavigator();
  const submitReport = useApiMutation(SUBMIT_REPORT);
  const deleteReport = useApiMutation(DELETE_REPORT);

  async function submit(): Promise<void> {
    await untilSent(
      queue,
      lines.map((line) => line.id),
    );
    await submitReport({ id });
    showToast(words("sentForApproval"));
  }

  async function askToDelete(): Promise<void> {
    const question = { title: t("deleteTitle"), message: t("deleteMessage"), action: common("delete") };
    if (!(await confirm({ ...question, destructive: true }))) return;
    await deleteReport({ id });
    navigator.back();
  }

  return (
    <>
      <Header actions={[{ icon: Trash, label: t("deleteReport"), onPress: askToDelete }]} />
      <Actions>
        <Button kind="secondary" label={t("edit")} onPress={() => navigator.open("editExpenseReport", { id })} />
        <Button label={words("submit")} onPress={submit} />
      </Actions>
    </>
  );
}
