import { filesOf } from "@hr/rules/reimbursements/run";
import type { ReactNode } from "react";
import { graphql } from "../../../api/graphql.ts";
import { useApiMutation } from "../../../api/use-api-mutation.ts";
import { ExportButton } from "../../../ui/export-button.tsx";
import { Inline, Stack } from "../../../ui/stack.tsx";
import { Text } from "../../../ui/text.tsx";
import type { Run } from "./queries.ts";
import { useRunsText } from "./text.ts";

const EXPORT_RUN = graphql(`
  mutation ExportPaymentRun($id: Id!, $file: PaymentRunFile!) {
    exportPaymentRun(id: $id, file: $file)
  }
`);

export function RunFiles({ run }: { run: Run }): ReactNode {
  const t = useRunsText();
  const exportRun = useApiMutation(EXPORT_RUN);

  return (
    <Stack gap="s">
      <Inline wrap justify="center">
        {filesOf(run).map((file) => (
          <ExportButton
            key={file}
            kind="secondary"
            label={t(file)}
            start={async () => (await exportRun({ id: run.id, file })).exportPaymentRun}
          />
        ))}
      </Inline>
      {run.status === "open" && run.total > 0 && (
        <Text variant="small" colour="muted" align="center">
          {t(run.route === "bank" ? "bankFilesHint" : "payrollFilesHint")}
        </Text>
      )}
    </Stack>
  );
}
