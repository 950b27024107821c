import { Avatar } from "../../../ui/avatar.tsx";
import { Badge } from "../../../ui/badge.tsx";
import type { RowProps } from "../../../ui/row.tsx";
import { useSubmissionLine, type Submission } from "../submission.ts";
import { useRequestText } from "./text.ts";

export function useRequestRow(): (submission: Submission) => RowProps {
  const t = useRequestText();
  const lineOf = useSubmissionLine();
  return (submission) => ({
    ...lineOf(submission),
    leading: <Avatar name={submission.requesterName} />,
    trailing: submission.warnings > 0 && <Badge tone="warning" label={t("warnings", { count: submission.warnings })} />,
  });
}
