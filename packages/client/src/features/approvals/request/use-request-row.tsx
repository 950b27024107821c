import { Avatar } from "../../../ui/avatar.tsx";
import { Badge } from "../../../ui/badge.tsx";
import type { RowProps } from "../../../ui/row.tsx";
import { useIsWide } from "../../../ui/theme.ts";
import { useSubmissionLine } from "../submission-line.ts";
import type { Submission } from "../submission.ts";
import { useRequestText } from "./text.ts";

export function useRequestRow(): (submission: Submission) => RowProps {
  const t = useRequestText();
  const lineOf = useSubmissionLine();
  const wide = useIsWide();
  return (submission) => ({
    ...lineOf(submission),
    leading: wide && <Avatar name={submission.requesterName} />,
    trailing: submission.warnings > 0 && <Badge tone="warning" label={t("warnings", { count: submission.warnings })} />,
  });
}
