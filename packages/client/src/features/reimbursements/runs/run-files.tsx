import { filesOf, isJournal } from "@hr/rules/reimbursements/run";
import { useState, type ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { useApiQuery } from "../../../api/use-api-query.ts";
import { Banner } from "../../../ui/banner.tsx";
import { Button } from "../../../ui/button.tsx";
import { ExportButton } from "../../../ui/export-button.tsx";
import { Inline, Stack } from "../../../ui/layout/stack.tsx";
import { showToast } from "../../../ui/overlays/toasts.tsx";
import { Text } from "../../../ui/text.tsx";
import { useIsWide } from "../../../ui/theme.ts";
import type { Run } from "./queries.ts";
import { useRunsText } from "./text.ts";

const EXPORT_RUN = graphql(`
  mutation ExportPaymentRun($id: Id!, $file: PaymentRunFile!) {
    exportPaymentRun(id: $id, file: $file)
  }
`);

const SHARE_TOTALS = graphql(`
  mutation ShareRunTotals($id: Id!) {
    shareRunTotals(runId: $id)
  }
`);

const HAS_CONSULTANT = graphql(`
  query HasPayrollConsultant {
    hasPayrollConsultant
  }
`);

export function RunFiles({ run }: { run: Run }): ReactNode {
  const t = useRunsText();
  const exportRun = useApiMutation(EXPORT_RUN);
  const shareTotals = useApiMutation(SHARE_TOTALS);
  const [showsAll, setShowsAll] = useState(false);
  const isPaid = run.status === "paid" && run.total > 0;
  const files = filesOf(run).filter((file) => isJournal(file) || !isPaid || showsAll);
  const hasTotals = files.includes("payrollXlsx");
  const hasConsultant = useApiQuery(HAS_CONSULTANT, {}, { enabled: hasTotals }).data?.hasPayrollConsultant;
  const pairs = [files.filter((file) => !isJournal(file)), files.filter(isJournal)].filter((pair) => pair.length > 0);
  const rows = useIsWide() ? [files] : pairs;

  async function share(): Promise<void> {
    await shareTotals({ id: run.id });
    showToast(t("totalsShared"));
  }

  return (
    <Stack gap="s">
      {isPaid && (
        <Banner
          tone={showsAll ? "warning" : "muted"}
          message={t("paidAlready")}
          action={showsAll ? undefined : { label: t("showFiles"), onPress: () => setShowsAll(true) }}
        />
      )}
      {rows.map((row, index) => (
        <Inline key={index} align="stretch">
          {row.map((file) => (
            <Stack key={file} grow>
              <ExportButton
                kind="secondary"
                label={t(file)}
                start={async () => (await exportRun({ id: run.id, file })).exportPaymentRun}
              />
            </Stack>
          ))}
        </Inline>
      ))}
      {hasTotals && hasConsultant && <Button kind="secondary" label={t("shareTotals")} onPress={share} />}
      {run.status === "open" && run.total > 0 && (
        <Text variant="small" colour="muted" align="center">
          {t(run.route === "bank" ? "bankFilesHint" : "payrollFilesHint")}
        </Text>
      )}
    </Stack>
  );
}
